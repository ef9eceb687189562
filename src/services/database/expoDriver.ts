import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver } from './driver';

/** Changing this name would hide every stored round from the app. */
const DATABASE_FILE_NAME = 'niblick.db';

/** A retried start-up reuses its connection: releasing a second handle would close the first. */
const connections = new Map<string, SQLiteDatabase>();

export async function openExpoDriver(fileName = DATABASE_FILE_NAME): Promise<SqlDriver> {
  const connection = connections.get(fileName) ?? (await openDatabaseAsync(fileName));
  connections.set(fileName, connection);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    executeStatement: async (sql, parameters) => {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => connection.getAllAsync(sql, parameters),
  };
}
