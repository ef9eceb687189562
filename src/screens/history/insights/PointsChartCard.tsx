import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { HANDICAP_POINTS, type RoundPoints } from '@/domain/insights/scoringBreakdown';
import { formatShortDate } from '@/format/dates';
import { formatCount, joinDetails } from '@/format/text';
import { useOpenRoundDetail } from '@/hooks/useOpenRoundDetail';
import { createThemedStyles } from '@/theme/useAppTheme';

const CHART_HEIGHT = 112;
const MAX_COLUMN_WIDTH = 56;
const VALUE_LABEL_HEIGHT = 22;

interface PointsBarProps {
  round: RoundPoints;
  heightPerPoint: number;
}

function PointsBar({ round, heightPerPoint }: PointsBarProps): ReactNode {
  const styles = useStyles();
  const openRoundDetail = useOpenRoundDetail();
  const { id, startedAt, courseName, pointsPerEighteenHoles: points, isNineHoles } = round;
  const isToHandicap = points >= HANDICAP_POINTS;
  const height = points * heightPerPoint;
  return (
    <Touchable
      aria-label={joinDetails(
        formatCount(points, 'point'),
        isNineHoles && '9 holes, doubled',
        formatShortDate(startedAt),
        courseName,
      )}
      onPress={() => openRoundDetail(id)}
      style={styles.column}
    >
      <View style={[styles.bar, isToHandicap && styles.highlightedBar, { height }]} />
      <AppText
        variant="footnoteBold"
        color={isToHandicap ? 'onAccent' : 'primary'}
        align="center"
        isGridCell
        // The value moves above a bar that is too short to hold it.
        style={[styles.value, height < VALUE_LABEL_HEIGHT && { marginBottom: height }]}
      >
        {isNineHoles ? `${points}*` : points}
      </AppText>
    </Touchable>
  );
}

export function PointsChartCard({ rounds }: { rounds: readonly RoundPoints[] }): ReactNode {
  const styles = useStyles();
  const maxPoints = Math.max(
    HANDICAP_POINTS + 4,
    ...rounds.map((round) => round.pointsPerEighteenHoles),
  );
  const heightPerPoint = CHART_HEIGHT / maxPoints;
  const dates = rounds.map((round) => formatShortDate(round.startedAt));
  const columnsStyle = { maxWidth: rounds.length * MAX_COLUMN_WIDTH };
  return (
    <Card style={styles.card}>
      <CardHeader
        title="Points per round"
        subtitle={joinDetails(
          formatCount(rounds.length, 'round'),
          `${HANDICAP_POINTS} is playing to your handicap`,
        )}
      />
      <View>
        <View style={[styles.targetLine, { bottom: HANDICAP_POINTS * heightPerPoint }]} />
        <Row gap={0} style={columnsStyle}>
          {rounds.map((round) => (
            <PointsBar key={round.id} round={round} heightPerPoint={heightPerPoint} />
          ))}
        </Row>
      </View>
      <Row aria-hidden wraps justify="space-between" style={rounds.length > 2 && columnsStyle}>
        <AppText variant="caption">{dates[0]}</AppText>
        {rounds.length > 1 && <AppText variant="caption">{dates.at(-1)}</AppText>}
      </Row>
      {rounds.some((round) => round.isNineHoles) && (
        <AppText variant="footnote">* 9 holes, points doubled</AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 4 },
  targetLine: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.outline },
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    height: CHART_HEIGHT,
    marginTop: 8,
    paddingHorizontal: 3,
  },
  bar: {
    borderRadius: 2,
    borderTopLeftRadius: 7,
    borderTopRightRadius: 7,
    backgroundColor: colors.primaryContainer,
  },
  highlightedBar: { backgroundColor: colors.accent },
  value: { position: 'absolute', right: 0, bottom: 4, left: 0 },
}));
