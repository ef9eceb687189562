import { subDays } from 'date-fns/subDays';

import { createRange } from '@/domain/collections';
import { countHoleStrokes } from '@/domain/scoring';
import { DEFAULT_PUTT } from '@/domain/strokeSuggestion';
import type { Course, IdGenerator, Round, RoundHole } from '@/domain/types';

import { HERON_CREEK, LARCH_HILL, MILL_LANE, OLD_QUARRY } from './courses';
import { createRandom } from './random';
import { pauseOnHole, SAMPLE_TEAMMATES, simulateRound } from './simulateRound';
import type { DataSet } from './storeDataSet';

const RANDOM_SEED = 2027;
const SAM = { name: 'Sam', handicapIndex: 18 };

interface ScheduledRound {
  course: Course;
  teammateCount: number;
}

/** Simulates `schedule`, ending today. Each round is played against the last one on its course. */
function simulateSchedule(
  schedule: readonly ScheduledRound[],
  intervalDays: number,
  createId: IdGenerator,
  player = SAM,
): Round[] {
  const random = createRandom(RANDOM_SEED);
  const latestRoundIds = new Map<string, string>();
  return schedule.map(({ course, teammateCount }, index) => {
    const setup = {
      course,
      handicapIndex: player.handicapIndex,
      teammates: SAMPLE_TEAMMATES.slice(0, teammateCount),
      compareRoundId: latestRoundIds.get(course.id) ?? null,
    };
    const round = simulateRound(
      setup,
      subDays(new Date(), (schedule.length - 1 - index) * intervalDays),
      random,
      createId,
    );
    latestRoundIds.set(course.id, round.id);
    return round;
  });
}

function pauseLastRound(rounds: readonly Round[]): Round[] {
  return rounds.map((round) => (round === rounds.at(-1) ? pauseOnHole(round, 7) : round));
}

function convertToQuickCounts(round: Round): Round {
  return {
    ...round,
    holes: round.holes.map((hole) => ({
      ...hole,
      quickStrokes: countHoleStrokes(hole),
      strokes: [],
    })),
  };
}

/** Twenty weekly rounds, some with quick counts only, and one paused on hole 7. */
export function buildSeason(createId: IdGenerator): DataSet {
  const rotation = [
    HERON_CREEK,
    LARCH_HILL,
    HERON_CREEK,
    HERON_CREEK,
    MILL_LANE,
    HERON_CREEK,
    LARCH_HILL,
    HERON_CREEK,
    LARCH_HILL,
    HERON_CREEK,
  ];
  const schedule = [OLD_QUARRY, ...rotation, ...rotation].map((course, index) => ({
    course,
    teammateCount: (index + 2) % 4,
  }));
  const rounds = simulateSchedule(schedule, 7, createId).map((round, index) =>
    index % 5 === 1 ? convertToQuickCounts(round) : round,
  );
  return {
    player: SAM,
    courses: [HERON_CREEK, LARCH_HILL, MILL_LANE, OLD_QUARRY],
    rounds: pauseLastRound(rounds),
  };
}

/** Fully logged 18-hole rounds with four players, three in four of them on one course. */
export function buildLongHistory(roundCount: number, createId: IdGenerator): DataSet {
  const schedule = createRange(0, roundCount).map((index) => ({
    course: index % 4 === 1 ? LARCH_HILL : HERON_CREEK,
    teammateCount: 3,
  }));
  return {
    player: SAM,
    courses: [LARCH_HILL, HERON_CREEK],
    rounds: simulateSchedule(schedule, 3, createId),
  };
}

/** One 9-hole round with quick counts only. */
export function buildQuickCountHistory(createId: IdGenerator): DataSet {
  const rounds = simulateSchedule([{ course: MILL_LANE, teammateCount: 0 }], 7, createId);
  return { player: SAM, courses: [MILL_LANE], rounds: rounds.map(convertToQuickCounts) };
}

function repeatToLength(length: number): string {
  return 'Aimed left of the bunker, forgot the wind and watched it drift. '
    .repeat(16)
    .slice(0, length);
}

/** The longest names and notes, a plus handicap, four players and a 15-stroke hole. */
export function buildLimitCases(createId: IdGenerator): DataSet {
  const player = { name: 'Maximiliana Featherstonehaughs', handicapIndex: -2.4 };
  const course = {
    ...HERON_CREEK,
    name: 'The Honourable Company of Llanfairpwllgwyngyll Golfers (Old)',
    teeName: 'Championship black and gold II',
  };

  function extendHole(hole: RoundHole): RoundHole {
    const strokes = createRange(0, 15).map((index) => ({
      ...(hole.strokes[index] ?? DEFAULT_PUTT),
      id: createId(),
      penalty: false,
      note: index < 2 ? repeatToLength(500) : '',
    }));
    return { ...hole, strokes };
  }

  const schedule = createRange(0, 3).map(() => ({ course, teammateCount: 3 }));
  const rounds = simulateSchedule(schedule, 200, createId, player).map((round) => ({
    ...round,
    note: repeatToLength(1000),
    teammates: round.teammates.map((teammate) => ({
      ...teammate,
      name: `${teammate.name} Wolfeschlegelsteinhausenberger`.slice(0, 30),
    })),
    holes: round.holes.map((hole) => (hole.number === 1 ? extendHole(hole) : hole)),
  }));
  return { player, courses: [course, MILL_LANE], rounds: pauseLastRound(rounds) };
}
