import type { Database } from './database';
import type { SqlDriver, SqlValue } from './driver';

/** Inserts `rows`, whose keys are column names in the same order, with one statement. */
export async function insertRows(
  transaction: SqlDriver,
  tableName: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const columnNames = Object.keys(firstRow);
  const placeholders = `(${columnNames.map(() => '?').join(', ')})`;
  await transaction.executeStatement(
    `INSERT INTO ${tableName} (${columnNames.join(', ')})
     VALUES ${rows.map(() => placeholders).join(', ')}`,
    rows.flatMap((row) => Object.values(row)),
  );
}

/** Runs a query that selects one column named `json`, and parses each row. */
export async function selectJsonRows<Value>(
  database: Database,
  sql: string,
  parameters?: SqlValue[],
): Promise<Value[]> {
  const rows = await database.selectRows<{ json: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.json) as Value);
}
