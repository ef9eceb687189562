import { ANSTRUTHER } from '@test/courses';

import type { Scenario } from './scenario';

const ANSTRUTHER_AS_PRINTED = {
  ...ANSTRUTHER,
  courseRating: 63.4,
  holes: ANSTRUTHER.holes.map((hole) => ({ ...hole, strokeIndex: hole.strokeIndex * 2 - 1 })),
};

export const SCORING_SCENARIOS: Record<string, Scenario> = {
  'a first course and a 9-hole round': async (app, saveScreenshot) => {
    await app.openApp();
    await saveScreenshot('home-first-launch');
    await app.pressButton('Add your first course');
    await saveScreenshot('editor-empty');
    await app.fillCourse(ANSTRUTHER_AS_PRINTED);
    await saveScreenshot('editor-renumber', app.getByRole('button', 'Renumber 1–9'));
    await app.pressButton('Renumber 1–9');
    await app.fillField('Hole 2 stroke index', '9');
    await saveScreenshot('editor-errors', app.getByRole('textbox', 'Course name'));
    await app.fillField('Hole 2 stroke index', '6');
    await app.pressButton('Close');
    await saveScreenshot('dialog-discard');
    await app.pressButton('Keep editing');
    await app.pressButton('Save course');
    await saveScreenshot('dialog-rating');
    await app.pressButton('Use 31.7');
    await saveScreenshot('home-no-rounds');
    await app.pressButton('Start your first round');
    await saveScreenshot('new-round-first');
    await app.pressButton('Add teammate');
    await app.fillField('Your index', '+2,45');
    await app.page.getByText('one decimal at most').waitFor();
    await saveScreenshot('new-round-errors');
    await app.fillField('Teammate 1 name', 'Jo');
    await app.fillField('Your index', '2,4');
    await app.pressButton('Start round');
    await app.pressButton('Score 4 for You');
    await app.selectTab(/^Hole 9/);
    await saveScreenshot('scoring-last-hole');
    await app.pressButton('Finish');
    await saveScreenshot('dialog-unscored-holes');
    await app.pressButton('Score as picked up');
    await saveScreenshot('dialog-incomplete-card');
    await app.pressButton('Finish anyway');
    await saveScreenshot('summary-9-holes');
  },

  'a round with teammates': async (app, saveScreenshot) => {
    await app.openApp('sample');
    await saveScreenshot('home-paused');
    await app.pressButton('Continue');
    await saveScreenshot('scoring-unscored');
    await app.pressButton('Score 6 for Sam');
    await saveScreenshot('scoring-teammate');
    await app.pressButton('Score 5 for Anna');
    await app.pressButton('Score 6 for Theo');
    await app.pressButton('Add stroke');
    await saveScreenshot('dialog-replace-count');
    await app.pressButton('Log strokes');
    await app.selectOption('Right');
    await saveScreenshot('stroke-new');
    await app.pressButton('Save and next');
    await app.selectOption('Water');
    await app.selectOption('Short');
    await app.pressControl('switch', 'Penalty');
    await app.fillField('Stroke note', 'Caught it heavy');
    await saveScreenshot('stroke-penalty');
    await app.pressButton('Save and next');
    await app.pressButton('Save');
    await saveScreenshot('scoring-strokes');
    await app.pressButton('Leaderboard');
    await saveScreenshot('leaderboard');
    await app.pressButton('Back to hole 7');
    await app.pressButton('One less for Sam');
    await saveScreenshot('scoring-undo');
    await app.setFault('write');
    await app.pressButton('Add putt');
    await saveScreenshot('scoring-failed-save');
  },

  'a new round': async (app, saveScreenshot) => {
    await app.openApp('sample');
    await app.pressButton('New round');
    await saveScreenshot('dialog-active-round');
    await app.pressButton('Abandon and start new');
    await app.pressButton('Add Anna');
    await app.pressButton('Add Theo');
    await saveScreenshot('new-round', app.getByRole('heading', 'Course'));
    await app.pressButton('Add Priya');
    await saveScreenshot('new-round-four-players', app.getByRole('radio', 'Bad'));
    await app.pressButton(/^Change course/);
    await saveScreenshot('sheet-course');
    await app.pressButton('Cancel');
    await app.pressButton(/^Change the round/);
    await saveScreenshot('sheet-comparison');
    await app.pressButton('Cancel');
    await app.pressButton('Start round');
    await app.pressButton('Leaderboard');
    await saveScreenshot('leaderboard-no-scores');
  },

  'the longest names and notes': async (app, saveScreenshot) => {
    await app.openApp('limits');
    for (const tabName of ['Profile', 'Courses', 'History', 'Home']) {
      await app.selectTab(tabName);
      await saveScreenshot(`limits-${tabName.toLowerCase()}`);
    }
    await app.pressButton('Continue');
    await saveScreenshot('limits-scoring-four-players');
    await app.pressButton('Leaderboard');
    await saveScreenshot('limits-leaderboard');
    await app.pressButton('Back');
    await app.pressButton('Pause');
    await app.pressButton(/Finished/);
    await saveScreenshot('limits-detail');
    await app.selectTab('Strokes');
    await saveScreenshot('limits-detail-strokes', app.getByRole('group', /^Stroke 1:/));
    await app.pressButton('Edit');
    await saveScreenshot('limits-scoring-15-strokes');
    await app.pressButton(/^Stroke 1:/);
    await saveScreenshot('limits-stroke-note', app.getByRole('textbox', 'Stroke note'));
    await app.pressButton('Delete');
    await saveScreenshot('dialog-delete-stroke');
    await app.pressButton('Cancel');
    await app.pressButton('Close');
    await app.pressButton('Done');
    await saveScreenshot('limits-summary');
  },
};
