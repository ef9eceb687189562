import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Fill, Row } from '@/components/Layout';
import { getCurrentHole } from '@/domain/round';
import type { Round } from '@/domain/types';
import { formatScore } from '@/format/scores';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { GUTTER } from '@/theme/metrics';

import { HoleStrip } from './HoleStrip';

function HoleFact({ label, value }: { label: string; value: number }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${formatScore(value)}`}>
      <AppText variant="statistic" color="onHeader" align="center" isGridCell>
        {formatScore(value)}
      </AppText>
      <AppText variant="footnote" color="onHeaderMuted" align="center" isGridCell>
        {label}
      </AppText>
    </View>
  );
}

interface HoleHeaderProps {
  round: Round;
  isEditing: boolean;
  onExit: () => void;
  onSelectHole: (holeNumber: number) => void;
}

/** The header is fixed, so its font scale is limited to leave room for the scores below. */
export function HoleHeader({ round, isEditing, onExit, onSelectHole }: HoleHeaderProps): ReactNode {
  const navigation = useRootNavigation();
  const { number, par, strokeIndex, strokesReceived } = getCurrentHole(round);
  return (
    <View style={styles.header}>
      <Row style={styles.row}>
        <Button
          isCompact
          isGridCell
          tone="header"
          icon={isEditing ? 'check' : 'pause'}
          label={isEditing ? 'Done' : 'Pause'}
          onPress={onExit}
        />
        <Fill>
          <AppText
            variant="caption"
            color="onHeaderMuted"
            align="center"
            numberOfLines={2}
            isGridCell
          >
            {round.courseName}
          </AppText>
        </Fill>
        <Button
          isCompact
          isGridCell
          tone="header"
          icon="podium"
          label="Leaderboard"
          onPress={() => navigation.navigate('Leaderboard')}
        />
      </Row>
      <Row gap={12} style={styles.row}>
        <Fill>
          <AppText
            variant="displayLarge"
            color="onHeader"
            role="heading"
            aria-live="polite"
            maxFontSizeMultiplier={1}
            numberOfLines={1}
            adjustsFontSizeToFit
          >{`Hole ${number}`}</AppText>
        </Fill>
        <HoleFact label="Par" value={par} />
        <HoleFact label="Stroke index" value={strokeIndex} />
        <HoleFact label="Received" value={strokesReceived} />
      </Row>
      <HoleStrip holes={round.holes} currentHole={number} onSelect={onSelectHole} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingTop: 4, paddingBottom: 12 },
  row: { paddingHorizontal: GUTTER },
});
