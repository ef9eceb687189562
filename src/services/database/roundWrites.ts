import type { Round, RoundHole } from '@/domain/types';

import type { SqlDriver, SqlValue } from './driver';
import { insertRows } from './statements';

/** Returns the columns of `rounds` that can change after the start. */
function getMutableColumns(round: Round): Record<string, SqlValue> {
  return {
    status: round.status,
    finished_at: round.finishedAt,
    current_hole: round.currentHole,
    weather: round.weather,
    mood: round.mood,
    note: round.note,
  };
}

async function insertScoreRows(transaction: SqlDriver, holes: readonly RoundHole[]): Promise<void> {
  const strokeRows = holes.flatMap((hole) =>
    hole.strokes.map((stroke, index) => ({
      id: stroke.id,
      round_hole_id: hole.id,
      seq: index + 1,
      club: stroke.club,
      swing_type: stroke.swingType,
      location: stroke.location,
      direction: stroke.direction,
      penalty: Number(stroke.penalty),
      note: stroke.note,
    })),
  );
  const teammateHoleRows = holes.flatMap((hole) =>
    Object.entries(hole.teammateStrokes).map(([teammateId, strokeCount]) => ({
      teammate_id: teammateId,
      hole_number: hole.number,
      strokes: strokeCount,
    })),
  );
  await insertRows(transaction, 'strokes', strokeRows);
  await insertRows(transaction, 'teammate_holes', teammateHoleRows);
}

export async function insertRoundRows(transaction: SqlDriver, round: Round): Promise<void> {
  const roundRow = {
    id: round.id,
    course_id: round.courseId,
    tee_name: round.teeName,
    started_at: round.startedAt,
    handicap_index_used: round.handicapIndexUsed,
    course_rating_used: round.courseRatingUsed,
    slope_used: round.slopeUsed,
    playing_handicap: round.playingHandicap,
    compare_round_id: round.compareRoundId,
    ...getMutableColumns(round),
  };
  const holeRows = round.holes.map((hole) => ({
    id: hole.id,
    round_id: round.id,
    hole_number: hole.number,
    par: hole.par,
    stroke_index: hole.strokeIndex,
    strokes_received: hole.strokesReceived,
    quick_strokes: hole.quickStrokes,
  }));
  const teammateRows = round.teammates.map((teammate, index) => ({
    id: teammate.id,
    round_id: round.id,
    seq: index + 1,
    name: teammate.name,
    handicap_index: teammate.handicapIndex,
    playing_handicap: teammate.playingHandicap,
  }));
  await insertRows(transaction, 'rounds', [roundRow]);
  await insertRows(transaction, 'round_holes', holeRows);
  await insertRows(transaction, 'teammates', teammateRows);
  await insertScoreRows(transaction, round.holes);
}

export async function updateRoundRows(
  transaction: SqlDriver,
  round: Round,
  changedHoles: readonly RoundHole[],
): Promise<void> {
  const columns = getMutableColumns(round);
  const assignments = Object.keys(columns).map((columnName) => `${columnName} = ?`);
  await transaction.executeStatement(`UPDATE rounds SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    round.id,
  ]);
  for (const hole of changedHoles) {
    await transaction.executeStatement('UPDATE round_holes SET quick_strokes = ? WHERE id = ?', [
      hole.quickStrokes,
      hole.id,
    ]);
    await transaction.executeStatement('DELETE FROM strokes WHERE round_hole_id = ?', [hole.id]);
    await transaction.executeStatement(
      `DELETE FROM teammate_holes
       WHERE hole_number = ? AND teammate_id IN (SELECT id FROM teammates WHERE round_id = ?)`,
      [hole.number, round.id],
    );
  }
  await insertScoreRows(transaction, changedHoles);
}
