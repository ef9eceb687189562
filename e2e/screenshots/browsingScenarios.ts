import type { Scenario } from './scenario';

export const BROWSING_SCENARIOS: Record<string, Scenario> = {
  'empty, loading and error states': async (app, saveScreenshot) => {
    await app.openApp();
    for (const tabName of ['Courses', 'History', 'Profile']) {
      await app.selectTab(tabName);
      await saveScreenshot(`${tabName.toLowerCase()}-empty`);
    }
    await app.openApp('single');
    await app.selectTab('History');
    await app.expectVisible('button', /Finished/);
    await app.setFault('read');
    await app.selectTab('Insights');
    await saveScreenshot('state-read-error');
    await app.setFault('stall');
    await app.selectOption('Heron Creek');
    await saveScreenshot('state-loading');
    await app.page.addInitScript(() => (window.niblickFault = 'open'));
    await app.openApp();
    await saveScreenshot('state-recovery');
  },

  'courses and profile': async (app, saveScreenshot) => {
    await app.openApp('sample');
    await app.selectTab('Profile');
    await saveScreenshot('profile');
    await app.selectTab('Courses');
    await app.swipeLeft(/^Larch Hill/);
    await saveScreenshot('courses-swiped');
    await app.pressButton('Delete Larch Hill');
    await saveScreenshot('dialog-archive-course');
    await app.pressButton('Cancel');
    await app.pressButton('Archived (1)');
    await saveScreenshot('courses-archived', app.getByRole('button', 'Restore Old Quarry'));
    await app.openApp('unplayed');
    await app.selectTab('Courses');
    await app.pressButton(/^Heron Creek/);
    await saveScreenshot('editor');
    await saveScreenshot('editor-end', app.getByRole('button', 'Delete'));
    await app.pressButton('Delete');
    await saveScreenshot('dialog-delete-course');
  },

  'history and a finished round': async (app, saveScreenshot) => {
    await app.openApp('sample');
    await app.selectTab('History');
    await saveScreenshot('history');
    await app.pressButton(/Paused/);
    await saveScreenshot('detail-unfinished');
    await app.pressButton('Back');
    await app.pressButton(/Won by/);
    await saveScreenshot('detail-scorecard');
    await app.selectTab('Strokes');
    await saveScreenshot('detail-strokes');
    await app.selectTab('Players');
    await saveScreenshot('detail-players');
    await app.pressButton('Delete');
    await saveScreenshot('dialog-delete-round');
    await app.pressButton('Cancel');
    await app.pressButton('Edit');
    await app.pressButton('Done');
    await saveScreenshot('summary');
    await app.pressButton('Share');
    await saveScreenshot('sheet-share');
    await app.pressButton(/^Scorecard picture/);
    await app.expectVisible('img', 'Scorecard picture');
    await saveScreenshot('summary-shared-picture');
    await app.pressButton('Close preview');
    await saveScreenshot('summary-end', app.getByRole('radio', 'Bad'));
  },

  insights: async (app, saveScreenshot) => {
    await app.openApp('sample');
    await app.pressButton(/^Open Insights/);
    await saveScreenshot('insights');
    await saveScreenshot('insights-scoring', app.getByRole('heading', 'Average score'));
    await saveScreenshot('insights-clubs', app.getByRole('heading', 'Weather and mood'));
    await app.selectOption('Heron Creek');
    await saveScreenshot('insights-holes', app.getByRole('group', /^Hole 7, par/));
    await app.openApp('single');
    await saveScreenshot('home-next-round');
    await app.pressButton(/^Open Insights/);
    await saveScreenshot('insights-one-round', app.getByRole('heading', 'Points per round'));
  },

  'insights with little data': async (app, saveScreenshot) => {
    await app.openApp('quick');
    await app.pressButton(/^Open Insights/);
    await saveScreenshot('insights-quick-counts');
    await app.pressButton(/9 holes, doubled/);
    await app.selectTab('Strokes');
    await saveScreenshot('detail-quick-counts');
    await app.openApp('unplayed');
    await app.pressButton('New round');
    await app.pressButton('Start round');
    await app.pressButton('Pause');
    await app.selectTab('History');
    await app.selectTab('Insights');
    await saveScreenshot('insights-no-rounds');
  },
};
