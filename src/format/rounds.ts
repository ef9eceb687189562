import { type RatingCorrection, sumPar } from '@/domain/course';
import type { Competitor, Standing } from '@/domain/leaderboard';
import type { ScoreTotals } from '@/domain/scoring';
import type { StrokeStatistics } from '@/domain/strokeStatistics';
import type { CourseDetails } from '@/domain/types';

import { formatShortDate } from './dates';
import { NO_VALUE } from './scores';
import { formatCount, joinDetails } from './text';

const ORDINALS = ['1st', '2nd', '3rd'];

/** Returns "Yellow tees". An empty `teeName`, or one that already says "tee", is unchanged. */
export function formatTeeName(teeName: string): string {
  return teeName === '' || /\btees?\b/i.test(teeName) ? teeName : `${teeName} tees`;
}

/** Returns "Yellow tees · 18 holes · Par 72". */
export function describeCourse({ teeName, holes }: CourseDetails): string {
  return joinDetails(formatTeeName(teeName), `${holes.length} holes`, `Par ${sumPar(holes)}`);
}

export function describeRatingCorrection({
  enteredRating,
  suggestedRating,
  holeCount,
}: RatingCorrection): string {
  const otherLength = holeCount === 9 ? 'an 18-hole' : 'a 9-hole';
  return (
    `${enteredRating.toFixed(1)} looks like ${otherLength} rating, which gives a wrong handicap. ` +
    `For ${holeCount} holes it would be ${suggestedRating.toFixed(1)}.`
  );
}

export function formatGolferName(name: string): string {
  return name || 'You';
}

export function formatCompetitorName(competitor: Competitor, golferName: string): string {
  switch (competitor.kind) {
    case 'golfer':
      return golferName;
    case 'teammate':
      return competitor.name;
    case 'comparison':
      return `You, ${formatShortDate(competitor.startedAt)}`;
  }
}

/** Returns "18 holes", or "6 of 18 holes" for an incomplete card. */
export function formatHolesPlayed(totals: ScoreTotals | null, holeCount: number): string {
  const scoredHoleCount = totals?.scoredHoleCount ?? 0;
  return scoredHoleCount === holeCount
    ? `${holeCount} holes`
    : `${scoredHoleCount} of ${holeCount} holes`;
}

/** Returns "1", "T1" for a tie, or a dash without a rank. */
export function formatRank({ rank, isTied }: Pick<Standing, 'rank' | 'isTied'>): string {
  return rank === null ? NO_VALUE : `${isTied ? 'T' : ''}${rank}`;
}

/** Returns "2nd" or "Tied 2nd" for a `rank` from 1 to 4. */
export function formatOrdinalRank({ rank, isTied }: { rank: number; isTied: boolean }): string {
  const ordinal = ORDINALS[rank - 1] ?? `${rank}th`;
  return isTied ? `Tied ${ordinal}` : ordinal;
}

export function formatStrokeStatistics(
  statistics: StrokeStatistics,
): { label: string; value: string }[] {
  const { fairwayHitCount, fairwayCount, greenHitCount, loggedHoleCount } = statistics;
  return [
    {
      label: 'Fairways',
      value: fairwayCount === 0 ? NO_VALUE : `${fairwayHitCount}/${fairwayCount}`,
    },
    { label: 'Greens', value: `${greenHitCount}/${loggedHoleCount}` },
    { label: 'Putts', value: String(statistics.puttCount) },
    { label: 'Penalties', value: String(statistics.penaltyCount) },
  ];
}

/** Says how many holes the statistics cover. Returns null if they cover all `holeCount`. */
export function describeStatisticsCoverage(
  { loggedHoleCount }: StrokeStatistics,
  holeCount: number,
): string | null {
  return loggedHoleCount === holeCount
    ? null
    : `Putts and statistics cover the ${formatCount(loggedHoleCount, 'hole')} logged in detail`;
}
