import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Stroke } from '@/domain/types';
import { CLUB_LABELS, describeStroke } from '@/format/labels';
import { joinDetails } from '@/format/text';
import { DIRECTION_ICONS } from '@/theme/icons';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Fill, Row } from '../Layout';
import { Touchable } from '../Touchable';

const NUMBER_SIZE = 26;
const COLUMN_GAP = 12;

interface StrokeRowProps {
  stroke: Stroke;
  strokeNumber: number;
  /** An editable row shows an icon for its note; a read-only row shows the text. */
  onEdit?: (strokeId: string) => void;
}

export function StrokeRow({ stroke, strokeNumber, onEdit }: StrokeRowProps): ReactNode {
  const styles = useStyles();
  const clubLabel = CLUB_LABELS[stroke.club];
  const description = describeStroke(stroke);
  const hasNote = stroke.note !== '';
  const label = `Stroke ${strokeNumber}: ${joinDetails(clubLabel, description, stroke.penalty && 'Penalty', stroke.note)}`;

  const content = (
    <>
      <Row gap={COLUMN_GAP}>
        <Avatar text={String(strokeNumber)} textVariant="captionBold" size={NUMBER_SIZE} />
        <Fill>
          <Row wraps gap={4} justify="space-between">
            <View style={styles.text}>
              <AppText variant="bodyBold">{clubLabel}</AppText>
              <AppText variant="caption">{description}</AppText>
            </View>
            {stroke.penalty && <Badge isCompact tone="error" label="+1 penalty" />}
          </Row>
        </Fill>
        {hasNote && onEdit && <Icon name="note-text-outline" size={20} />}
        <Icon name={DIRECTION_ICONS[stroke.direction]} size={20} />
      </Row>
      {hasNote && !onEdit && (
        <AppText
          variant="caption"
          color="onSurface"
          style={styles.note}
        >{`“${stroke.note}”`}</AppText>
      )}
    </>
  );

  return onEdit ? (
    <Touchable aria-label={label} onPress={() => onEdit(stroke.id)} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingLeft: 5,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  text: { flexShrink: 1 },
  note: { paddingLeft: NUMBER_SIZE + COLUMN_GAP },
}));
