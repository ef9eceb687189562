import { countHoleStrokes, splitIntoNines, sumGolferScores } from '@/domain/scoring';
import type { Round } from '@/domain/types';
import { formatMediumDate } from '@/format/dates';
import { formatHolesPlayed } from '@/format/rounds';
import { formatScore } from '@/format/scores';
import { joinDetails } from '@/format/text';

export function buildSummaryTitle(round: Round): string {
  return joinDetails(round.courseName, formatMediumDate(round.startedAt));
}

export function buildSummaryText(round: Round): string {
  const totals = sumGolferScores(round.holes);
  const totalsLine = joinDetails(
    `Gross ${formatScore(totals?.gross)}`,
    `Net ${formatScore(totals?.net)}`,
    `Points ${formatScore(totals?.points)}`,
    round.status !== 'finished' && formatHolesPlayed(totals, round.holes.length),
  );
  const holeScores = round.holes.map((hole) => formatScore(countHoleStrokes(hole)));
  const nines = splitIntoNines(holeScores).map((nine) => nine.join(' '));
  return [buildSummaryTitle(round), totalsLine, `Holes: ${nines.join(' | ')}`].join('\n');
}
