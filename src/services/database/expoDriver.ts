import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './driver';

/** Changing this name would hide every stored round from the app. */
const DATABASE_FILE_NAME = 'niblick.db';

export async function openExpoDriver(fileName = DATABASE_FILE_NAME): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(fileName);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    executeStatement: async (sql, parameters) => {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => connection.getAllAsync(sql, parameters),
  };
}
