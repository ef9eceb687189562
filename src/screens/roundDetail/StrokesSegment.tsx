import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Deferred } from '@/components/Deferred';
import { Row } from '@/components/Layout';
import { ScoreMark } from '@/components/round/ScoreMark';
import { StrokeRow } from '@/components/round/StrokeRow';
import { calculateHolePoints, getGolferScore, isLogged } from '@/domain/scoring';
import type { RoundHole } from '@/domain/types';
import { formatCount } from '@/format/text';

const FIRST_PAINT_HOLE_COUNT = 2;

function HoleCard({ hole }: { hole: RoundHole }): ReactNode {
  const score = getGolferScore(hole);
  const points = calculateHolePoints(score);
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <View style={styles.title}>
          <AppText variant="title" role="heading">{`Hole ${hole.number}`}</AppText>
          <AppText variant="caption">{`Par ${hole.par} · Index ${hole.strokeIndex}`}</AppText>
        </View>
        {points === null ? (
          <Badge tone="neutral" label="Not scored" />
        ) : (
          <>
            <Badge label={formatCount(points, 'point')} />
            <ScoreMark strokeCount={score.strokeCount} par={hole.par} />
          </>
        )}
      </Row>
      {hole.strokes.map((stroke, index) => (
        <StrokeRow key={stroke.id} stroke={stroke} strokeNumber={index + 1} />
      ))}
    </Card>
  );
}

export function StrokesSegment({ holes }: { holes: readonly RoundHole[] }): ReactNode {
  const cards = holes.map((hole) => <HoleCard key={hole.id} hole={hole} />);
  return (
    <>
      {!holes.some(isLogged) && (
        <AppText variant="caption" align="center">
          No hole in this round was logged stroke by stroke.
        </AppText>
      )}
      {cards.slice(0, FIRST_PAINT_HOLE_COUNT)}
      <Deferred>{cards.slice(FIRST_PAINT_HOLE_COUNT)}</Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  header: { paddingVertical: 10 },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
});
