import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type HistorySegment = 'Rounds' | 'Insights';

export type TabParamList = {
  Home: undefined;
  Courses: undefined;
  History: { segment?: HistorySegment; courseId?: string } | undefined;
  Profile: undefined;
};

export interface NewRoundParams {
  /** The active round that the golfer has agreed to delete when the new one starts. */
  abandonedRoundId?: string;
}

/** Hole Scoring, Stroke Detail, Leaderboard and Round Summary show the round store's open round. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With `newRoundParams`, saving continues to New Round. */
  CourseEditor: { courseId?: string; newRoundParams?: NewRoundParams };
  NewRound: NewRoundParams;
  HoleScoring: undefined;
  /** Without `strokeId`, it adds a stroke to the current hole. */
  StrokeDetail: { strokeId?: string };
  Leaderboard: undefined;
  RoundSummary: { isEditing: boolean };
  RoundDetail: { roundId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
