import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { countHoleStrokes } from '@/domain/scoring';
import type { RoundHole } from '@/domain/types';
import { formatScore } from '@/format/scores';
import { formatCount } from '@/format/text';
import { GUTTER, MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

const TAB_GAP = 6;

interface HoleTabProps {
  holeNumber: number;
  strokeCount: number | null;
  isCurrent: boolean;
  onSelect: (holeNumber: number) => void;
}

const HoleTab = memo(function HoleTab({
  holeNumber,
  strokeCount,
  isCurrent,
  onSelect,
}: HoleTabProps): ReactNode {
  const styles = useStyles();
  const score = strokeCount === null ? 'no score' : formatCount(strokeCount, 'stroke');
  return (
    <Touchable
      role="tab"
      aria-label={`Hole ${holeNumber}, ${score}`}
      aria-selected={isCurrent}
      onPress={() => onSelect(holeNumber)}
      style={[
        styles.tab,
        strokeCount === null ? styles.unscoredTab : styles.scoredTab,
        isCurrent && styles.currentTab,
      ]}
    >
      <AppText variant="footnote" color={isCurrent ? 'onAccent' : 'onHeaderMuted'} isGridCell>
        {holeNumber}
      </AppText>
      <AppText
        variant="bodyBold"
        color={isCurrent ? 'onAccent' : 'onHeader'}
        isGridCell
        style={styles.score}
      >
        {formatScore(strokeCount)}
      </AppText>
    </Touchable>
  );
});

interface HoleStripProps {
  holes: readonly RoundHole[];
  currentHole: number;
  onSelect: (holeNumber: number) => void;
}

/** Jumps to any hole, and keeps `currentHole` centred. */
export function HoleStrip({ holes, currentHole, onSelect }: HoleStripProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (viewportWidth > 0) {
      const tabCenter =
        GUTTER + (currentHole - 1) * (MIN_TOUCH_SIZE + TAB_GAP) + MIN_TOUCH_SIZE / 2;
      scrollRef.current?.scrollTo({
        x: Math.max(0, tabCenter - viewportWidth / 2),
        animated: !isMotionReduced,
      });
    }
  }, [currentHole, viewportWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      aria-label="Holes"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      contentContainerStyle={styles.strip}
    >
      {holes.map((hole) => (
        <HoleTab
          key={hole.number}
          holeNumber={hole.number}
          strokeCount={countHoleStrokes(hole)}
          isCurrent={hole.number === currentHole}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { gap: TAB_GAP, paddingHorizontal: GUTTER, paddingTop: 2 },
  tab: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  unscoredTab: { borderWidth: 1, borderColor: colors.headerOutline },
  scoredTab: { backgroundColor: colors.headerControl },
  currentTab: { borderColor: colors.accent, backgroundColor: colors.accent },
  score: { marginTop: -3 },
}));
