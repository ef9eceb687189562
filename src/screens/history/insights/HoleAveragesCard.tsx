import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Icon } from '@/components/Icon';
import { Fill, Row } from '@/components/Layout';
import type { CourseHoleAverages, HoleAverage } from '@/domain/insights/scoringBreakdown';
import { formatAverage } from '@/format/scores';
import { formatCount, formatHoleNumbers, joinDetails } from '@/format/text';

import { Bar } from './BarRow';

function HoleAverageRow({ hole, maxToPar }: { hole: HoleAverage; maxToPar: number }): ReactNode {
  const { number, par, bestStrokeCount, averageToPar, isCostliest } = hole;
  const average = formatAverage(hole.averageStrokeCount);
  return (
    <Row
      accessible
      role="group"
      aria-label={joinDetails(
        `Hole ${number}, par ${par}: best ${bestStrokeCount}, average ${average}`,
        isCostliest && 'Costliest',
      )}
      gap={0}
    >
      <AppText variant="control" isGridCell style={styles.column}>
        {number}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant" isGridCell style={styles.column}>
        {par}
      </AppText>
      <Fill>
        <Bar value={averageToPar} maxValue={maxToPar} isHighlighted={isCostliest} />
      </Fill>
      <View style={styles.marker}>
        {isCostliest && <Icon name="alert-circle" size={16} color="error" />}
      </View>
      <AppText variant="bodySmall" align="right" isGridCell style={styles.column}>
        {bestStrokeCount}
      </AppText>
      <AppText variant="control" align="right" isGridCell style={styles.column}>
        {average}
      </AppText>
    </Row>
  );
}

export function HoleAveragesCard({
  averages: { holes, roundCount },
}: {
  averages: CourseHoleAverages;
}): ReactNode {
  const maxToPar = Math.max(...holes.map((hole) => hole.averageToPar));
  const costliestNumbers = holes.filter((hole) => hole.isCostliest).map((hole) => hole.number);
  return (
    <Card style={styles.card}>
      <CardHeader
        title="Hole by hole"
        subtitle={joinDetails(
          `From ${formatCount(roundCount, 'round')}`,
          costliestNumbers.length > 0 && `Costliest: ${formatHoleNumbers(costliestNumbers)}`,
        )}
      />
      <Row aria-hidden gap={0}>
        <AppText variant="label" isGridCell style={styles.column}>
          Hole
        </AppText>
        <AppText variant="label" isGridCell style={styles.column}>
          Par
        </AppText>
        <Fill>
          <AppText variant="label" isGridCell>
            Over par
          </AppText>
        </Fill>
        <AppText variant="label" align="right" isGridCell style={styles.column}>
          Best
        </AppText>
        <AppText variant="label" align="right" isGridCell style={styles.column}>
          Avg
        </AppText>
      </Row>
      {holes.map((hole) => (
        <HoleAverageRow key={hole.number} hole={hole} maxToPar={maxToPar} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 9 },
  column: { width: 46 },
  marker: { width: 20, alignItems: 'flex-end' },
});
