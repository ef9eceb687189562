import { createRange } from './collections';
import { parseCourseRating, parseSlopeRating, renumberStrokeIndexes } from './course';
import { MAX_TEXT_LENGTH, parseName, parseNumber, type ParseResult } from './input';
import type { CourseDetails, CourseHole } from './types';

const MAX_HOLE_COUNT = 18;
const DEFAULT_PAR = 4;

export interface HoleDraft {
  number: number;
  par: number;
  strokeIndex: string;
}

/** A course as typed. `holes` always has 18 entries, so that changing `holeCount` loses nothing. */
export interface CourseDraft {
  name: string;
  teeName: string;
  holeCount: number;
  courseRating: string;
  slopeRating: string;
  holes: readonly HoleDraft[];
}

export interface CourseValidation {
  /** Null while any field has an error. */
  course: CourseDetails | null;
  errors: { name?: string; teeName?: string; courseRating?: string; slopeRating?: string };
  /** The stroke index error of each hole in play, in hole order. */
  holeErrors: (string | undefined)[];
}

export function createCourseDraft(course: CourseDetails | null): CourseDraft {
  return {
    name: course?.name ?? '',
    teeName: course?.teeName ?? '',
    holeCount: course?.holes.length ?? MAX_HOLE_COUNT,
    courseRating: course?.courseRating.toFixed(1) ?? '',
    slopeRating: course?.slopeRating.toString() ?? '',
    holes: createRange(1, MAX_HOLE_COUNT).map((number) => {
      const hole = course?.holes[number - 1];
      return {
        number,
        par: hole?.par ?? DEFAULT_PAR,
        strokeIndex: hole?.strokeIndex.toString() ?? '',
      };
    }),
  };
}

export function getHolesInPlay(draft: CourseDraft): HoleDraft[] {
  return draft.holes.slice(0, draft.holeCount);
}

function parseStrokeIndex(text: string, max: number): ParseResult<number> {
  return parseNumber(text, {
    label: 'Stroke index',
    emptyMessage: 'Enter the stroke index',
    min: 1,
    max,
    decimalPlaces: 0,
  });
}

function parseHoles(holes: readonly HoleDraft[]): ParseResult<CourseHole>[] {
  const parsedHoles = holes.map((hole) => ({
    ...hole,
    ...parseStrokeIndex(hole.strokeIndex, holes.length),
  }));
  return parsedHoles.map(({ number, par, value, error }) => {
    if (error !== undefined) {
      return { error };
    }
    const duplicate = parsedHoles.find((other) => other.number !== number && other.value === value);
    return duplicate
      ? { error: `Stroke index ${value} is also on hole ${duplicate.number}` }
      : { value: { number, par, strokeIndex: value } };
  });
}

export function validateCourseDraft(draft: CourseDraft): CourseValidation {
  const name = parseName(draft.name, {
    label: 'Course name',
    maxLength: MAX_TEXT_LENGTH.courseName,
    emptyMessage: 'Enter the course name',
  });
  const teeName = parseName(draft.teeName, {
    label: 'Tee name',
    maxLength: MAX_TEXT_LENGTH.teeName,
  });
  const courseRating = parseCourseRating(draft.courseRating);
  const slopeRating = parseSlopeRating(draft.slopeRating);
  const holeResults = parseHoles(getHolesInPlay(draft));
  const holes = holeResults.flatMap((result) => result.value ?? []);
  const isValid =
    name.error === undefined &&
    teeName.error === undefined &&
    courseRating.error === undefined &&
    slopeRating.error === undefined &&
    holes.length === draft.holeCount;

  return {
    course: isValid
      ? {
          name: name.value,
          teeName: teeName.value,
          courseRating: courseRating.value,
          slopeRating: slopeRating.value,
          holes,
        }
      : null,
    errors: {
      name: name.error,
      teeName: teeName.error,
      courseRating: courseRating.error,
      slopeRating: slopeRating.error,
    },
    holeErrors: holeResults.map((result) => result.error),
  };
}

/** Returns 1..9 for a 9-hole card typed with nine distinct indexes up to 18, otherwise null. */
export function suggestRenumbering(draft: CourseDraft): number[] | null {
  const strokeIndexes = getHolesInPlay(draft).flatMap(
    (hole) => parseStrokeIndex(hole.strokeIndex, MAX_HOLE_COUNT).value ?? [],
  );
  const isRenumberable =
    draft.holeCount === 9 && new Set(strokeIndexes).size === 9 && Math.max(...strokeIndexes) > 9;
  return isRenumberable ? renumberStrokeIndexes(strokeIndexes) : null;
}

/** Overwrites the stroke indexes of the first `strokeIndexes.length` holes. */
export function assignStrokeIndexes(
  holes: readonly HoleDraft[],
  strokeIndexes: readonly number[],
): HoleDraft[] {
  return holes.map((hole, index) => ({
    ...hole,
    strokeIndex: strokeIndexes[index]?.toString() ?? hole.strokeIndex,
  }));
}

/** True when no further digit can follow. "1" is incomplete on 9 holes too, whose cards go to 18. */
export function isStrokeIndexComplete(text: string): boolean {
  return /^([2-9]|\d\d)$/.test(text.trim());
}
