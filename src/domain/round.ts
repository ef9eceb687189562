import { sumPar } from './course';
import { calculatePlayingHandicap, calculateStrokesReceived } from './handicap';
import { countHoleStrokes, lacksFinalPutt } from './scoring';
import type {
  Course,
  CourseHole,
  CourseRatings,
  IdGenerator,
  Mood,
  Round,
  RoundHole,
  TeammateDetails,
  Timestamp,
  Weather,
} from './types';

export const MAX_TEAMMATES = 3;

/** The choices that start a round. Its ratings may differ from those of `course`. */
export interface RoundSetup extends CourseRatings {
  course: Course;
  handicapIndex: number;
  teammates: readonly TeammateDetails[];
  compareRoundId: string | null;
  weather: Weather;
  mood: Mood;
}

export function calculateHandicapOnCourse(
  handicapIndex: number,
  { courseRating, slopeRating }: CourseRatings,
  holes: readonly CourseHole[],
): number {
  return calculatePlayingHandicap({
    handicapIndex,
    courseRating,
    slopeRating,
    par: sumPar(holes),
    holeCount: holes.length,
  });
}

/** Creates an unscored round that holds its own copy of the course's tee, ratings and holes. */
export function createRound(setup: RoundSetup, startedAt: Timestamp, createId: IdGenerator): Round {
  const { course } = setup;
  const holeCount = course.holes.length;
  const playingHandicap = calculateHandicapOnCourse(setup.handicapIndex, setup, course.holes);
  return {
    id: createId(),
    courseId: course.id,
    courseName: course.name,
    teeName: course.teeName,
    startedAt,
    finishedAt: null,
    status: 'in_progress',
    handicapIndexUsed: setup.handicapIndex,
    courseRatingUsed: setup.courseRating,
    slopeUsed: setup.slopeRating,
    playingHandicap,
    compareRoundId: setup.compareRoundId,
    currentHole: 1,
    weather: setup.weather,
    mood: setup.mood,
    note: '',
    holes: course.holes.map(({ number, par, strokeIndex }) => ({
      id: createId(),
      number,
      par,
      strokeIndex,
      strokesReceived: calculateStrokesReceived({ playingHandicap, strokeIndex, holeCount }),
      quickStrokes: null,
      strokes: [],
      teammateStrokes: {},
    })),
    teammates: setup.teammates.map(({ name, handicapIndex }) => ({
      id: createId(),
      name,
      handicapIndex,
      playingHandicap:
        handicapIndex === null
          ? null
          : calculateHandicapOnCourse(handicapIndex, setup, course.holes),
    })),
  };
}

export function getHole(round: Round, holeNumber: number): RoundHole {
  const hole = round.holes[holeNumber - 1];
  if (!hole) {
    throw new RangeError(`holeNumber ${holeNumber} is outside 1..${round.holes.length}`);
  }
  return hole;
}

export function getCurrentHole(round: Round): RoundHole {
  return getHole(round, round.currentHole);
}

/** True while the golfer has logged strokes on the current hole and has not yet putted. */
export function isCurrentHoleInPlay(round: Round): boolean {
  return round.status !== 'finished' && lacksFinalPutt(getCurrentHole(round));
}

export function listUnscoredHoles(round: Round): RoundHole[] {
  return round.holes.filter((hole) => countHoleStrokes(hole) === null);
}

interface FinishWarnings {
  holeNumbersWithoutPutt: number[];
  incompleteTeammates: { name: string; unscoredHoleNumbers: number[] }[];
}

/** Lists what may be an oversight but does not prevent finishing. */
export function listFinishWarnings({ holes, teammates }: Round): FinishWarnings {
  return {
    holeNumbersWithoutPutt: holes.filter(lacksFinalPutt).map((hole) => hole.number),
    incompleteTeammates: teammates
      .map(({ id, name }) => ({
        name,
        unscoredHoleNumbers: holes
          .filter((hole) => !(id in hole.teammateStrokes))
          .map((hole) => hole.number),
      }))
      .filter((teammate) => teammate.unscoredHoleNumbers.length > 0),
  };
}
