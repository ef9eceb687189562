import type { BestRound, CourseLayout } from '@/domain/comparison';
import type { ClubUsage } from '@/domain/strokeSuggestion';
import type { TeammateDetails } from '@/domain/types';

import type { Database } from './database';
import { buildRoundCondition, NEWEST_FIRST } from './roundReads';

/** The number of latest rounds that club and teammate suggestions are drawn from. */
const SUGGESTION_ROUND_COUNT = 10;

export interface HoleRecord {
  holeNumber: number;
  bestStrokeCount: number;
  averageStrokeCount: number;
}

export interface HistoryCounts {
  roundCount: number;
  courseCount: number;
}

/** Read-only aggregates over many rounds. */
export interface HistoryRepository {
  findBestRound(layout: CourseLayout): Promise<BestRound | null>;
  /** Returns each hole's best and average over the layout's finished rounds. */
  listHoleRecords(layout: CourseLayout, excludedRoundId: string): Promise<HoleRecord[]>;
  listClubUsages(layout: CourseLayout): Promise<ClubUsage[]>;
  /** Returns the teammates of the latest rounds, newest first. A person can occur repeatedly. */
  listRecentTeammates(): Promise<TeammateDetails[]>;
  countFinishedRounds(): Promise<HistoryCounts>;
}

export function createHistoryRepository(database: Database): HistoryRepository {
  return {
    async findBestRound(layout) {
      const { sql, parameters } = buildRoundCondition({ ...layout, isFinishedOnly: true });
      const [best, runnerUp] = await database.selectRows<{ roundId: string; gross: number }>(
        `SELECT
           id AS roundId,
           (SELECT sum(stroke_count) FROM hole_totals WHERE round_id = rounds.id) AS gross
         FROM rounds WHERE ${sql}
         ORDER BY gross, started_at DESC, id DESC LIMIT 2`,
        parameters,
      );
      return best ? { ...best, runnerUpGross: runnerUp?.gross ?? null } : null;
    },

    listHoleRecords(layout, excludedRoundId) {
      const { sql, parameters } = buildRoundCondition({ ...layout, isFinishedOnly: true });
      // Without MATERIALIZED, SQLite sums each hole's strokes once for min() and again for avg().
      return database.selectRows<HoleRecord>(
        `WITH totals AS MATERIALIZED (
           SELECT hole_number, stroke_count FROM hole_totals
           WHERE round_id IN (SELECT id FROM rounds WHERE ${sql} AND id <> ?)
         )
         SELECT
           hole_number AS holeNumber,
           min(stroke_count) AS bestStrokeCount,
           avg(stroke_count) AS averageStrokeCount
         FROM totals GROUP BY hole_number`,
        [...parameters, excludedRoundId],
      );
    },

    listClubUsages(layout) {
      const { sql, parameters } = buildRoundCondition({ ...layout, isFinishedOnly: true });
      // With max() as the only aggregate, SQLite takes `club` from the row that holds the maximum.
      return database.selectRows<ClubUsage>(
        `SELECT
           hole_number AS holeNumber, seq AS strokeNumber, location, club,
           max(started_at) AS lastUsedAt
         FROM (SELECT id, started_at FROM rounds WHERE ${sql} ${NEWEST_FIRST} LIMIT ?) AS latest
         JOIN round_holes ON round_id = latest.id
         JOIN strokes ON round_hole_id = round_holes.id
         GROUP BY hole_number, seq, location`,
        [...parameters, SUGGESTION_ROUND_COUNT],
      );
    },

    listRecentTeammates: () =>
      database.selectRows<TeammateDetails>(
        `SELECT name, handicap_index AS handicapIndex
         FROM (SELECT id, started_at FROM rounds ${NEWEST_FIRST} LIMIT ?) AS latest
         JOIN teammates ON round_id = latest.id
         ORDER BY started_at DESC, seq`,
        [SUGGESTION_ROUND_COUNT],
      ),

    async countFinishedRounds() {
      const [counts] = await database.selectRows<HistoryCounts>(
        `SELECT count(*) AS roundCount, count(DISTINCT course_id) AS courseCount
         FROM rounds WHERE status = 'finished'`,
      );
      return counts ?? { roundCount: 0, courseCount: 0 };
    },
  };
}
