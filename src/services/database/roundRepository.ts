import type { IdGenerator, Round, RoundHole } from '@/domain/types';

import type { Database } from './database';
import { insertPlayerIfAbsent } from './playerRepository';
import {
  buildRoundCondition,
  NEWEST_FIRST,
  type RoundCursor,
  type RoundFilter,
  selectRounds,
} from './roundReads';
import { insertRoundRows, updateRoundRows } from './roundWrites';

export interface RoundRepository {
  findRound(roundId: string): Promise<Round | null>;
  /** Returns the round that is in progress or paused. */
  findActiveRound(): Promise<Round | null>;
  /** Returns up to `limit` rounds that are older than `cursor`, newest first. */
  listRounds(filter: RoundFilter, limit: number, cursor?: RoundCursor | null): Promise<Round[]>;
  /**
   * In one transaction: deletes the active round `abandonedRoundId`, stores `round`, and gives a
   * golfer without a profile the round's handicap index.
   */
  insertRound(round: Round, abandonedRoundId?: string): Promise<void>;
  /** Overwrites the round's mutable fields and each of `changedHoles`. It is idempotent. */
  updateRound(round: Round, changedHoles: readonly RoundHole[]): Promise<void>;
  removeRound(roundId: string): Promise<void>;
}

export function createRoundRepository(database: Database, createId: IdGenerator): RoundRepository {
  return {
    async findRound(roundId) {
      const [round] = await selectRounds(database, 'WHERE id = ?', [roundId]);
      return round ?? null;
    },

    async findActiveRound() {
      const [round] = await selectRounds(database, "WHERE status <> 'finished'");
      return round ?? null;
    },

    listRounds(filter, limit, cursor) {
      const { sql, parameters } = buildRoundCondition(filter, cursor);
      return selectRounds(database, `WHERE ${sql} ${NEWEST_FIRST} LIMIT ?`, [...parameters, limit]);
    },

    insertRound: (round, abandonedRoundId) =>
      database.runTransaction(async (transaction) => {
        if (abandonedRoundId) {
          await transaction.executeStatement(
            "DELETE FROM rounds WHERE id = ? AND status <> 'finished'",
            [abandonedRoundId],
          );
        }
        await insertRoundRows(transaction, round);
        await insertPlayerIfAbsent(transaction, createId(), round.handicapIndexUsed);
      }),

    updateRound: (round, changedHoles) =>
      database.runTransaction((transaction) => updateRoundRows(transaction, round, changedHoles)),

    removeRound: (roundId) =>
      database.runTransaction((transaction) =>
        transaction.executeStatement('DELETE FROM rounds WHERE id = ?', [roundId]),
      ),
  };
}
