import { screen } from '@testing-library/react-native';

import { buildFinishedRound } from '@test/builders';
import { getByRole, pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const round = buildFinishedRound({ startedAt: '2027-06-12T14:00:00.000Z' });

async function openRoundDetail() {
  const app = await renderApp({ rounds: [round] });
  await pressButton(/Finished/);
  return app;
}

async function shareAs(format: string) {
  await pressButton('Share');
  await pressButton(new RegExp(`^${format}`));
}

it.each([
  ['Scorecard picture', { kind: 'image', fileName: 'Heron-Creek-2027-06-12.png' }],
  ['PDF summary', { kind: 'pdf', fileName: 'Heron-Creek-2027-06-12.pdf' }],
  ['Text summary', { kind: 'text', text: expect.stringContaining('Gross 90') }],
])('shares the %s without claiming success', async (format, expected) => {
  const { exportRecords } = await openRoundDetail();

  await shareAs(format);

  expect(exportRecords).toMatchObject([expected]);
  expect(screen.queryByRole('alert')).toBeNull();
});

describe.each([
  ['Sharing', () => shareAs('PDF summary')],
  ['Printing', () => pressButton('Print')],
])('%s', (operation, runExport) => {
  it.each([
    ['isn’t available', async () => 'unavailable' as const],
    ['was cancelled', async () => 'cancelled' as const],
    ['failed', () => Promise.reject(new Error('Native failure'))],
  ])('says that it %s, changes nothing and can be repeated', async (message, implementation) => {
    const { handleExport, exportRecords, rounds } = await openRoundDetail();
    handleExport.mockImplementationOnce(implementation);

    await runExport();
    expect(screen.getByRole('alert')).toHaveTextContent(`${operation} ${message}`, {
      exact: false,
    });
    await runExport();

    expect(exportRecords).toHaveLength(2);
    expect(await rounds.findRound(round.id)).toEqual(round);
  });
});

it('stays usable if the share sheet never reports back', async () => {
  const { handleExport } = await openRoundDetail();
  handleExport.mockReturnValueOnce(new Promise(() => undefined));

  await shareAs('Text summary');

  expect(getByRole('button', 'Share')).toBeEnabled();
});
