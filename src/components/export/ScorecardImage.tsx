import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import type { Round } from '@/domain/types';
import { formatMediumDate } from '@/format/dates';
import { joinDetails } from '@/format/text';
import { useComparisonRound } from '@/hooks/queries';
import { useRoundHeadline } from '@/hooks/useRoundHeadline';
import { CARD_GAP, GUTTER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { GolferScorecard } from '../round/GolferScorecard';
import { ResultBanner } from '../round/ResultBanner';
import { TotalsCard } from '../round/TotalsCard';

const IMAGE_WIDTH = 390;

interface ScorecardImageProps {
  ref: Ref<View>;
  round: Round;
}

/** The view that `shareImage` captures. It is laid out to the left of the window. */
export function ScorecardImage({ ref, round }: ScorecardImageProps): ReactNode {
  const styles = useStyles();
  const headline = useRoundHeadline(round);
  const comparisonRound = useComparisonRound(round);
  return (
    <View aria-hidden style={styles.offscreen}>
      <View ref={ref} collapsable={false} style={styles.image}>
        <ResultBanner
          title={headline}
          subtitle={joinDetails(round.courseName, formatMediumDate(round.startedAt))}
          topInset={24}
        />
        <View style={styles.content}>
          <TotalsCard round={round} comparisonRound={comparisonRound} />
          <GolferScorecard holes={round.holes} />
          <Row gap={4} justify="center">
            <Icon name="golf" color="primary" />
            <AppText variant="title" color="primary">
              Niblick
            </AppText>
          </Row>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offscreen: { position: 'absolute', top: 0, left: -2 * IMAGE_WIDTH, pointerEvents: 'none' },
  image: { width: IMAGE_WIDTH, backgroundColor: colors.background },
  content: { gap: CARD_GAP, padding: GUTTER, paddingTop: 4 },
}));
