import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, GUTTER, TAB_BAR_OVERLAP } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

/** The space kept between the caret and the footer, for the field's border and its error. */
const FOCUSED_FIELD_MARGIN = 64;

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  hasDarkHeader?: boolean;
  /** Continues a dark header, but scrolls with the content. */
  subheader?: ReactNode;
  /** Replaces the header. It scrolls with the content and extends under the status bar. */
  banner?: ReactNode;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
  /** "form" keeps the focused field visible; "fixed" leaves scrolling to the children. */
  layout?: 'scroll' | 'form' | 'fixed';
  /** The content returns to the top whenever this value changes. */
  scrollResetKey?: number;
  scrollRef?: Ref<ScrollView | null>;
  onScroll?: (offset: number) => void;
  children?: ReactNode;
}

/** Screens below the top one stay mounted, so only the focused screen sets the status bar. */
function FocusedStatusBar({ isLight }: { isLight: boolean }): ReactNode {
  return useIsFocused() && <StatusBar style={isLight ? 'light' : 'auto'} />;
}

/** Owns the safe areas, status bar, keyboard handling and scrolling of every screen. */
export function Screen({
  header,
  hasDarkHeader = false,
  subheader,
  banner,
  footer,
  layout = 'scroll',
  scrollResetKey,
  scrollRef,
  onScroll,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isBannerScrolled, setIsBannerScrolled] = useState(false);
  const hasBanner = banner !== undefined;
  const footerPadding = Math.max(insets.bottom, CARD_GAP);
  const footerStyle = [styles.footer, { paddingBottom: footerPadding }];

  useImperativeHandle<ScrollView | null, ScrollView | null>(
    scrollRef,
    () => scrollViewRef.current,
    [],
  );
  useEffect(() => {
    if (scrollResetKey !== undefined) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [scrollResetKey]);

  const scrollViewProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    onScrollBeginDrag: Keyboard.dismiss,
    scrollEventThrottle: 16,
    // Overscroll would open a gap above a banner or subheader.
    bounces: !hasBanner && subheader === undefined,
    onScroll: ({ nativeEvent: { contentOffset } }) => {
      setIsBannerScrolled(hasBanner && contentOffset.y > 0);
      onScroll?.(contentOffset.y);
    },
    children: (
      <>
        {banner}
        {subheader && <View style={styles.darkHeader}>{subheader}</View>}
        <View
          style={[
            styles.content,
            hasDarkHeader && styles.belowDarkHeader,
            !footer && styles.aboveTabBar,
          ]}
        >
          {children}
        </View>
      </>
    ),
  };

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isLight={hasDarkHeader || hasBanner} />
      {!hasBanner && (
        <View style={[{ paddingTop: insets.top }, hasDarkHeader && styles.darkHeader]}>
          {header}
        </View>
      )}
      {layout === 'fixed' && <View style={styles.screen}>{children}</View>}
      {layout === 'scroll' && <ScrollView ref={scrollViewRef} {...scrollViewProps} />}
      {layout === 'form' && (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          {...scrollViewProps}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        />
      )}
      {isBannerScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
      {footer && layout !== 'form' && <View style={footerStyle}>{footer}</View>}
      {footer && layout === 'form' && (
        <KeyboardStickyView
          offset={{ opened: footerPadding - CARD_GAP }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - footerPadding)}
          style={footerStyle}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  darkHeader: { backgroundColor: colors.header },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.banner,
  },
  content: { gap: CARD_GAP, padding: GUTTER, paddingTop: 4 },
  belowDarkHeader: { paddingTop: CARD_GAP },
  aboveTabBar: { paddingBottom: TAB_BAR_OVERLAP + GUTTER },
  footer: {
    gap: 10,
    paddingTop: 10,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
