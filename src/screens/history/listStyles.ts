import { StyleSheet } from 'react-native';

import { CARD_GAP, GUTTER, TAB_BAR_OVERLAP } from '@/theme/metrics';

export const LIST_STYLES = StyleSheet.create({
  content: {
    gap: CARD_GAP,
    padding: GUTTER,
    paddingTop: 4,
    paddingBottom: TAB_BAR_OVERLAP + GUTTER,
  },
});
