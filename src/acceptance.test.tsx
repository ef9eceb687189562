import { screen } from '@testing-library/react-native';

import { createRange } from '@/domain/collections';
import { buildFinishedRound, buildRound, DRIVE, PUTT } from '@test/builders';
import { HERON_CREEK, WOBURN } from '@test/courses';
import {
  fillField,
  getByRole,
  listLabels,
  pressButton,
  pressControl,
  selectOption,
  selectTab,
} from '@test/interactions';
import { relaunchApp, renderApp } from '@test/renderApp';

describe('1. empty start', () => {
  it('invites the first course on Home', async () => {
    await renderApp({ player: null, courses: [] });

    expect(getByRole('button', 'Add your first course')).toBeEnabled();
  });

  it('shows "No rounds yet" in History', async () => {
    await renderApp({ player: null, courses: [] });

    await selectTab('History');

    expect(screen.getByText('No rounds yet')).toBeOnTheScreen();
  });
});

it('2. shows an inline error and disables Save for a repeated stroke index', async () => {
  await renderApp();
  await selectTab('Courses');
  await pressButton(/^Heron Creek/);

  await fillField('Hole 5 stroke index', '5');

  expect(screen.getByText('Stroke index 5 is also on hole 4')).toBeOnTheScreen();
  expect(screen.getByText('Fix holes 4 and 5')).toBeOnTheScreen();
  expect(getByRole('button', 'Save course')).toBeDisabled();
});

it('3. starts index 18.0 off 20, with 1 or 2 strokes on each hole', async () => {
  const { rounds } = await renderApp();

  await pressButton('New round');
  expect(screen.getByLabelText('Playing handicap: 20')).toBeOnTheScreen();
  await pressButton('Start round');

  const round = await rounds.findActiveRound();
  expect(round?.holes.map((hole) => hole.strokesReceived).join(' ')).toBe(
    '1 1 1 1 1 1 2 1 1 1 1 1 2 1 1 1 1 1',
  );
});

it('4. shows 2 points for a 5 on a par 4 that receives 1', async () => {
  await renderApp({ rounds: [buildRound()] });

  await pressButton('Score 5 for Sam');

  expect(screen.getByText('2 points')).toBeOnTheScreen();
});

it('5. totals 4 for three strokes, one with a penalty', async () => {
  await renderApp({ rounds: [buildRound()] });

  await pressButton('Add stroke');
  await pressControl('switch', 'Penalty');
  await pressButton('Save and next');
  await pressButton('Save and next');
  await pressButton('Save');

  expect(screen.getByLabelText('Sam: 4 strokes')).toBeOnTheScreen();
});

it('6. disables Add teammate after the third', async () => {
  await renderApp();
  await pressButton('New round');

  for (const [index, name] of ['Anna', 'Theo', 'Priya'].entries()) {
    await pressButton('Add teammate');
    await fillField(`Teammate ${index + 1} name`, name);
  }

  expect(getByRole('button', 'Add teammate')).toBeDisabled();
});

it('7. continues a round paused on hole 7 after a relaunch', async () => {
  const { driver } = await renderApp({ rounds: [buildRound({ scores: [5, 6, 3, 6, 4, 2] })] });
  await selectTab(/^Hole 7,/);
  await pressButton('Score 6 for Sam');
  await pressButton('Pause');

  await relaunchApp(driver);
  await pressButton('Continue');

  expect(getByRole('heading', 'Hole 7')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sam: 6 strokes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gross: 32')).toBeOnTheScreen();
});

it('8. preselects the earlier round and shows it through the same hole', async () => {
  await renderApp({ rounds: [buildFinishedRound({ scores: [7] })] });

  await pressButton('New round');
  expect(screen.getByText('22 May · 92 gross · 36 points')).toBeOnTheScreen();
  await pressButton('Start round');
  await pressButton('Score 5 for Sam');
  await pressButton('Leaderboard');

  expect(
    screen.getByLabelText('You, 22 May · Played off 20 · Gross 7 · Net 6 · To par +2'),
  ).toBeOnTheScreen();
});

describe('9. history', () => {
  const data = {
    courses: [HERON_CREEK, WOBURN],
    rounds: [
      buildFinishedRound({ course: WOBURN, startedAt: '2027-06-05T14:00:00.000Z' }),
      buildFinishedRound(),
    ],
  };

  it('lists rounds newest first', async () => {
    await renderApp(data);

    await selectTab('History');

    expect(listLabels('button', /Finished/)).toEqual([
      'Woburn Duchess · Sat 5 Jun · 18 holes · Gross 90, Net 67, Points 41 · Finished',
      'Heron Creek · Sat 22 May · 18 holes · Gross 90, Net 70, Points 38 · Finished',
    ]);
  });

  it('keeps one round after the other is deleted', async () => {
    await renderApp(data);
    await selectTab('History');
    await pressButton(/^Woburn Duchess/);

    await pressButton('Delete');
    await pressButton('Delete round');

    expect(listLabels('button', /Finished/)).toEqual([expect.stringContaining('Heron Creek')]);
  });
});

it('10. prints a document with the strokes, notes and weather', async () => {
  const round = buildFinishedRound({
    weather: 'windy',
    note: 'Slow takeaway',
    scores: [[{ ...DRIVE, note: 'Caught it heavy' }, PUTT]],
  });
  const { exportRecords } = await renderApp({ rounds: [round] });
  await pressButton(/Finished/);

  await pressButton('Print');

  expect(exportRecords).toEqual([
    {
      kind: 'print',
      html: expect.stringMatching(
        /Windy.*Slow takeaway.*Driver.*Tee · Full · Straight.*Caught it heavy/s,
      ),
    },
  ]);
});

it('11. creates a course and scores a full round without a network', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Network request failed'));
  await renderApp({ courses: [] });

  await pressButton('New round');
  await selectOption('Course length 9 holes');
  await fillField('Course name', 'Mill Lane');
  await fillField('Course rating', '36');
  await fillField('Slope rating', '113');
  await pressButton('Number in order');
  await pressButton('Save course');
  await pressButton('Start round');
  for (const holeNumber of createRange(1, 9)) {
    await pressButton('Score 5 for Sam');
    await pressButton(holeNumber < 9 ? 'Next hole' : 'Finish');
  }

  expect(listLabels('group', /^(Gross.*|Net|Points):/)).toEqual([
    'Gross (+9): 45',
    'Net: 36',
    'Points: 18',
  ]);
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('12. refuses to delete a course with rounds and offers to archive it', async () => {
  await renderApp({ rounds: [buildFinishedRound()] });
  await selectTab('Courses');
  await pressButton(/^Heron Creek/);

  await pressButton('Delete');

  expect(screen.getByText('Heron Creek can’t be deleted')).toBeOnTheScreen();
  expect(listLabels('button', /course$/)).toEqual(['Archive course']);
});
