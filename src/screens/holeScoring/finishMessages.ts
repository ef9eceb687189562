import { calculatePickUpStrokes } from '@/domain/holeEdits';
import { listFinishWarnings } from '@/domain/round';
import type { Round, RoundHole } from '@/domain/types';
import { formatHoleNumbers } from '@/format/text';

/** Lists the unscored holes and the count that picking up enters on each. */
export function describePickUps(holes: readonly RoundHole[]): string {
  const counts = [...new Set(holes.map(calculatePickUpStrokes))].sort(
    (left, right) => left - right,
  );
  const entries = counts.map((count) => {
    const holeNumbers = holes
      .filter((hole) => calculatePickUpStrokes(hole) === count)
      .map((hole) => hole.number);
    return `• ${count} strokes on ${formatHoleNumbers(holeNumbers)}`;
  });
  return (
    `You have no score on ${formatHoleNumbers(holes.map((hole) => hole.number))}.\n\n` +
    `A hole you picked up counts as net double bogey and earns 0 points:\n${entries.join('\n')}`
  );
}

/** Returns one sentence for each possible oversight in `round`. */
export function describeFinishWarnings(round: Round): string[] {
  const { holeNumbersWithoutPutt, incompleteTeammates } = listFinishWarnings(round);
  const sentences = incompleteTeammates.map(
    ({ name, unscoredHoleNumbers }) =>
      `${name} has no score on ${formatHoleNumbers(unscoredHoleNumbers)}.`,
  );
  if (holeNumbersWithoutPutt.length > 0) {
    sentences.push(
      `Your last stroke on ${formatHoleNumbers(holeNumbersWithoutPutt)} is not a putt. That is fine if you holed it.`,
    );
  }
  return sentences;
}
