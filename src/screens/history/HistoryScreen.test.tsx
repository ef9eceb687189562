import { fireEvent, screen } from '@testing-library/react-native';

import { createRange } from '@/domain/collections';
import { APPROACH, buildFinishedRound, buildRound, DRIVE, PUTT, repeatValue } from '@test/builders';
import { ANSTRUTHER, HERON_CREEK, WOBURN } from '@test/courses';
import {
  advanceTime,
  getByRole,
  listLabels,
  pressButton,
  selectOption,
  selectTab,
} from '@test/interactions';
import { renderApp } from '@test/renderApp';

describe('Rounds', () => {
  it('filters by an archived course', async () => {
    await renderApp({
      courses: [HERON_CREEK, { ...WOBURN, archived: true }],
      rounds: [buildFinishedRound(), buildFinishedRound({ course: WOBURN })],
    });
    await selectTab('History');

    await selectOption('Woburn Duchess');

    expect(listLabels('button', /Finished/)).toEqual([expect.stringContaining('Woburn Duchess')]);
  });

  it('has one heading for each month', async () => {
    await renderApp({
      rounds: [buildFinishedRound(), buildFinishedRound(), buildRound({ status: 'paused' })],
    });

    await selectTab('History');

    expect(screen.getAllByText(/ 2027$/).map((heading) => heading.props.children)).toEqual([
      'June 2027',
      'May 2027',
    ]);
  });

  it('names the winner of a round', async () => {
    await renderApp({
      rounds: [buildFinishedRound({ teammates: [{ name: 'Anna', scores: repeatValue(3, 18) }] })],
    });

    await selectTab('History');

    expect(getByRole('button', /Won by Anna/)).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await renderApp({ rounds: createRange(0, 12).map(() => buildFinishedRound()) });
    await selectTab('History');
    expect(screen.getByTestId('round-list').props.data).toHaveLength(10);

    fireEvent(screen.getByTestId('round-list'), 'endReached');
    await advanceTime();

    expect(screen.getByTestId('round-list').props.data).toHaveLength(12);
  });
});

describe('Insights', () => {
  it('opens from the averages on Home with the first thing to practise', async () => {
    const scores = [
      [DRIVE, APPROACH, PUTT, PUTT, PUTT],
      ...repeatValue([DRIVE, APPROACH, PUTT, PUTT], 17),
    ];
    await renderApp({ rounds: [buildFinishedRound({ scores })] });

    await pressButton('Open Insights · Avg score 73.0, Avg points 55.0, Avg putts 37.0');

    expect(screen.getByText('Three-putts cost you 1.0 strokes a round')).toBeOnTheScreen();
    expect(screen.getByLabelText('Putts after the second: 1.0')).toBeOnTheScreen();
  });

  it('says what logging would add for a golfer who only uses quick counts', async () => {
    await renderApp({ rounds: [buildFinishedRound()] });

    await pressButton(/^Open Insights/);

    expect(screen.getByText('Log your strokes to see where they go')).toBeOnTheScreen();
    expect(screen.queryByText(/Where strokes go|Your clubs|NaN/)).toBeNull();
  });

  it('has an empty state while the only round is unfinished', async () => {
    await renderApp({ rounds: [buildRound({ status: 'paused', scores: [5] })] });
    await selectTab('History');

    await selectTab('Insights');

    expect(screen.getByText('No finished rounds yet')).toBeOnTheScreen();
  });

  it('opens a round from its bar', async () => {
    await renderApp({
      courses: [ANSTRUTHER],
      rounds: [buildFinishedRound({ course: ANSTRUTHER })],
    });
    await pressButton(/^Open Insights/);

    await pressButton('36 points · 9 holes, doubled · 22 May · Anstruther');

    expect(screen.getByLabelText('Points: 18')).toBeOnTheScreen();
  });

  it('shows each hole once a course is selected', async () => {
    await renderApp({ rounds: [buildFinishedRound({ scores: [8] }), buildFinishedRound()] });
    await pressButton(/^Open Insights/);
    expect(screen.queryByText('Hole by hole')).toBeNull();

    await selectOption('Heron Creek');

    expect(
      screen.getByLabelText('Hole 1, par 4: best 5, average 6.5 · Costliest'),
    ).toBeOnTheScreen();
  });
});
