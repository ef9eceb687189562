import { screen } from '@testing-library/react-native';

import { APPROACH, buildFinishedRound, buildRound, DRIVE, PUTT, repeatValue } from '@test/builders';
import { getByRole, listLabels, pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

it('stores 10 after ten fast taps on "+"', async () => {
  const { rounds } = await renderApp({ rounds: [buildRound()] });

  await pressButton('One more for Sam', 10);

  expect((await rounds.findActiveRound())?.holes[0]?.quickStrokes).toBe(10);
});

it('scores a hole with one tap per player plus Next', async () => {
  const teammates = [{ name: 'Anna', handicapIndex: 12.4 }, { name: 'Theo' }, { name: 'Priya' }];
  await renderApp({ rounds: [buildRound({ teammates })] });

  await pressButton('Score 5 for Sam');
  await pressButton('Score 5 for Anna');
  await pressButton('Score 7 for Theo');
  await pressButton('Score 6 for Priya');
  await pressButton('Next hole');

  await pressButton('Leaderboard');
  expect(listLabels('group', /^Rank/)).toEqual([
    'Rank T1 · Sam · Plays off 20 · Gross 5 · Net 4 · To par E',
    'Rank T1 · Anna · Plays off 13 · Gross 5 · Net 4 · To par E',
    'Rank 3 · Priya · No handicap · Gross 6 · Net 6 · To par +2',
    'Rank 4 · Theo · No handicap · Gross 7 · Net 7 · To par +3',
  ]);
});

it('logs a putt in one tap', async () => {
  await renderApp({ rounds: [buildRound({ scores: [[DRIVE, APPROACH]] })] });

  await pressButton('Add putt');

  expect(getByRole('button', 'Stroke 3: Putter · Green · Putt · Straight')).toBeOnTheScreen();
});

it('shows provisional points until the last stroke is a putt', async () => {
  await renderApp({ rounds: [buildRound({ scores: [[DRIVE, APPROACH]] })] });

  expect(screen.getByText('5 points if holed')).toBeOnTheScreen();
});

it('restores a removed stroke with Undo', async () => {
  const round = buildRound({ scores: [[DRIVE, { ...APPROACH, note: 'Thin' }]] });
  const { rounds } = await renderApp({ rounds: [round] });
  await pressButton('One less for Sam');
  expect(screen.getByLabelText('Sam: 1 stroke')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await rounds.findActiveRound()).toEqual(round);
});

it('refuses a sixteenth stroke with a message', async () => {
  await renderApp({ rounds: [buildRound({ scores: [repeatValue(PUTT, 15)] })] });

  await pressButton('Add putt');

  expect(
    screen.getByText('A hole can have at most 15 strokes, penalties included.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Sam: 15 strokes')).toBeOnTheScreen();
});

it('goes from hole 18 to hole 1 for a group that started on 10', async () => {
  await renderApp({
    rounds: [
      buildRound({ currentHole: 18, scores: [...repeatValue(null, 9), ...repeatValue(5, 9)] }),
    ],
  });

  await pressButton('Next hole');

  expect(getByRole('heading', 'Hole 1')).toBeOnTheScreen();
});

describe('comparison', () => {
  const comparisonRound = buildFinishedRound({ scores: [7] });
  const rounds = [
    comparisonRound,
    buildFinishedRound({ scores: [4] }),
    buildRound({ compareRoundId: comparisonRound.id, scores: [4] }),
  ];

  it('shows the hole in the earlier round, with its best and average', async () => {
    await renderApp({ rounds });

    expect(screen.getByText('On 22 May you took 7')).toBeOnTheScreen();
    expect(screen.getByText('Best 4 · Avg 5.5')).toBeOnTheScreen();
  });

  it('shows the difference in the footer', async () => {
    await renderApp({ rounds });

    expect(screen.getByText('3 ahead')).toBeOnTheScreen();
  });

  it('is hidden without an earlier round', async () => {
    await renderApp({ rounds: [buildRound({ scores: [4] })] });

    expect(screen.queryByText(/Best|ahead|behind|Level/)).toBeNull();
  });
});
