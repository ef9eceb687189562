import { createMemoryDriver } from '@test/memoryDriver';

import { NewerDatabaseError, openDatabase } from './database';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';
const INSERT_NOTE = 'INSERT INTO notes VALUES (?)';

async function openNotesDatabase() {
  const driver = createMemoryDriver();
  return { driver, database: await openDatabase(driver, [CREATE_NOTES]) };
}

describe('openDatabase', () => {
  it('turns foreign keys on', async () => {
    const { database } = await openNotesDatabase();

    expect(await database.selectRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  it('applies only the pending migrations', async () => {
    const { driver } = await openNotesDatabase();
    const migrations = [CREATE_NOTES, "INSERT INTO notes VALUES ('migrated')"];

    await openDatabase(driver, migrations);
    await openDatabase(driver, migrations);

    expect(driver.dumpTables()).toEqual({ notes: [{ text: 'migrated' }] });
  });

  it('rolls back a failed migration', async () => {
    const { driver } = await openNotesDatabase();

    await expect(openDatabase(driver, [CREATE_NOTES, 'DROP TABLE notes; INVALID'])).rejects.toThrow(
      'syntax error',
    );

    expect(driver.dumpTables()).toEqual({ notes: [] });
    expect(driver.connection.get('PRAGMA user_version')).toEqual({ user_version: 1 });
  });

  it('refuses a database from a newer release', async () => {
    const { driver } = await openNotesDatabase();

    await expect(openDatabase(driver, [])).rejects.toThrow(NewerDatabaseError);
  });
});

describe('runTransaction', () => {
  it('isolates overlapping calls from a transaction that fails', async () => {
    const { database } = await openNotesDatabase();

    const results = await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        await transaction.executeStatement(INSERT_NOTE, ['rolled back']);
        throw new Error('Injected failure');
      }),
      database.runTransaction((transaction) =>
        transaction.executeStatement(INSERT_NOTE, ['committed']),
      ),
      database.selectRows('SELECT text FROM notes'),
    ]);

    expect(results).toMatchObject([
      { status: 'rejected' },
      { status: 'fulfilled' },
      { value: [{ text: 'committed' }] },
    ]);
  });

  it('reports a full disk, not the failed rollback that follows it', async () => {
    const { driver, database } = await openNotesDatabase();
    driver.fillDisk();

    const write = database.runTransaction((transaction) =>
      transaction.executeScript('INSERT INTO notes VALUES (zeroblob(5000))'),
    );

    await expect(write).rejects.toThrow('database or disk is full');
  });
});
