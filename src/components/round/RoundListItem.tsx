import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RoundOverview } from '@/domain/roundOverview';
import { formatWeekdayDate } from '@/format/dates';
import { STATUS_LABELS } from '@/format/labels';
import { formatCompetitorName, formatHolesPlayed } from '@/format/rounds';
import { formatList, joinDetails } from '@/format/text';
import { useBestRound } from '@/hooks/queries';
import { useOpenRoundDetail } from '@/hooks/useOpenRoundDetail';
import { STATUS_ICONS } from '@/theme/icons';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Layout';
import { describeStatistics, StatRow } from '../StatRow';
import { listTotalStatistics } from './totalStatistics';

/** A card that opens Round Detail. */
export function RoundListItem({ overview }: { overview: RoundOverview }): ReactNode {
  const openRoundDetail = useOpenRoundDetail();
  const { id, courseName, startedAt, status, layout, totals, winners } = overview;
  const bestRound = useBestRound(layout).data;
  const isBest = bestRound?.roundId === id && bestRound.runnerUpGross !== null;
  const details = joinDetails(
    formatWeekdayDate(startedAt),
    formatHolesPlayed(totals, layout.holeCount),
  );
  const statistics = listTotalStatistics(totals);
  const winnerNames = formatList(winners.map((winner) => formatCompetitorName(winner, 'You')));
  const label = joinDetails(
    courseName,
    details,
    describeStatistics(statistics),
    STATUS_LABELS[status],
    winners.length > 0 && `Won by ${winnerNames}`,
    isBest && 'Best here',
  );

  return (
    <Card aria-label={label} onPress={() => openRoundDetail(id)} style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.title}>
          <AppText variant="title" numberOfLines={2}>
            {courseName}
          </AppText>
          <AppText variant="caption">{details}</AppText>
        </View>
        <StatRow statistics={statistics} />
      </View>
      <Row wraps gap={6}>
        <Badge
          tone={status === 'finished' ? 'tonal' : 'accent'}
          icon={STATUS_ICONS[status]}
          label={STATUS_LABELS[status]}
        />
        {winners.length > 0 && <Badge tone="accent" icon="crown" label={winnerNames} />}
        {isBest && <Badge tone="comparison" icon="star" label="Best here" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14, paddingRight: 12 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 4 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '42%', gap: 1 },
});
