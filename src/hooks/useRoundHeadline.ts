import { classifyAchievement, getRoundLayout, type RoundAchievement } from '@/domain/comparison';
import { sumGolferScores } from '@/domain/scoring';
import type { Round } from '@/domain/types';
import { formatHolesPlayed } from '@/format/rounds';

import { useBestRound } from './queries';

const HEADLINES: Record<RoundAchievement, string> = {
  first: 'First round here',
  best: 'Your best here',
  tiedBest: 'Equals your best',
  none: 'Round complete',
};

export function useRoundHeadline(round: Round): string {
  const { data: bestRound, isSuccess, isFetching } = useBestRound(getRoundLayout(round));
  if (round.status !== 'finished') {
    return formatHolesPlayed(sumGolferScores(round.holes), round.holes.length);
  }
  // During a reload, `bestRound` may predate this round.
  const isCurrent = isSuccess && !isFetching;
  return HEADLINES[isCurrent && bestRound ? classifyAchievement(round, bestRound) : 'none'];
}
