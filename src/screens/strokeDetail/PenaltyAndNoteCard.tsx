import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { NoteField } from '@/components/NoteField';
import { SwitchRow } from '@/components/SwitchRow';
import { MAX_TEXT_LENGTH } from '@/domain/input';
import { isPenaltyLocation, type StrokeChoices } from '@/domain/strokeSuggestion';
import type { StrokeDetails } from '@/domain/types';
import { GUTTER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

interface PenaltyAndNoteCardProps {
  stroke: StrokeDetails;
  onChange: (choices: StrokeChoices) => void;
}

export function PenaltyAndNoteCard({ stroke, onChange }: PenaltyAndNoteCardProps): ReactNode {
  const styles = useStyles();
  const showsHint = isPenaltyLocation(stroke.location);
  return (
    <Card isFlush>
      <View style={[styles.penalty, showsHint && styles.highlighted]}>
        <SwitchRow
          label="Penalty"
          hint={showsHint ? 'Add it once, here or on the stroke before' : 'Adds 1 stroke'}
          value={stroke.penalty}
          onChange={(penalty) => onChange({ penalty })}
        />
      </View>
      <NoteField
        label="Stroke note"
        placeholder="Add a note"
        maxLength={MAX_TEXT_LENGTH.strokeNote}
        value={stroke.note}
        onChange={(note) => onChange({ note })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  penalty: {
    paddingHorizontal: GUTTER,
    paddingVertical: 3,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  highlighted: { backgroundColor: colors.accentContainer },
}));
