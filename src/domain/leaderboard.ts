import { countWhere } from './collections';
import { listComparisonScores } from './comparison';
import {
  getGolferScore,
  type HoleScore,
  isScored,
  listTeammateScores,
  type ScoreTotals,
  sumScores,
} from './scoring';
import type { Round, Timestamp } from './types';

export type Competitor =
  | { kind: 'golfer' }
  | { kind: 'teammate'; name: string }
  | { kind: 'comparison'; startedAt: Timestamp };

interface CompetitorCard {
  id: string;
  competitor: Competitor;
  playingHandicap: number | null;
  scores: HoleScore[];
}

export interface Standing extends CompetitorCard {
  totals: ScoreTotals | null;
  /** Null for the comparison round, no score, or an incomplete card in a finished round. */
  rank: number | null;
  isTied: boolean;
}

/** Sorts after every net score to par. */
const UNRANKED_SORT_KEY = Number.MAX_SAFE_INTEGER;

function listCards(round: Round, comparisonRound: Round | null): CompetitorCard[] {
  const cards: CompetitorCard[] = [
    {
      id: round.id,
      competitor: { kind: 'golfer' },
      playingHandicap: round.playingHandicap,
      scores: round.holes.map(getGolferScore),
    },
  ];
  for (const teammate of round.teammates) {
    cards.push({
      id: teammate.id,
      competitor: { kind: 'teammate', name: teammate.name },
      playingHandicap: teammate.playingHandicap,
      scores: listTeammateScores(round, teammate),
    });
  }
  if (comparisonRound) {
    cards.push({
      id: comparisonRound.id,
      competitor: { kind: 'comparison', startedAt: comparisonRound.startedAt },
      playingHandicap: comparisonRound.playingHandicap,
      scores: listComparisonScores(round, comparisonRound),
    });
  }
  return cards;
}

/** Orders the cards by net to par over each player's own scored holes. Ties rank 1, 1, 3. */
export function rankStandings(round: Round, comparisonRound: Round | null = null): Standing[] {
  const entries = listCards(round, comparisonRound).map((card) => {
    const totals = sumScores(card.scores);
    const isEligible =
      totals !== null && (round.status !== 'finished' || card.scores.every(isScored));
    return {
      card,
      totals,
      sortKey: isEligible ? totals.netToPar : UNRANKED_SORT_KEY,
      isRanked: isEligible && card.competitor.kind !== 'comparison',
    };
  });
  const rankedKeys = entries.filter((entry) => entry.isRanked).map((entry) => entry.sortKey);

  return entries
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ card, totals, sortKey, isRanked }) => ({
      ...card,
      totals,
      rank: isRanked ? 1 + countWhere(rankedKeys, (key) => key < sortKey) : null,
      isTied: isRanked && countWhere(rankedKeys, (key) => key === sortKey) > 1,
    }));
}

/** Returns the players ranked first. Nobody leads unless at least two players are ranked. */
export function listLeaders(standings: readonly Standing[]): Standing[] {
  const rankedStandings = standings.filter((standing) => standing.rank !== null);
  return rankedStandings.length < 2
    ? []
    : rankedStandings.filter((standing) => standing.rank === 1);
}

export interface GolferPosition {
  rank: number;
  isTied: boolean;
  rankedPlayerCount: number;
  /** The net lead over the best-ranked teammate; negative if behind. */
  netLead: number;
}

/** Returns null unless the golfer and at least one teammate are ranked. */
export function findGolferPosition(standings: readonly Standing[]): GolferPosition | null {
  const rankedStandings = standings.filter((standing) => standing.rank !== null);
  const golfer = rankedStandings.find(({ competitor }) => competitor.kind === 'golfer');
  const bestTeammate = rankedStandings.find(({ competitor }) => competitor.kind === 'teammate');
  if (!golfer?.rank || !golfer.totals || !bestTeammate?.totals) {
    return null;
  }
  return {
    rank: golfer.rank,
    isTied: golfer.isTied,
    rankedPlayerCount: rankedStandings.length,
    netLead: bestTeammate.totals.netToPar - golfer.totals.netToPar,
  };
}
