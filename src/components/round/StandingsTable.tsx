import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listLeaders, type Standing } from '@/domain/leaderboard';
import type { Round } from '@/domain/types';
import { formatCompetitorName, formatRank } from '@/format/rounds';
import { formatScore, formatToPar } from '@/format/scores';
import { describeStanding } from '@/format/standings';
import { getInitial, joinDetails } from '@/format/text';
import { useGolferName } from '@/hooks/queries';
import { GUTTER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Fill } from '../Layout';

interface StandingRowProps {
  round: Round;
  standing: Standing;
  name: string;
  isLeader: boolean;
}

function StandingRow({ round, standing, name, isLeader }: StandingRowProps): ReactNode {
  const styles = useStyles();
  const { totals } = standing;
  const isComparison = standing.competitor.kind === 'comparison';
  const color = isComparison ? 'comparison' : 'onSurface';
  const isUnderPar = !isComparison && totals !== null && totals.netToPar < 0;
  const rank = formatRank(standing);
  const description = describeStanding(standing, round);
  const gross = formatScore(totals?.gross);
  const net = formatScore(totals?.net);
  const toPar = formatToPar(totals?.netToPar);

  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(
        standing.rank !== null && `Rank ${rank}`,
        name,
        description,
        `Gross ${gross}`,
        `Net ${net}`,
        `To par ${toPar}`,
      )}
      style={[
        styles.row,
        styles.standingRow,
        isLeader && styles.leaderRow,
        isComparison && styles.comparisonRow,
      ]}
    >
      <AppText variant="bodyBold" align="center" isGridCell style={styles.rank}>
        {isComparison ? '' : rank}
      </AppText>
      {isComparison ? (
        <View style={styles.comparisonAvatar}>
          <Avatar icon="ghost-outline" tone="comparison" size={34} />
        </View>
      ) : (
        <Avatar
          text={getInitial(name)}
          icon={isLeader ? 'crown' : undefined}
          tone={isLeader ? 'accent' : 'tonal'}
        />
      )}
      <Fill style={styles.name}>
        <AppText variant="bodyBold" color={color} numberOfLines={2} isGridCell>
          {name}
        </AppText>
        <AppText variant="caption" isGridCell>
          {description}
        </AppText>
      </Fill>
      <AppText color={color} align="right" isGridCell style={styles.score}>
        {gross}
      </AppText>
      <AppText variant="bodyBold" color={color} align="right" isGridCell style={styles.score}>
        {net}
      </AppText>
      <AppText
        variant="statistic"
        color={isUnderPar ? 'underPar' : color}
        align="right"
        isGridCell
        style={styles.toPar}
      >
        {toPar}
      </AppText>
    </View>
  );
}

interface StandingsTableProps {
  round: Round;
  standings: readonly Standing[];
}

export function StandingsTable({ round, standings }: StandingsTableProps): ReactNode {
  const styles = useStyles();
  const golferName = useGolferName();
  const leaders = listLeaders(standings);
  return (
    <Card isFlush>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        <Fill>
          <AppText variant="label" isGridCell>
            Player
          </AppText>
        </Fill>
        <AppText variant="label" isGridCell>
          Gross
        </AppText>
        <AppText variant="label" align="right" isGridCell style={styles.score}>
          Net
        </AppText>
        <AppText variant="label" align="right" isGridCell style={styles.toPar}>
          To par
        </AppText>
      </View>
      {standings.map((standing) => (
        <StandingRow
          key={standing.id}
          round={round}
          standing={standing}
          name={formatCompetitorName(standing.competitor, golferName)}
          isLeader={leaders.includes(standing)}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 14, paddingVertical: 8 },
  headerRow: { paddingLeft: GUTTER },
  standingRow: { minHeight: 66, borderTopWidth: 1, borderColor: colors.outlineVariant },
  leaderRow: { backgroundColor: colors.accentContainer },
  comparisonRow: { backgroundColor: colors.comparisonContainer },
  comparisonAvatar: {
    borderRadius: 18,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.comparison,
  },
  rank: { width: 36 },
  name: { paddingLeft: 8 },
  score: { width: 36 },
  toPar: { minWidth: 62 },
}));
