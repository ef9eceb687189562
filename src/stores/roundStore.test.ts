import { adjustQuickStrokes, setQuickStrokes } from '@/domain/holeEdits';
import type { Round } from '@/domain/types';
import { buildFinishedRound, buildRound, repeatValue } from '@test/builders';
import { openTestDatabase } from '@test/testDatabase';

import { createRoundStore } from './roundStore';

async function openStore(round: Round, otherRounds: Round[] = []) {
  const { driver, rounds } = await openTestDatabase({ rounds: [...otherRounds, round] });
  const store = createRoundStore(rounds, jest.fn());
  const { actions } = store.getState();
  await actions.openRound(round.id);
  return { driver, store, actions, readStoredRound: () => rounds.findRound(round.id) };
}

it('shows an edit before it is stored', async () => {
  const { store, actions } = await openStore(buildRound());

  actions.editHole(1, (hole) => setQuickStrokes(hole, 5));

  expect(store.getState().round?.holes[0]?.quickStrokes).toBe(5);
});

it('resumes a paused round when it is opened', async () => {
  const { readStoredRound } = await openStore(buildRound({ status: 'paused' }));

  expect((await readStoredRound())?.status).toBe('in_progress');
});

it('retries a failed hole with the next write', async () => {
  const { driver, actions, readStoredRound } = await openStore(buildRound());
  driver.setReadOnly(true);
  actions.editHole(1, (hole) => setQuickStrokes(hole, 5));
  await actions.saveChanges();
  driver.setReadOnly(false);

  actions.editHole(2, (hole) => setQuickStrokes(hole, 6));
  await jest.runAllTimersAsync();

  expect((await readStoredRound())?.holes.slice(0, 2)).toMatchObject([
    { quickStrokes: 5 },
    { quickStrokes: 6 },
  ]);
});

it.each(['pauseRound', 'finishRound'] as const)(
  'keeps the round in progress if %s cannot write',
  async (actionName) => {
    const { driver, store, actions } = await openStore(buildRound({ scores: repeatValue(5, 18) }));
    driver.setReadOnly(true);

    expect(await actions[actionName]()).toBe(false);
    expect(store.getState().round).toMatchObject({ status: 'in_progress', finishedAt: null });
  },
);

it('does not finish with an unscored hole', async () => {
  const { actions } = await openStore(buildRound({ scores: repeatValue(5, 17) }));

  expect(await actions.finishRound()).toBe(false);
});

it('does not replace a round that has unsaved edits', async () => {
  const otherRound = buildFinishedRound();
  const { driver, actions } = await openStore(buildRound(), [otherRound]);
  driver.setReadOnly(true);
  actions.editHole(1, (hole) => setQuickStrokes(hole, 5));

  await expect(actions.openRound(otherRound.id)).rejects.toThrow('has unsaved changes');
});

it('clears the comparison of the open round when that round is deleted', async () => {
  const comparisonRound = buildFinishedRound();
  const { store, actions } = await openStore(buildRound({ compareRoundId: comparisonRound.id }), [
    comparisonRound,
  ]);

  await actions.removeRound(comparisonRound.id);

  expect(store.getState().round?.compareRoundId).toBeNull();
});

describe('a finished round', () => {
  it('keeps its status and dates through an edit', async () => {
    const round = buildFinishedRound();
    const { actions, readStoredRound } = await openStore(round, [buildRound()]);

    actions.editHole(1, (hole) => adjustQuickStrokes(hole, 1));
    await actions.finishRound();
    await actions.pauseRound();

    expect(await readStoredRound()).toMatchObject({
      status: 'finished',
      startedAt: round.startedAt,
      finishedAt: round.finishedAt,
    });
  });

  it('refuses an edit that leaves a hole unscored', async () => {
    const round = buildFinishedRound({ scores: [1] });
    const { store, actions } = await openStore(round);

    expect(actions.editHole(1, (hole) => adjustQuickStrokes(hole, -1))).toBe('scoreRequired');
    expect(store.getState().round).toEqual(round);
  });
});
