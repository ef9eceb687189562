import type { Course, CourseDetails } from '@/domain/types';

/** Builds a course from scorecard rows such as "4 5 3". Its name doubles as its id. */
export function buildCourse(
  details: Omit<CourseDetails, 'holes'>,
  parRow: string,
  strokeIndexRow: string,
): Course {
  const strokeIndexes = strokeIndexRow.split(' ');
  const holes = parRow.split(' ').map((par, index) => ({
    number: index + 1,
    par: Number(par),
    strokeIndex: Number(strokeIndexes[index]),
  }));
  return { ...details, id: details.name, archived: false, roundCount: 0, holes };
}

// These courses are fictional.

/** Par 72. Index 18.0 plays off 20, with two strokes on holes 7 and 13. */
export const HERON_CREEK = buildCourse(
  { name: 'Heron Creek', teeName: 'Yellow', courseRating: 71, slopeRating: 130 },
  '4 5 3 4 4 3 4 5 4 4 3 5 4 4 4 3 5 4',
  '7 11 15 5 9 17 1 13 3 8 16 12 2 6 10 18 14 4',
);

export const LARCH_HILL = buildCourse(
  { name: 'Larch Hill', teeName: 'White', courseRating: 70.2, slopeRating: 124 },
  '4 4 3 5 4 4 3 4 4 5 4 3 4 4 5 3 4 4',
  '9 3 17 11 1 7 15 13 5 12 4 18 8 2 14 16 6 10',
);

export const MILL_LANE = buildCourse(
  { name: 'Mill Lane', teeName: 'Red', courseRating: 33.1, slopeRating: 112 },
  '4 3 4 5 3 4 4 3 4',
  '3 9 1 5 7 2 6 8 4',
);

export const OLD_QUARRY: Course = {
  ...buildCourse(
    { name: 'Old Quarry', teeName: 'Blue', courseRating: 35.3, slopeRating: 121 },
    '4 4 5 3 4 4 3 5 4',
    '4 2 6 9 1 5 8 7 3',
  ),
  archived: true,
};
