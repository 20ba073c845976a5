import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { pressButton, renderApp } from '../support/renderApp';

/** Home subscribes to the input method while it renders. */
async function renderAppWithFailure() {
  const device = createFakeDevice();
  const subscribe = jest
    .spyOn(device.services.inputMethod, 'subscribe')
    .mockImplementation(() => {
      throw new Error('native module missing');
    });
  await renderApp(device);
  return subscribe;
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a rendering failure shows the error screen', async () => {
  await renderAppWithFailure();

  expect(
    screen.getByRole('heading', { name: 'Something went wrong' }),
  ).toBeOnTheScreen();
});

test('Try again renders the app once the cause is gone', async () => {
  const subscribe = await renderAppWithFailure();
  subscribe.mockRestore();

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
