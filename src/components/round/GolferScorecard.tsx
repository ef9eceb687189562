import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getGolferScore, splitIntoNines } from '@/domain/scoring';
import { calculateStrokeStatistics } from '@/domain/strokeStatistics';
import type { RoundHole } from '@/domain/types';
import { describeStatisticsCoverage, formatStrokeStatistics } from '@/format/rounds';
import {
  buildHeaderRow,
  buildParRow,
  buildPointsRow,
  buildPuttsRow,
  buildStrokesRow,
} from '@/format/scoreRows';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { StatRow } from '../StatRow';
import { ScoreGrid } from './ScoreGrid';

/** The golfer's hole-by-hole grid and, if any strokes are logged, their statistics. */
export function GolferScorecard({ holes }: { holes: readonly RoundHole[] }): ReactNode {
  const statistics = calculateStrokeStatistics(holes);
  const coverage = statistics && describeStatisticsCoverage(statistics, holes.length);
  return (
    <>
      <Card isFlush>
        {splitIntoNines(holes).map((nine, index) => (
          <ScoreGrid
            key={index}
            rows={[
              buildHeaderRow(nine),
              buildParRow(nine),
              buildStrokesRow('Strokes', nine.map(getGolferScore)),
              buildPuttsRow(nine),
              buildPointsRow(nine),
            ]}
          />
        ))}
      </Card>
      {statistics && (
        <Card style={styles.statistics}>
          <StatRow statistics={formatStrokeStatistics(statistics)} />
          {coverage !== null && (
            <AppText variant="footnote" align="center">
              {coverage}
            </AppText>
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { gap: 8, paddingHorizontal: 8, paddingVertical: 12 },
});
