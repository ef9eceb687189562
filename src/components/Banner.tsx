import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { createThemedStyles, useAppTheme } from '@/theme/useAppTheme';
import darkBanner from '@assets/banner-dark.png';
import lightBanner from '@assets/banner-light.png';

interface BannerProps {
  /** The height of the status bar that the banner extends under. */
  topInset: number;
  isCompact?: boolean;
  children: ReactNode;
}

/** The course illustration behind a title. The card that follows overlaps its lower edge. */
export function Banner({ topInset, isCompact, children }: BannerProps): ReactNode {
  const styles = useStyles();
  const { dark } = useAppTheme();
  return (
    <View style={[styles.banner, isCompact && styles.compactBanner]}>
      <View aria-hidden style={styles.imageFrame}>
        <Image source={dark ? darkBanner : lightBanner} fadeDuration={0} style={styles.image} />
      </View>
      <View style={[styles.content, isCompact && styles.compactContent, { marginTop: topInset }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { marginBottom: -54, overflow: 'hidden', backgroundColor: colors.banner },
  compactBanner: { marginBottom: -74 },
  imageFrame: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 390 / 300 },
  image: { width: '100%', height: '100%' },
  content: {
    alignItems: 'flex-start',
    gap: 8,
    paddingHorizontal: 20,
    paddingTop: 12,
    paddingBottom: 166,
  },
  // The width keeps text off the flag and the sun in the illustration.
  compactContent: { width: '66%', gap: 2, paddingTop: 8, paddingRight: 0, paddingBottom: 136 },
}));
