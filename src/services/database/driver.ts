export type SqlValue = string | number | null;

/** One SQLite connection. The same SQL runs on expo-sqlite in the app and on WebAssembly in tests. */
export interface SqlDriver {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}
