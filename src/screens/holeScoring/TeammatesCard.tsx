import { memo, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { adjustTeammateStrokes, setTeammateStrokes } from '@/domain/holeEdits';
import { getCurrentHole } from '@/domain/round';
import { getTeammateScore, type HoleScore } from '@/domain/scoring';
import type { Round, Teammate } from '@/domain/types';
import { useHoleEditor } from '@/hooks/useOpenRound';
import { GUTTER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { CounterRow } from './CounterRow';
import { ScorePad } from './ScorePad';

function describeAllowance(teammate: Teammate, strokesReceived: number): string {
  if (teammate.playingHandicap === null) {
    return 'No handicap';
  }
  return strokesReceived < 0 ? `Gives back ${-strokesReceived}` : `Receives ${strokesReceived}`;
}

interface PadProps {
  padRef: Ref<View>;
  onPadScore: () => void;
}

// The score is spread into primitive props, so that a tap re-renders only the row that it changes.
interface TeammateRowProps extends PadProps, HoleScore {
  teammate: Teammate;
  hasPad: boolean;
}

const TeammateRow = memo(function TeammateRow({
  teammate,
  hasPad,
  padRef,
  onPadScore,
  ...score
}: TeammateRowProps): ReactNode {
  const styles = useStyles();
  const applyEdit = useHoleEditor(score.number);
  return (
    <View style={styles.row}>
      <CounterRow
        playerName={teammate.name}
        avatarTone="tonal"
        strokeCount={score.strokeCount}
        onIncrement={() => applyEdit((hole) => adjustTeammateStrokes(hole, teammate.id, 1))}
        onDecrement={() => applyEdit((hole) => adjustTeammateStrokes(hole, teammate.id, -1))}
      >
        <AppText variant="caption">{describeAllowance(teammate, score.strokesReceived)}</AppText>
      </CounterRow>
      {hasPad && (
        <ScorePad
          ref={padRef}
          playerName={teammate.name}
          score={score}
          onSelect={(strokeCount) => {
            applyEdit((hole) => setTeammateStrokes(hole, teammate.id, strokeCount));
            onPadScore();
          }}
        />
      )}
    </View>
  );
});

interface TeammatesCardProps extends PadProps {
  round: Round;
  /** The teammate whose row has the score pad, if any. */
  padTeammateId: string | undefined;
}

export function TeammatesCard({
  round,
  padTeammateId,
  ...padProps
}: TeammatesCardProps): ReactNode {
  const hole = getCurrentHole(round);
  return (
    <Card isFlush>
      {round.teammates.map((teammate) => (
        <TeammateRow
          key={teammate.id}
          teammate={teammate}
          hasPad={teammate.id === padTeammateId}
          {...getTeammateScore(hole, teammate, round.holes.length)}
          {...padProps}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin puts the first row's divider outside the clipped card.
  row: {
    marginTop: -1,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
