import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { formatCount, getInitial } from '@/format/text';
import type { Tone } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/typography';

interface CounterRowProps {
  playerName: string;
  avatarTone: Tone;
  strokeCount: number | null;
  onIncrement: () => void;
  onDecrement: () => void;
  /** Shown under the name. */
  children: ReactNode;
}

export function CounterRow({
  playerName,
  avatarTone,
  strokeCount,
  onIncrement,
  onDecrement,
  children,
}: CounterRowProps): ReactNode {
  const isUnscored = strokeCount === null;
  return (
    <Row gap={0} style={styles.row}>
      <Avatar text={getInitial(playerName)} tone={avatarTone} />
      <View style={styles.text}>
        <AppText variant="bodyBold" numberOfLines={1} style={styles.name}>
          {playerName}
        </AppText>
        <View style={styles.detail}>{children}</View>
      </View>
      <IconButton
        isFilled
        icon="minus"
        color="primary"
        label={`One less for ${playerName}`}
        disabled={isUnscored}
        onPress={onDecrement}
      />
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={`${playerName}: ${isUnscored ? 'no score' : formatCount(strokeCount, 'stroke')}`}
      >
        <AppText
          variant="statistic"
          color={isUnscored ? 'onSurfaceVariant' : 'onSurface'}
          align="center"
          isGridCell
          style={[styles.count, isUnscored && styles.unscoredCount]}
        >
          {strokeCount ?? 0}
        </AppText>
      </View>
      <IconButton
        isFilled
        icon="plus"
        color="primary"
        label={`One more for ${playerName}`}
        onPress={onIncrement}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
  text: { flex: 1, paddingLeft: 12, paddingRight: 2 },
  name: { lineHeight: 20 },
  // As tall as a compact badge, so that the row keeps its height when one replaces the caption.
  detail: { alignItems: 'flex-start', justifyContent: 'center', minHeight: 22 },
  count: { width: 40, fontSize: 26, lineHeight: 32 },
  unscoredCount: { fontFamily: FONT_FAMILIES.medium },
});
