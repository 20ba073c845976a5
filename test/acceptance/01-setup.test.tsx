import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';

test('a fresh install offers to enable the keyboard', async () => {
  await renderApp();

  expect(
    screen.getByRole('button', { name: 'Enable in system settings' }),
  ).toBeEnabled();
});

test('both steps are ticked after the keyboard is enabled and selected', async () => {
  await renderApp();

  await pressButton('Enable in system settings');
  await pressButton('Choose input method');

  expect(screen.getByLabelText('Turn it on: Done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Switch to it: Done')).toBeOnTheScreen();
});
