import { openRepositories } from '@/services/database/repositories';
import { interceptStatements } from '@dev/faultInjection';
import { createRandom } from '@dev/sampleData/random';
import { createTestId } from '@test/builders';
import { ANSTRUTHER } from '@test/courses';
import { EDIT_COMMANDS, LIFECYCLE_COMMANDS } from '@test/model/commands';
import { ReferenceModel } from '@test/model/ReferenceModel';
import { openTestDatabase } from '@test/testDatabase';

import { createRoundStore } from './roundStore';

const ACTION_COUNT = Number(process.env.MODEL_ACTION_COUNT ?? 1000);
const SEED = Number(process.env.MODEL_SEED ?? 2027);
const STATEMENT_FAILURE_PROBABILITY = 0.05;
const WRITE_STATEMENT = /^\s*(BEGIN|INSERT|UPDATE|DELETE|COMMIT)/;

it(`holds the last acknowledged state after every restart in ${ACTION_COUNT} actions`, async () => {
  const random = createRandom(SEED);
  const model = new ReferenceModel();
  const counts = { actions: 0, failures: 0, restarts: 0 };
  const { driver, rounds } = await openTestDatabase({ courses: [ANSTRUTHER] });
  const failingDriver = interceptStatements(driver, (sql) => {
    if (WRITE_STATEMENT.test(sql) && random.drawBoolean(STATEMENT_FAILURE_PROBABILITY)) {
      counts.failures += 1;
      throw new Error('Injected failure');
    }
  });

  async function launchStore() {
    const repository = (await openRepositories(failingDriver, createTestId)).rounds;
    // A save acknowledges what the model held when the save began.
    const updateRound: typeof repository.updateRound = async (round, changedHoles) => {
      const expectedRound = model.openRound;
      await repository.updateRound(round, changedHoles);
      model.acknowledgeSave(expectedRound);
    };
    return createRoundStore({ ...repository, updateRound }, () => undefined);
  }

  async function restartAndVerify() {
    counts.actions += 1;
    counts.restarts += 1;
    store = await launchStore();
    model.openRound = null;
    expect(new Map((await rounds.listRounds({}, 1000)).map((round) => [round.id, round]))).toEqual(
      model.storedRounds,
    );
    expect(driver.connection.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(driver.connection.all('PRAGMA foreign_key_check')).toEqual([]);
  }

  let store = await launchStore();
  while (counts.actions < ACTION_COUNT) {
    const { actions } = store.getState();
    const hasFailedSave = () => store.getState().hasFailedSave;
    const context = { actions, model, random, hasFailedSave };
    jest.advanceTimersByTime(1000);

    if (!hasFailedSave() && (!model.openRound || random.drawBoolean(0.3))) {
      counts.actions += 1;
      await random.drawItem(Object.values(LIFECYCLE_COMMANDS))(context);
    }
    while (model.openRound && random.drawBoolean(0.6)) {
      counts.actions += 1;
      random.drawItem(Object.values(EDIT_COMMANDS))(context, model.openRound);
      // Yields a random number of microtasks, so that the next edit lands inside a pending save.
      while (random.drawBoolean(0.97)) {
        await Promise.resolve();
      }
    }
    if (await actions.saveChanges()) {
      model.acknowledgeSave();
    }
    expect(store.getState().round).toEqual(model.openRound);
    if (random.drawBoolean(0.1)) {
      await restartAndVerify();
    }
  }
  await restartAndVerify();

  if (process.env.MODEL_ACTION_COUNT) {
    process.stdout.write(`${JSON.stringify(counts)}\n`);
  }
});
