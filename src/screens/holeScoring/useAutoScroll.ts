import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CARD_GAP } from '@/theme/metrics';

interface AutoScroll {
  scrollRef: RefObject<ScrollView | null>;
  trackOffset: (offset: number) => void;
  strokeButtonsRef: RefObject<View | null>;
  teammatePadRef: RefObject<View | null>;
  /** Call it when a pad key is pressed, to bring the next player's pad into view. */
  revealTeammatePad: () => void;
}

function measureBottom(view: Pick<View, 'measureInWindow'>): Promise<number> {
  return new Promise((resolve) => {
    view.measureInWindow((_left, top, _width, height) => resolve(top + height));
  });
}

/** Keeps the next control in view. A counter tap never scrolls, so that "+" stays under the thumb. */
export function useAutoScroll(holeNumber: number, strokeRecordCount: number): AutoScroll {
  const scrollRef = useRef<ScrollView>(null);
  const strokeButtonsRef = useRef<View>(null);
  const teammatePadRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const previousRef = useRef({ holeNumber, strokeRecordCount });
  const [padScoreCount, setPadScoreCount] = useState(0);
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();

  const scrollIntoView = useEffectEvent(async (target: View | null) => {
    const viewport = scrollRef.current?.getNativeScrollRef();
    if (!target || !viewport) {
      return;
    }
    const overflow = (await measureBottom(target)) - (await measureBottom(viewport));
    if (overflow > 0) {
      scrollRef.current?.scrollTo({
        y: offsetRef.current + overflow + CARD_GAP,
        animated: !isMotionReduced,
      });
    }
  });

  useEffect(() => {
    if (padScoreCount > 0) {
      void scrollIntoView(teammatePadRef.current);
    }
  }, [padScoreCount]);

  // Strokes added in Stroke Detail can be measured only once this screen has the focus again.
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const previous = previousRef.current;
    if (holeNumber === previous.holeNumber && strokeRecordCount > previous.strokeRecordCount) {
      void scrollIntoView(strokeButtonsRef.current);
    }
    previousRef.current = { holeNumber, strokeRecordCount };
  }, [holeNumber, strokeRecordCount, isFocused]);

  return {
    scrollRef,
    trackOffset: (offset) => {
      offsetRef.current = offset;
    },
    strokeButtonsRef,
    teammatePadRef,
    revealTeammatePad: () => setPadScoreCount((count) => count + 1),
  };
}
