import { calculateStrokesAhead } from '@/domain/comparison';
import { findGolferPosition, type GolferPosition, type Standing } from '@/domain/leaderboard';
import { isCurrentHoleInPlay } from '@/domain/round';
import { sumGolferScores } from '@/domain/scoring';
import type { Round } from '@/domain/types';

import { formatShortDate } from './dates';
import { formatOrdinalRank } from './rounds';
import { formatPlayingHandicap } from './scores';
import { formatCount, joinDetails } from './text';

/** Says how far a card has got, unless it covers as many holes as the golfer's. */
function describeProgress({ competitor, totals }: Standing, round: Round): string | null {
  const golferTotals = sumGolferScores(round.holes);
  if (competitor.kind === 'golfer') {
    return isCurrentHoleInPlay(round) ? `still playing hole ${round.currentHole}` : null;
  }
  if (competitor.kind === 'comparison') {
    return golferTotals ? null : `hole ${round.currentHole} only`;
  }
  return totals && totals.scoredHoleCount !== golferTotals?.scoredHoleCount
    ? `after ${totals.scoredHoleCount}`
    : null;
}

/** Returns "Plays off 13 · after 5". */
export function describeStanding(standing: Standing, round: Round): string {
  const { competitor, playingHandicap } = standing;
  const verb = round.status === 'finished' || competitor.kind === 'comparison' ? 'Played' : 'Plays';
  const handicap =
    playingHandicap === null
      ? 'No handicap'
      : `${verb} off ${formatPlayingHandicap(playingHandicap)}`;
  return joinDetails(handicap, describeProgress(standing, round));
}

function describePosition(position: GolferPosition): string {
  if (position.netLead === 0) {
    return 'You share the lead';
  }
  return position.netLead > 0
    ? `You lead by ${position.netLead}`
    : `${formatOrdinalRank(position)}, ${-position.netLead} off the lead`;
}

function describeStrokesAhead(strokesAhead: number, date: string): string {
  if (strokesAhead === 0) {
    return `Level with ${date}`;
  }
  return strokesAhead > 0 ? `${strokesAhead} ahead of ${date}` : `${-strokesAhead} behind ${date}`;
}

function describeNetToPar(netToPar: number): string {
  if (netToPar === 0) {
    return 'Playing to your handicap';
  }
  return `${Math.abs(netToPar)} ${netToPar < 0 ? 'under' : 'over'} your handicap`;
}

/** States the golfer's position: among teammates, else against the old round, else against par. */
export function describeLeaderboard(
  round: Round,
  comparisonRound: Round | null,
  standings: readonly Standing[],
): { headline: string; basis: string } {
  const totals = sumGolferScores(round.holes);
  if (!totals) {
    return { headline: 'All to play for', basis: 'you have no score yet' };
  }
  const progress = `after ${formatCount(totals.scoredHoleCount, 'hole')}`;
  const position = findGolferPosition(standings);
  if (!position && comparisonRound) {
    const strokesAhead = calculateStrokesAhead(round, comparisonRound) ?? 0;
    return {
      headline: describeStrokesAhead(strokesAhead, formatShortDate(comparisonRound.startedAt)),
      basis: `gross score ${progress}`,
    };
  }
  return {
    headline: position ? describePosition(position) : describeNetToPar(totals.netToPar),
    basis: `net score ${progress}`,
  };
}
