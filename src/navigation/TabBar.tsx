import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Image, Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useRoundNavigation } from '@/hooks/useRoundNavigation';
import type { IconName } from '@/theme/icons';
import { FLOATING_SHADOW, RADIUS, TAB_BAR_OVERLAP } from '@/theme/metrics';
import { createThemedStyles, useAppTheme } from '@/theme/useAppTheme';
import edgeImage from '@assets/tab-bar-edge.png';

import type { TabParamList } from './routes';

const EDGE_HEIGHT = 22;
const BALL_SIZE = 58;

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Courses: { selected: 'flag-variant', unselected: 'flag-variant-outline' },
  History: { selected: 'clipboard-text-clock', unselected: 'clipboard-text-clock-outline' },
  Profile: { selected: 'account', unselected: 'account-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { openNewRound } = useRoundNavigation();

  function renderTab(name: keyof TabParamList): ReactNode {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? 'accent' : 'onHeaderMuted';
    return (
      <Touchable
        role="tab"
        aria-label={name}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name, undefined, { merge: true })}
        style={styles.tab}
      >
        <Icon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
          size={25}
          color={color}
        />
        <AppText variant="footnoteBold" color={color} isGridCell>
          {name}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom - 6, 6) }]}>
      <View aria-hidden style={styles.background}>
        <Image
          source={edgeImage}
          resizeMode="stretch"
          tintColor={colors.header}
          fadeDuration={0}
          style={styles.edge}
        />
        <View style={styles.body} />
      </View>
      {renderTab('Home')}
      {renderTab('Courses')}
      <Pressable
        role="button"
        aria-label="New round"
        onPress={() => openNewRound()}
        style={[styles.tab, styles.newRound]}
      >
        {({ pressed }) => (
          <>
            <View style={[styles.ball, pressed && styles.pressedBall]}>
              <Icon name="golf-tee" size={32} color="onTabBarButton" />
            </View>
            <AppText variant="footnoteBold" color="onHeader" isGridCell>
              New round
            </AppText>
          </>
        )}
      </Pressable>
      {renderTab('History')}
      {renderTab('Profile')}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: -TAB_BAR_OVERLAP,
    paddingHorizontal: 6,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    top: TAB_BAR_OVERLAP - EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
  edge: { width: '100%', height: EDGE_HEIGHT },
  // The overlap hides a seam at fractional pixel densities.
  body: { flex: 1, marginTop: -1, backgroundColor: colors.header },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 4, borderRadius: RADIUS.field },
  newRound: { flex: 1.1, gap: 5, paddingTop: 0 },
  ball: {
    width: BALL_SIZE,
    height: BALL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BALL_SIZE / 2,
    backgroundColor: colors.tabBarButton,
    boxShadow: FLOATING_SHADOW,
  },
  pressedBall: { backgroundColor: colors.onHeaderMuted },
}));
