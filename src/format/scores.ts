import type { ScoreTotals } from '@/domain/scoring';

/** Shown for a score that is unknown or not yet entered. */
export const NO_VALUE = '–';

const SCORE_NAMES_BY_TO_PAR: Record<number, string> = {
  [-2]: 'Eagle',
  [-1]: 'Birdie',
  0: 'Par',
  1: 'Bogey',
  2: 'Double',
  3: 'Triple',
};

/** Formats an integer, with a typographic minus if it is negative. */
export function formatScore(value: number | null | undefined): string {
  return value?.toString().replace('-', '−') ?? NO_VALUE;
}

export function formatAverage(value: number | null): string {
  return value === null ? NO_VALUE : (Math.round(value * 10) / 10).toFixed(1);
}

export function formatPercent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

/** Returns "+3", "−2" or "E". */
export function formatToPar(toPar: number | undefined): string {
  if (toPar === undefined) return NO_VALUE;
  if (toPar === 0) return 'E';
  return toPar > 0 ? `+${toPar}` : formatScore(toPar);
}

export function formatScoreName(strokeCount: number, par: number): string {
  const toPar = strokeCount - par;
  return strokeCount === 1 ? 'Ace' : (SCORE_NAMES_BY_TO_PAR[toPar] ?? formatToPar(toPar));
}

/** Returns "Gross (+16)". */
export function formatGrossLabel(totals: ScoreTotals | null): string {
  return totals ? `Gross (${formatToPar(totals.grossToPar)})` : 'Gross';
}

/** Golfers write a plus handicap, stored as −2.4, as "+2.4". */
export function formatHandicapIndex(handicapIndex: number | null): string {
  return handicapIndex?.toFixed(1).replace('-', '+') ?? NO_VALUE;
}

export function formatPlayingHandicap(playingHandicap: number | null): string {
  return playingHandicap?.toString().replace('-', '+') ?? NO_VALUE;
}

/** Returns "3 ahead", "2 behind" or "Level". */
export function formatStrokesAhead(strokesAhead: number | null): string {
  if (strokesAhead === null) return NO_VALUE;
  if (strokesAhead === 0) return 'Level';
  return strokesAhead > 0 ? `${strokesAhead} ahead` : `${-strokesAhead} behind`;
}
