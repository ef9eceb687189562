import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { HeaderSummary } from '@/components/Headers';
import { Row } from '@/components/Layout';
import type { Round } from '@/domain/types';
import { formatMediumDate } from '@/format/dates';
import { describeMood, STATUS_LABELS, WEATHER_LABELS } from '@/format/labels';
import { formatTeeName } from '@/format/rounds';
import { formatPlayingHandicap } from '@/format/scores';
import { joinDetails } from '@/format/text';
import { MOOD_ICONS, STATUS_ICONS, WEATHER_ICONS } from '@/theme/icons';

export function RoundFacts({ round }: { round: Round }): ReactNode {
  const { courseName, startedAt, teeName, playingHandicap, status, weather, mood } = round;
  return (
    <HeaderSummary
      title={courseName}
      subtitle={joinDetails(
        formatMediumDate(startedAt),
        formatTeeName(teeName),
        `Played off ${formatPlayingHandicap(playingHandicap)}`,
      )}
    >
      <Row wraps gap={6} style={styles.badges}>
        <Badge tone="header" icon={STATUS_ICONS[status]} label={STATUS_LABELS[status]} />
        <Badge tone="header" icon={WEATHER_ICONS[weather]} label={WEATHER_LABELS[weather]} />
        <Badge tone="header" icon={MOOD_ICONS[mood]} label={describeMood(mood)} />
      </Row>
    </HeaderSummary>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: 8 },
});
