import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Fill } from '@/components/Layout';
import { Section } from '@/components/Section';
import { describeStatistics, StatRow } from '@/components/StatRow';
import type { RoundAverages } from '@/domain/insights/averages';
import { formatAverage } from '@/format/scores';
import { joinDetails } from '@/format/text';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function AveragesCard({ averages }: { averages: RoundAverages }): ReactNode {
  const navigation = useRootNavigation();
  const period = averages.roundCount === 1 ? 'Last round' : `Last ${averages.roundCount} rounds`;
  const statistics = [
    { label: 'Avg score', value: formatAverage(averages.gross) },
    { label: 'Avg points', value: formatAverage(averages.points) },
    { label: 'Avg putts', value: formatAverage(averages.putts) },
  ];
  return (
    <Section title={joinDetails(period, 'per 18 holes')}>
      <Card
        aria-label={joinDetails('Open Insights', describeStatistics(statistics))}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'History', params: { segment: 'Insights' } })
        }
        style={styles.card}
      >
        <Fill>
          <StatRow statistics={statistics} />
        </Fill>
        <Icon name="chevron-right" />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 12,
    paddingHorizontal: 8,
  },
});
