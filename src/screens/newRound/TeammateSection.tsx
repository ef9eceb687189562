import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { createHandicapDraft } from '@/domain/input';
import { MAX_TEAMMATES } from '@/domain/round';
import { suggestTeammates, type TeammateDraft } from '@/domain/roundDraft';
import type { TeammateDetails } from '@/domain/types';
import { useBlockTouches } from '@/hooks/useBlockTouches';
import { useServices } from '@/hooks/useServices';
import { GUTTER } from '@/theme/metrics';

import { TeammateEditor } from './TeammateEditor';

const MAX_SUGGESTIONS = 4;

interface TeammateSectionProps {
  teammates: readonly TeammateDraft[];
  recentTeammates: readonly TeammateDetails[];
  getPlayingHandicap: (handicapIndex: number) => number | null;
  onChange: (teammates: readonly TeammateDraft[]) => void;
}

export function TeammateSection({
  teammates,
  recentTeammates,
  getPlayingHandicap,
  onChange,
}: TeammateSectionProps): ReactNode {
  const { createId } = useServices();
  const blockTouches = useBlockTouches();
  const isFull = teammates.length >= MAX_TEAMMATES;
  const suggestions = isFull
    ? []
    : suggestTeammates(recentTeammates, teammates).slice(0, MAX_SUGGESTIONS);

  function addTeammate({ name, handicapIndex }: TeammateDetails): void {
    onChange([
      ...teammates,
      { id: createId(), name, handicap: createHandicapDraft(handicapIndex) },
    ]);
  }

  function removeTeammate(teammate: TeammateDraft): void {
    blockTouches();
    onChange(teammates.filter((other) => other !== teammate));
  }

  return (
    <Section title={`Teammates · ${teammates.length} of ${MAX_TEAMMATES}`}>
      <Card isFlush>
        {teammates.map((teammate, index) => (
          <TeammateEditor
            key={teammate.id}
            draft={teammate}
            teammateNumber={index + 1}
            getPlayingHandicap={getPlayingHandicap}
            onChange={(draft) =>
              onChange(teammates.map((other) => (other === teammate ? draft : other)))
            }
            onRemove={() => removeTeammate(teammate)}
          />
        ))}
        <Row wraps style={styles.actions}>
          <Button
            isCompact
            tone="tonal"
            icon="account-plus-outline"
            label="Add teammate"
            disabled={isFull}
            onPress={() => addTeammate({ name: '', handicapIndex: null })}
          />
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion.name}
              isCompact
              isOutlined
              tone="plain"
              label={`+ ${suggestion.name}`}
              accessibilityLabel={`Add ${suggestion.name}`}
              onPress={() => addTeammate(suggestion)}
            />
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: GUTTER, paddingVertical: 10 },
});
