import type { Round } from '@/domain/types';

import type { Database } from './database';
import type { SqlValue } from './driver';
import { selectJsonRows } from './statements';

export interface RoundFilter {
  courseId?: string;
  holeCount?: number;
  isFinishedOnly?: boolean;
}

/** The last round of the previous page. */
export type RoundCursor = Pick<Round, 'id' | 'startedAt'>;

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

export const NEWEST_FIRST = 'ORDER BY rounds.started_at DESC, rounds.id DESC';

const STROKES_JSON = `
  SELECT json_group_array(json_object(
    'id', id,
    'club', club,
    'swingType', swing_type,
    'location', location,
    'direction', direction,
    'penalty', json(iif(penalty, 'true', 'false')),
    'note', note
  ) ORDER BY seq)
  FROM strokes WHERE round_hole_id = round_holes.id`;

const TEAMMATE_STROKES_JSON = `
  SELECT json_group_object(teammate_id, strokes)
  FROM teammates JOIN teammate_holes ON teammate_id = teammates.id
  WHERE teammates.round_id = rounds.id AND teammate_holes.hole_number = round_holes.hole_number`;

const HOLES_JSON = `
  SELECT json_group_array(json_object(
    'id', id,
    'number', hole_number,
    'par', par,
    'strokeIndex', stroke_index,
    'strokesReceived', strokes_received,
    'quickStrokes', quick_strokes,
    'strokes', json((${STROKES_JSON})),
    'teammateStrokes', json((${TEAMMATE_STROKES_JSON}))
  ) ORDER BY hole_number)
  FROM round_holes WHERE round_id = rounds.id`;

const TEAMMATES_JSON = `
  SELECT json_group_array(json_object(
    'id', id,
    'name', name,
    'handicapIndex', handicap_index,
    'playingHandicap', playing_handicap
  ) ORDER BY seq)
  FROM teammates WHERE round_id = rounds.id`;

// A round spans about 170 rows in five tables. As one JSON value it takes one query.
// json() is required around each subquery, whose result would otherwise be embedded as a string.
const SELECT_ROUNDS = `
  SELECT json_object(
    'id', id,
    'courseId', course_id,
    'courseName', (SELECT name FROM courses WHERE courses.id = course_id),
    'teeName', tee_name,
    'startedAt', started_at,
    'finishedAt', finished_at,
    'status', status,
    'handicapIndexUsed', handicap_index_used,
    'courseRatingUsed', course_rating_used,
    'slopeUsed', slope_used,
    'playingHandicap', playing_handicap,
    'compareRoundId', compare_round_id,
    'currentHole', current_hole,
    'weather', weather,
    'mood', mood,
    'note', note,
    'holes', json((${HOLES_JSON})),
    'teammates', json((${TEAMMATES_JSON}))
  ) AS json
  FROM rounds`;

/** Reads whole rounds. `clauses` follows `FROM rounds`. */
export function selectRounds(
  database: Database,
  clauses: string,
  parameters?: SqlValue[],
): Promise<Round[]> {
  return selectJsonRows<Round>(database, `${SELECT_ROUNDS} ${clauses}`, parameters);
}

/** Returns a WHERE condition on the `rounds` table. */
export function buildRoundCondition(
  { courseId, holeCount, isFinishedOnly }: RoundFilter,
  cursor?: RoundCursor | null,
): SqlCondition {
  const terms = ['TRUE'];
  const parameters: SqlValue[] = [];
  if (courseId !== undefined) {
    terms.push('rounds.course_id = ?');
    parameters.push(courseId);
  }
  if (holeCount !== undefined) {
    terms.push('(SELECT max(hole_number) FROM round_holes WHERE round_id = rounds.id) = ?');
    parameters.push(holeCount);
  }
  if (isFinishedOnly) {
    terms.push("rounds.status = 'finished'");
  }
  if (cursor) {
    terms.push('(rounds.started_at, rounds.id) < (?, ?)');
    parameters.push(cursor.startedAt, cursor.id);
  }
  return { sql: terms.join(' AND '), parameters };
}
