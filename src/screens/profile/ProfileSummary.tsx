import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import type { Player } from '@/domain/types';
import { formatGolferName } from '@/format/rounds';
import { formatHandicapIndex } from '@/format/scores';
import { formatCount, getInitial, joinDetails } from '@/format/text';
import { useServices } from '@/hooks/useServices';
import type { HistoryCounts } from '@/services/database/historyRepository';
import { createThemedStyles } from '@/theme/useAppTheme';

function describeCounts({ roundCount, courseCount }: HistoryCounts): string {
  return roundCount === 0
    ? 'No finished rounds'
    : joinDetails(formatCount(roundCount, 'round'), formatCount(courseCount, 'course'));
}

export function ProfileSummary({ player }: { player: Player }): ReactNode {
  const styles = useStyles();
  const { history } = useServices();
  const counts = useQuery({
    queryKey: ['historyCounts'],
    queryFn: history.countFinishedRounds,
  }).data;
  const handicapIndex = formatHandicapIndex(player.handicapIndex);
  return (
    <Card style={styles.card}>
      <Avatar
        icon={player.name ? undefined : 'account'}
        text={getInitial(player.name)}
        textVariant="headline"
        tone="accent"
        size={60}
      />
      <View style={styles.name}>
        <AppText variant="titleLarge" color="onHeader" numberOfLines={1}>
          {formatGolferName(player.name)}
        </AppText>
        <AppText variant="caption" color="onHeaderMuted">
          {counts && describeCounts(counts)}
        </AppText>
      </View>
      <View accessible role="group" aria-label={`Index: ${handicapIndex}`}>
        <AppText variant="total" color="onHeader" align="center">
          {handicapIndex}
        </AppText>
        <AppText variant="caption" color="onHeaderMuted" align="center">
          Index
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 14,
    padding: 20,
    backgroundColor: colors.header,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
}));
