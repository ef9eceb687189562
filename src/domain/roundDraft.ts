import type { BestRound } from './comparison';
import { parseCourseRating, parseSlopeRating } from './course';
import {
  createHandicapDraft,
  type HandicapDraft,
  MAX_TEXT_LENGTH,
  parseHandicapIndex,
  parseName,
  type ParseResult,
} from './input';
import type { RoundSetup } from './round';
import type { Course, CourseRatings, Mood, TeammateDetails, Weather } from './types';

export interface TeammateDraft {
  id: string;
  name: string;
  handicap: HandicapDraft;
}

export type ComparisonChoice = 'best' | 'none' | { roundId: string };

/** The New Round form as typed. */
export interface RoundDraft {
  course: Course;
  handicap: HandicapDraft;
  courseRating: string;
  slopeRating: string;
  teammates: readonly TeammateDraft[];
  comparison: ComparisonChoice;
  weather: Weather;
  mood: Mood;
}

export interface RoundValidation {
  /** Null while any field has an error. */
  setup: Omit<RoundSetup, 'compareRoundId'> | null;
  handicapIndex: number | null;
  ratings: CourseRatings | null;
  errors: { handicap?: string; courseRating?: string; slopeRating?: string; teammates?: string };
}

interface TeammateValidation {
  teammate: TeammateDetails | null;
  nameError?: string;
  handicapError?: string;
}

type CourseFields = Pick<RoundDraft, 'course' | 'courseRating' | 'slopeRating' | 'comparison'>;

/** Returns the draft fields that are reset when `course` is selected. */
export function createCourseFields(course: Course): CourseFields {
  return {
    course,
    courseRating: course.courseRating.toFixed(1),
    slopeRating: String(course.slopeRating),
    comparison: 'best',
  };
}

export function createRoundDraft(course: Course, handicapIndex: number | null): RoundDraft {
  return {
    ...createCourseFields(course),
    handicap: createHandicapDraft(handicapIndex),
    teammates: [],
    weather: 'sunny',
    mood: 'neutral',
  };
}

export function validateTeammateDraft(draft: TeammateDraft): TeammateValidation {
  const name = parseName(draft.name, {
    label: 'Name',
    maxLength: MAX_TEXT_LENGTH.playerName,
    emptyMessage: 'Enter the teammate’s name',
  });
  const handicap: ParseResult<number | null> =
    draft.handicap.text.trim() === '' ? { value: null } : parseHandicapIndex(draft.handicap);
  const isValid = name.error === undefined && handicap.error === undefined;
  return {
    teammate: isValid ? { name: name.value, handicapIndex: handicap.value } : null,
    nameError: name.error,
    handicapError: handicap.error,
  };
}

export function validateRoundDraft(draft: RoundDraft): RoundValidation {
  const { course, weather, mood } = draft;
  const handicap = parseHandicapIndex(draft.handicap);
  const rating = parseCourseRating(draft.courseRating);
  const slope = parseSlopeRating(draft.slopeRating);
  const ratings =
    rating.error === undefined && slope.error === undefined
      ? { courseRating: rating.value, slopeRating: slope.value }
      : null;
  const teammateResults = draft.teammates.map(validateTeammateDraft);
  const teammates = teammateResults.flatMap((result) => result.teammate ?? []);
  const invalidTeammate = teammateResults.find((result) => !result.teammate);

  return {
    setup:
      ratings && handicap.error === undefined && !invalidTeammate
        ? { ...ratings, course, handicapIndex: handicap.value, teammates, weather, mood }
        : null,
    handicapIndex: handicap.value ?? null,
    ratings,
    errors: {
      handicap: handicap.error,
      courseRating: rating.error,
      slopeRating: slope.error,
      teammates: invalidTeammate?.nameError ?? invalidTeammate?.handicapError,
    },
  };
}

/** Returns the id of the round that `choice` refers to, or null for no comparison. */
export function resolveComparison(
  choice: ComparisonChoice,
  bestRound: BestRound | null,
): string | null {
  if (choice === 'none') {
    return null;
  }
  return choice === 'best' ? (bestRound?.roundId ?? null) : choice.roundId;
}

function isSameName(left: { name: string }, right: { name: string }): boolean {
  return left.name.trim().toLowerCase() === right.name.trim().toLowerCase();
}

/** Returns each person in `recentTeammates` (newest first) once, except those in `addedTeammates`. */
export function suggestTeammates(
  recentTeammates: readonly TeammateDetails[],
  addedTeammates: readonly { name: string }[],
): TeammateDetails[] {
  return recentTeammates.filter(
    (teammate) =>
      recentTeammates.find((other) => isSameName(other, teammate)) === teammate &&
      !addedTeammates.some((added) => isSameName(added, teammate)),
  );
}
