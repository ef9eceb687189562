import { sumBy } from '@/domain/collections';
import { calculateHolePoints, countPutts, getGolferScore, type HoleScore } from '@/domain/scoring';
import type { RoundHole } from '@/domain/types';

import { formatScore } from './scores';

export type ScoreRowKind = 'header' | 'detail' | 'strokes' | 'points';

export interface ScoreCell {
  holeNumber: number;
  text: string;
  /** Present if the cell is drawn with a score mark. */
  score?: HoleScore;
}

/** One row of a scorecard, on screen or in print. */
export interface ScoreRow {
  kind: ScoreRowKind;
  label: string;
  cells: ScoreCell[];
  total: string;
}

/** A null from `getValue` is shown as a dash and left out of the total. */
export function buildScoreRow<Hole extends { number: number }>(
  kind: ScoreRowKind,
  label: string,
  holes: readonly Hole[],
  getValue: (hole: Hole) => number | null,
): ScoreRow {
  const knownValues = holes.flatMap((hole) => getValue(hole) ?? []);
  return {
    kind,
    label,
    cells: holes.map((hole) => ({ holeNumber: hole.number, text: formatScore(getValue(hole)) })),
    total: formatScore(knownValues.length > 0 ? sumBy(knownValues, (value) => value) : null),
  };
}

export function buildHeaderRow(holes: readonly RoundHole[]): ScoreRow {
  const nineName = holes[0]?.number === 1 ? 'Out' : 'In';
  return {
    ...buildScoreRow('header', 'Hole', holes, (hole) => hole.number),
    total: holes.length > 9 ? 'Total' : nineName,
  };
}

export function buildParRow(holes: readonly RoundHole[]): ScoreRow {
  return buildScoreRow('detail', 'Par', holes, (hole) => hole.par);
}

export function buildPuttsRow(holes: readonly RoundHole[]): ScoreRow {
  return buildScoreRow('detail', 'Putts', holes, countPutts);
}

export function buildPointsRow(holes: readonly RoundHole[]): ScoreRow {
  return buildScoreRow('points', 'Points', holes.map(getGolferScore), calculateHolePoints);
}

export function buildStrokesRow(label: string, scores: readonly HoleScore[]): ScoreRow {
  const row = buildScoreRow('strokes', label, scores, (score) => score.strokeCount);
  return { ...row, cells: row.cells.map((cell, index) => ({ ...cell, score: scores[index] })) };
}
