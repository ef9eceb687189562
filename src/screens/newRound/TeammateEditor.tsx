import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { HandicapIndexField, PlusHandicapSwitch } from '@/components/HandicapFields';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { parseHandicapIndex } from '@/domain/input';
import { type TeammateDraft, validateTeammateDraft } from '@/domain/roundDraft';
import { formatHandicapIndex, formatPlayingHandicap } from '@/format/scores';
import { getInitial, joinDetails } from '@/format/text';
import { GUTTER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

interface TeammateEditorProps {
  draft: TeammateDraft;
  teammateNumber: number;
  getPlayingHandicap: (handicapIndex: number) => number | null;
  onChange: (draft: TeammateDraft) => void;
  onRemove: () => void;
}

/** A teammate's summary row, which expands to the name and index fields. */
export function TeammateEditor({
  draft,
  teammateNumber,
  getPlayingHandicap,
  onChange,
  onRemove,
}: TeammateEditorProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(draft.name === '');
  const { teammate, nameError, handicapError } = validateTeammateDraft(draft);
  const fieldPrefix = `Teammate ${teammateNumber}`;
  const name = draft.name.trim() || fieldPrefix;

  function describeHandicap(): string {
    const handicapIndex = parseHandicapIndex(draft.handicap).value;
    if (handicapIndex === undefined) {
      return handicapError ? 'Check the index' : 'No handicap · ranked by gross';
    }
    return `Index ${formatHandicapIndex(handicapIndex)} · plays off ${formatPlayingHandicap(getPlayingHandicap(handicapIndex))}`;
  }

  return (
    <View style={styles.teammate}>
      <Row gap={0} style={styles.summaryRow}>
        {/* Fields with an error stay open. */}
        <Touchable
          aria-label={joinDetails(`Edit ${name}`, describeHandicap())}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded || !teammate)}
          style={styles.summary}
        >
          <ListRow
            leading={<Avatar text={getInitial(name)} />}
            title={name}
            subtitle={describeHandicap()}
          />
        </Touchable>
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={`Remove ${name}`}
          onPress={onRemove}
        />
      </Row>
      {isExpanded && (
        <View style={styles.fields}>
          <View style={styles.fieldRow}>
            <TextField
              label="Name"
              accessibilityLabel={`${fieldPrefix} name`}
              autoFocus={draft.name === ''}
              value={draft.name}
              error={nameError}
              onChange={(text) => onChange({ ...draft, name: text })}
              style={styles.field}
            />
            <HandicapIndexField
              label="Index (optional)"
              accessibilityLabel={`${fieldPrefix} index`}
              draft={draft.handicap}
              error={handicapError}
              onChange={(handicap) => onChange({ ...draft, handicap })}
              style={styles.field}
            />
          </View>
          <PlusHandicapSwitch
            accessibilityLabel={`${fieldPrefix} plus handicap`}
            draft={draft.handicap}
            onChange={(handicap) => onChange({ ...draft, handicap })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  teammate: { borderBottomWidth: 1, borderColor: colors.outlineVariant },
  summaryRow: { paddingRight: 6 },
  summary: { flex: 1, paddingLeft: GUTTER },
  fields: { gap: 4, paddingHorizontal: GUTTER, paddingBottom: 4 },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  field: { flex: 1 },
}));
