import { type CourseLayout, getRoundLayout } from './comparison';
import { type Competitor, listLeaders, rankStandings } from './leaderboard';
import { type ScoreTotals, sumGolferScores } from './scoring';
import type { Round } from './types';

/** What a list shows of a round. It holds no holes or strokes, so a long list stays small. */
export interface RoundOverview extends Pick<Round, 'id' | 'courseName' | 'startedAt' | 'status'> {
  layout: CourseLayout;
  totals: ScoreTotals | null;
  winners: Competitor[];
}

export function createRoundOverview(round: Round): RoundOverview {
  const { id, courseName, startedAt, status } = round;
  const winners = status === 'finished' ? listLeaders(rankStandings(round)) : [];
  return {
    id,
    courseName,
    startedAt,
    status,
    layout: getRoundLayout(round),
    totals: sumGolferScores(round.holes),
    winners: winners.map((standing) => standing.competitor),
  };
}
