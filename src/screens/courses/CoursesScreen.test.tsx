import { fireEvent, screen } from '@testing-library/react-native';

import { buildFinishedRound } from '@test/builders';
import { HERON_CREEK } from '@test/courses';
import { advanceTime, getByRole, listLabels, pressButton, selectTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import type { StoredData } from '@test/testDatabase';

async function openCourses(data?: StoredData) {
  await renderApp(data);
  await selectTab('Courses');
}

async function invokeDeleteAction() {
  fireEvent(getByRole('button', /^Heron Creek/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();
}

it('lists name, tee, par, rating, slope and best score', async () => {
  await openCourses({ rounds: [buildFinishedRound()] });

  expect(listLabels('button', /^Heron Creek/)).toEqual([
    'Heron Creek · Yellow tees · 18 holes · 1 round · Par 72, Rating 71.0, Slope 130 · Best 90',
  ]);
});

it('deletes an unplayed course after a confirmation', async () => {
  await openCourses();

  await invokeDeleteAction();
  await pressButton('Delete course');

  expect(screen.getByText('No courses yet')).toBeOnTheScreen();
});

it('archives a played course', async () => {
  await openCourses({ rounds: [buildFinishedRound()] });

  await invokeDeleteAction();
  await pressButton('Archive course');

  expect(listLabels('button', /^(Heron Creek|Archived)/)).toEqual(['Archived (1)']);
});

it('restores an archived course', async () => {
  await openCourses({ courses: [{ ...HERON_CREEK, archived: true }] });

  await pressButton('Archived (1)');
  await pressButton('Restore Heron Creek');

  expect(listLabels('button', /^(Heron Creek|Archived)/)).toEqual([
    expect.stringContaining('Heron Creek'),
  ]);
});
