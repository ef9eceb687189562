import { screen } from '@testing-library/react-native';

import { interceptStatements } from '@dev/faultInjection';
import { buildFinishedRound, buildRound } from '@test/builders';
import { ANSTRUTHER } from '@test/courses';
import { getByRole, pressButton, selectTab } from '@test/interactions';
import { launchApp, relaunchApp, renderApp } from '@test/renderApp';
import { openTestDatabase } from '@test/testDatabase';

it('reopens a round in progress on its current hole', async () => {
  const { driver } = await renderApp({ rounds: [buildRound()] });
  await selectTab(/^Hole 10,/);

  await relaunchApp(driver);

  expect(getByRole('heading', 'Hole 10')).toBeOnTheScreen();
});

it('offers to retry an unreadable database, and then shows its rounds', async () => {
  const { driver } = await openTestDatabase({ rounds: [buildFinishedRound()] });
  await launchApp(
    interceptStatements(driver, jest.fn().mockRejectedValueOnce(new Error('disk I/O error'))),
  );
  expect(screen.getByText('Couldn’t open your rounds')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(getByRole('button', /^Heron Creek.*Gross 90/)).toBeOnTheScreen();
});

it('asks for an update and leaves a newer database unchanged', async () => {
  const { driver } = await openTestDatabase({ rounds: [buildFinishedRound()] });
  driver.connection.exec('PRAGMA user_version = 99');
  const storedTables = driver.dumpTables();

  await launchApp(driver);

  expect(screen.getByText('Update Niblick')).toBeOnTheScreen();
  expect(driver.dumpTables()).toEqual(storedTables);
});

it('recovers from a render error on Home, with nothing deleted', async () => {
  const { driver } = await openTestDatabase({
    courses: [ANSTRUTHER],
    rounds: [buildRound({ course: ANSTRUTHER, currentHole: 10 })],
  });
  const storedTables = driver.dumpTables();
  // React logs the error that Hole Scoring throws for hole 10 of 9.
  jest.mocked(console.error).mockImplementation();
  await launchApp(driver);
  jest.mocked(console.error).mockClear();

  await pressButton('Back to Home');

  expect(getByRole('tab', 'Home')).toBeSelected();
  expect(driver.dumpTables()).toEqual(storedTables);
});

it('shows a failed read as an error, not as an empty list', async () => {
  const { driver } = await openTestDatabase({ rounds: [buildFinishedRound()] });
  function failPagedReads(sql: string) {
    if (sql.includes('LIMIT')) {
      throw new Error('disk I/O error');
    }
  }
  await launchApp(interceptStatements(driver, failPagedReads));

  await selectTab('History');

  expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();
});
