import { screen } from '@testing-library/react-native';

import { fillField, getByRole, pressButton, selectTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openProfile() {
  const app = await renderApp({ player: null });
  await selectTab('Profile');
  return app;
}

it('saves the name and index and returns to Home', async () => {
  await openProfile();
  await fillField('Name', ' Zoë ');
  await fillField('Handicap index', '18,4');

  await pressButton('Save');

  expect(screen.getByText('Morning, Zoë')).toBeOnTheScreen();
  expect(screen.getByText('Handicap index 18.4')).toBeOnTheScreen();
});

it('stores a typed "+2.4" as a plus handicap', async () => {
  const { player } = await openProfile();

  await fillField('Handicap index', '+2.4');
  expect(getByRole('switch', 'Plus handicap')).toBeChecked();
  await pressButton('Save');

  expect((await player.getPlayer()).handicapIndex).toBe(-2.4);
});

it('names the cause of a bad index and keeps the text', async () => {
  await openProfile();

  await fillField('Handicap index', '18.45');

  expect(screen.getByText('Handicap index takes one decimal at most')).toBeOnTheScreen();
  expect(screen.getByLabelText('Handicap index')).toHaveDisplayValue('18.45');
  expect(getByRole('button', 'Save')).toBeDisabled();
});
