/** Returns "1 hole" or "2 holes". */
export function formatCount(count: number, singular: string): string {
  return `${count} ${singular}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items: readonly (string | number)[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns "hole 4" or "holes 1, 2 and 5–9" for ascending `holeNumbers`. */
export function formatHoleNumbers(holeNumbers: readonly number[]): string {
  const runs: number[][] = [];
  for (const holeNumber of holeNumbers) {
    const run = runs.at(-1);
    if (run?.at(-1) === holeNumber - 1) {
      run.push(holeNumber);
    } else {
      runs.push([holeNumber]);
    }
  }
  const items = runs.flatMap((run) =>
    run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.map(String),
  );
  return `${holeNumbers.length === 1 ? 'hole' : 'holes'} ${formatList(items)}`;
}

/** Returns the first code point in upper case, so that an emoji is not split. */
export function getInitial(name: string): string {
  return [...name][0]?.toUpperCase() ?? '';
}
