import type { IdGenerator, Player } from '@/domain/types';

import type { Database } from './database';
import type { SqlDriver } from './driver';

export interface PlayerRepository {
  /** Returns an empty profile until one is stored. */
  getPlayer(): Promise<Player>;
  upsertPlayer(name: string, handicapIndex: number): Promise<void>;
}

const INSERT_PLAYER =
  'INSERT INTO players (id, name, handicap_index, updated_at) VALUES (?, ?, ?, ?)';

/** Stores a nameless profile with `handicapIndex`, unless a profile exists. */
export function insertPlayerIfAbsent(
  transaction: SqlDriver,
  playerId: string,
  handicapIndex: number,
): Promise<void> {
  return transaction.executeStatement(`${INSERT_PLAYER} ON CONFLICT (singleton) DO NOTHING`, [
    playerId,
    '',
    handicapIndex,
    new Date().toISOString(),
  ]);
}

export function createPlayerRepository(
  database: Database,
  createId: IdGenerator,
): PlayerRepository {
  return {
    async getPlayer() {
      const [player] = await database.selectRows<Player>(
        'SELECT name, handicap_index AS handicapIndex FROM players',
      );
      return player ?? { name: '', handicapIndex: null };
    },

    upsertPlayer: (name, handicapIndex) =>
      database.runTransaction((transaction) =>
        transaction.executeStatement(
          `${INSERT_PLAYER}
           ON CONFLICT (singleton) DO UPDATE SET
             name = excluded.name,
             handicap_index = excluded.handicap_index,
             updated_at = excluded.updated_at`,
          [createId(), name, handicapIndex, new Date().toISOString()],
        ),
      ),
  };
}
