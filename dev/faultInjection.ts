import type { SqlDriver } from '@/services/database/driver';

/** Runs before each statement. It can delay the statement, or reject to make it fail. */
type StatementInterceptor = (sql: string) => Promise<void> | void;

export function interceptStatements(
  driver: SqlDriver,
  beforeStatement: StatementInterceptor,
): SqlDriver {
  return {
    async executeScript(sql) {
      await beforeStatement(sql);
      return driver.executeScript(sql);
    },
    async executeStatement(sql, parameters) {
      await beforeStatement(sql);
      return driver.executeStatement(sql, parameters);
    },
    async selectRows(sql, parameters) {
      await beforeStatement(sql);
      return driver.selectRows(sql, parameters);
    },
  };
}
