import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useBlockTouches } from '@/hooks/useBlockTouches';
import { CourseEditorScreen } from '@/screens/courseEditor/CourseEditorScreen';
import { CoursesScreen } from '@/screens/courses/CoursesScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { HoleScoringScreen } from '@/screens/holeScoring/HoleScoringScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LeaderboardScreen } from '@/screens/leaderboard/LeaderboardScreen';
import { NewRoundScreen } from '@/screens/newRound/NewRoundScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { RoundDetailScreen } from '@/screens/roundDetail/RoundDetailScreen';
import { RoundSummaryScreen } from '@/screens/roundSummary/RoundSummaryScreen';
import { StrokeDetailScreen } from '@/screens/strokeDetail/StrokeDetailScreen';
import { createNavigationTheme } from '@/theme/themes';
import { useAppTheme } from '@/theme/useAppTheme';

import type { RootStackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Stack = createStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

const SCORING_STATE: InitialState = { routes: [{ name: 'Tabs' }, { name: 'HoleScoring' }] };
const TRANSITION = {
  animation: 'timing',
  config: { duration: 240, easing: Easing.out(Easing.cubic) },
} as const;
const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  transitionSpec: { open: TRANSITION, close: TRANSITION },
};

function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Courses" component={CoursesScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

/** With `opensOnScoring`, it starts on Hole Scoring with Home beneath it. */
export function RootNavigator({ opensOnScoring }: { opensOnScoring: boolean }): ReactNode {
  const theme = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const blockTouches = useBlockTouches();
  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      initialState={opensOnScoring ? SCORING_STATE : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          ...STACK_OPTIONS,
          animation: isMotionReduced ? 'none' : 'slide_from_right',
        }}
        screenListeners={{ blur: blockTouches, beforeRemove: blockTouches }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CourseEditor" component={CourseEditorScreen} />
        <Stack.Screen name="NewRound" component={NewRoundScreen} />
        {/* The iOS back swipe would compete with the hole strip, which scrolls from the edge. */}
        <Stack.Screen
          name="HoleScoring"
          component={HoleScoringScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="StrokeDetail" component={StrokeDetailScreen} />
        <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
        <Stack.Screen name="RoundSummary" component={RoundSummaryScreen} />
        <Stack.Screen name="RoundDetail" component={RoundDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
