import type { Course } from '@/domain/types';

function parseNumbers(text: string) {
  return text.split(' ').map(Number);
}

function buildCourse(
  card: Pick<Course, 'name' | 'teeName' | 'courseRating' | 'slopeRating'>,
  pars: string,
  strokeIndexes: string,
): Course {
  const holes = parseNumbers(pars).map((par, index) => ({
    number: index + 1,
    par,
    strokeIndex: parseNumbers(strokeIndexes)[index] ?? 0,
  }));
  return { ...card, id: card.name, archived: false, roundCount: 0, holes };
}

/** A fictional par 72. Index 18.0 plays off 20, with two strokes on holes 7 and 13. */
export const HERON_CREEK = buildCourse(
  { name: 'Heron Creek', teeName: 'Yellow', courseRating: 71, slopeRating: 130 },
  '4 5 3 4 4 3 4 5 4 4 3 5 4 4 4 3 5 4',
  '7 11 15 5 9 17 1 13 3 8 16 12 2 6 10 18 14 4',
);

export const WOBURN = buildCourse(
  { name: 'Woburn Duchess', teeName: 'White', courseRating: 72.5, slopeRating: 139 },
  '4 3 4 5 4 5 3 4 4 5 4 4 3 4 5 3 4 4',
  '4 7 12 15 14 16 6 10 2 13 5 3 8 1 17 18 11 9',
);

export const WOBURN_SCORES = parseNumbers('6 4 5 7 5 6 3 6 10 6 5 6 4 7 5 4 5 6');

/** A 9-hole par 31, with its stroke indexes renumbered 1–9. */
export const ANSTRUTHER = buildCourse(
  { name: 'Anstruther', teeName: 'White', courseRating: 31.7, slopeRating: 103 },
  '4 3 4 4 3 3 3 4 3',
  '9 6 3 8 1 7 2 4 5',
);

export const MARKUP_COURSE_NAME = 'St. Anne\'s <b>/ "Old" & New ⛳';
