import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StrokeRow } from '@/components/round/StrokeRow';
import { calculateNetPar } from '@/domain/holeEdits';
import { calculateHolePoints, getGolferScore, isLogged, lacksFinalPutt } from '@/domain/scoring';
import type { RoundHole } from '@/domain/types';
import { formatCount } from '@/format/text';
import { useGolferName } from '@/hooks/queries';

import { CounterRow } from './CounterRow';
import { ScorePad } from './ScorePad';
import { useGolferActions } from './useGolferActions';

function HolePoints({ hole }: { hole: RoundHole }): ReactNode {
  const points = calculateHolePoints(getGolferScore(hole));
  if (points === null) {
    return <AppText variant="caption">{`${calculateNetPar(hole)} earns 2 points`}</AppText>;
  }
  const label = formatCount(points, 'point');
  return lacksFinalPutt(hole) ? (
    <Badge isCompact tone="neutral" label={`${label} if holed`} />
  ) : (
    <Badge isCompact tone="accent" label={label} />
  );
}

interface GolferCardProps {
  hole: RoundHole;
  /** Receives the row with "Add stroke" and "Add putt". */
  buttonsRef: Ref<View>;
  onPadScore: () => void;
}

export function GolferCard({ hole, buttonsRef, onPadScore }: GolferCardProps): ReactNode {
  const golferName = useGolferName();
  const actions = useGolferActions(hole);
  const score = getGolferScore(hole);
  return (
    <Card style={styles.card}>
      <CounterRow
        playerName={golferName}
        avatarTone="primary"
        strokeCount={score.strokeCount}
        onIncrement={actions.incrementCount}
        onDecrement={actions.decrementCount}
      >
        <HolePoints hole={hole} />
      </CounterRow>
      {score.strokeCount === null && (
        <ScorePad
          playerName={golferName}
          score={score}
          onSelect={(strokeCount) => {
            actions.setCount(strokeCount);
            onPadScore();
          }}
        />
      )}
      {hole.strokes.map((stroke, index) => (
        <StrokeRow
          key={stroke.id}
          stroke={stroke}
          strokeNumber={index + 1}
          onEdit={actions.editStroke}
        />
      ))}
      <View ref={buttonsRef} collapsable={false} style={styles.buttons}>
        <Button
          grows
          tone="tonal"
          icon="plus"
          label="Add stroke"
          onPress={actions.addStroke}
          style={styles.button}
        />
        {isLogged(hole) && (
          <Button
            grows
            isOutlined
            tone="plain"
            icon="golf"
            label="Add putt"
            onPress={actions.addPutt}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 8, paddingBottom: 14 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 2 },
  button: { minHeight: 48, paddingHorizontal: 12 },
});
