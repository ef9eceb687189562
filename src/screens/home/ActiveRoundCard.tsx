import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Row } from '@/components/Layout';
import { listRunningStatistics } from '@/components/round/totalStatistics';
import { StatRow } from '@/components/StatRow';
import { countHoleStrokes } from '@/domain/scoring';
import type { Round } from '@/domain/types';
import { STATUS_LABELS } from '@/format/labels';
import { formatTeeName } from '@/format/rounds';
import { joinDetails } from '@/format/text';
import { useComparisonRound } from '@/hooks/queries';
import { useRoundNavigation } from '@/hooks/useRoundNavigation';
import { STATUS_ICONS } from '@/theme/icons';
import { createThemedStyles } from '@/theme/useAppTheme';

export function ActiveRoundCard({ round }: { round: Round }): ReactNode {
  const styles = useStyles();
  const { openScoring } = useRoundNavigation();
  const comparisonRound = useComparisonRound(round);
  return (
    <Card>
      <CardHeader
        title={round.courseName}
        subtitle={joinDetails(
          `Hole ${round.currentHole} of ${round.holes.length}`,
          formatTeeName(round.teeName),
        )}
      >
        <Badge
          tone="accent"
          icon={STATUS_ICONS[round.status]}
          label={STATUS_LABELS[round.status]}
        />
      </CardHeader>
      <Row aria-hidden gap={3}>
        {round.holes.map((hole) => (
          <View
            key={hole.id}
            style={[
              styles.segment,
              countHoleStrokes(hole) !== null && styles.scoredSegment,
              hole.number === round.currentHole && styles.currentSegment,
            ]}
          />
        ))}
      </Row>
      <StatRow statistics={listRunningStatistics(round, comparisonRound)} />
      <Button label="Continue" trailingIcon="arrow-right" onPress={() => openScoring(round.id)} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.outlineVariant },
  scoredSegment: { backgroundColor: colors.progress },
  currentSegment: { backgroundColor: colors.accent },
}));
