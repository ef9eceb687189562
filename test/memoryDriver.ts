import { Database } from 'node-sqlite3-wasm';

import type { SqlDriver, SqlValue } from '@/services/database/driver';

const openConnections: Database[] = [];

afterAll(() => openConnections.forEach((connection) => connection.close()));

/** Real SQLite in memory, behind the app's driver interface. */
export function createMemoryDriver() {
  const connection = new Database();
  openConnections.push(connection);
  // Foreign keys start off, as in expo-sqlite. With 512-byte pages, a 500-character note always
  // needs a new page, so it fails on a full disk.
  connection.exec('PRAGMA foreign_keys = OFF; PRAGMA page_size = 512');

  const driver: SqlDriver = {
    executeScript: async (sql) => connection.exec(sql),
    executeStatement: async (sql, parameters) => {
      connection.run(sql, parameters);
    },
    selectRows: async <Row>(sql: string, parameters: SqlValue[]) =>
      connection.all(sql, parameters) as Row[],
  };

  return {
    ...driver,
    connection,
    /** Makes any write that needs a new page fail with SQLITE_FULL. */
    fillDisk: () => connection.exec('VACUUM; PRAGMA max_page_count = 1'),
    freeDisk: () => connection.exec('PRAGMA max_page_count = 1000000'),
    /** While read-only, every write fails. */
    setReadOnly: (isReadOnly: boolean) => connection.exec(`PRAGMA query_only = ${isReadOnly}`),
    /** Returns all rows, by table name. */
    dumpTables: () =>
      Object.fromEntries(
        connection
          .all("SELECT name FROM sqlite_schema WHERE type = 'table'")
          .map(({ name }) => [name, connection.all(`SELECT * FROM ${name}`)]),
      ),
  };
}
