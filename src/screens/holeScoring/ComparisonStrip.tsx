import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Fill, Row } from '@/components/Layout';
import { InlineQueryFallback } from '@/components/QueryFallback';
import type { CourseLayout } from '@/domain/comparison';
import { getHole } from '@/domain/round';
import { countHoleStrokes } from '@/domain/scoring';
import type { Round } from '@/domain/types';
import { formatShortDate } from '@/format/dates';
import { formatAverage, formatScore } from '@/format/scores';
import { useServices } from '@/hooks/useServices';
import { GUTTER } from '@/theme/metrics';
import { FONT_FAMILIES } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useAppTheme';

interface ComparisonStripProps extends CourseLayout {
  roundId: string;
  currentHole: number;
  comparisonRound: Round | null;
}

/** The current hole in earlier rounds. It is hidden if there is none. */
export function ComparisonStrip({
  roundId,
  currentHole,
  comparisonRound,
  ...layout
}: ComparisonStripProps): ReactNode {
  const styles = useStyles();
  const { history } = useServices();
  const query = useQuery({
    queryKey: ['holeRecords', roundId],
    queryFn: () => history.listHoleRecords(layout, roundId),
  });
  const record = query.data?.find(({ holeNumber }) => holeNumber === currentHole);

  if (query.isError) {
    return <InlineQueryFallback query={query} />;
  }
  if (!record) {
    return null;
  }
  return (
    <Row accessible gap={12} style={styles.strip}>
      <Icon name="ghost-outline" color="comparison" />
      <Fill>
        <Row wraps gap={2} justify="space-between">
          {comparisonRound ? (
            <AppText variant="bodySmall" color="comparison">
              {`On ${formatShortDate(comparisonRound.startedAt)} you took `}
              <Text style={styles.value}>
                {formatScore(countHoleStrokes(getHole(comparisonRound, currentHole)))}
              </Text>
            </AppText>
          ) : (
            <AppText variant="bodySmall" color="comparison">
              Your record here
            </AppText>
          )}
          <AppText variant="bodySmall" color="comparison">
            Best <Text style={styles.value}>{record.bestStrokeCount}</Text> · Avg{' '}
            <Text style={styles.value}>{formatAverage(record.averageStrokeCount)}</Text>
          </AppText>
        </Row>
      </Fill>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderRadius: 16,
    backgroundColor: colors.comparisonContainer,
  },
  value: { fontFamily: FONT_FAMILIES.bold },
}));
