import pLimit from 'p-limit';

import type { SqlDriver, SqlValue } from './driver';
import { MIGRATIONS } from './migrations';

/** Runs every read and write through one queue, so that none joins another's transaction. */
export interface Database {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Commits if `write` resolves and rolls back otherwise. `write` must use only its argument. */
  runTransaction(write: (transaction: SqlDriver) => Promise<void>): Promise<void>;
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

function createQueuedDatabase(driver: SqlDriver): Database {
  const enqueue = pLimit(1);
  return {
    selectRows: (sql, parameters = []) => enqueue(() => driver.selectRows(sql, parameters)),
    runTransaction: (write) =>
      enqueue(async () => {
        try {
          await driver.executeScript('BEGIN IMMEDIATE');
          await write(driver);
          await driver.executeScript('COMMIT');
        } catch (error) {
          // On a full disk SQLite may have rolled back already. ROLLBACK then fails too, and its
          // error must not replace the cause.
          await driver.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

/** Configures the connection and applies each pending migration in its own transaction. */
export async function openDatabase(driver: SqlDriver, migrations = MIGRATIONS): Promise<Database> {
  await driver.executeScript('PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL');
  const database = createQueuedDatabase(driver);
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  for (const [offset, sql] of migrations.slice(storedVersion).entries()) {
    await database.runTransaction(async (transaction) => {
      await transaction.executeScript(sql);
      await transaction.executeScript(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
  return database;
}
