import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { pressButton, renderApp } from '../../support/renderApp';

const ENABLED = { isEnabled: true, isSelected: false };
const SELECTED = { isEnabled: true, isSelected: true };

test('the picker button is disabled until the keyboard is enabled', async () => {
  await renderApp();

  expect(
    screen.getByRole('button', { name: 'Choose input method' }),
  ).toBeDisabled();
});

test('the status is re-read when the app returns to the foreground', async () => {
  const device = await renderApp();
  device.services.inputMethod.getStatus = async () => ENABLED;

  await act(async () => device.isForeground.setValue(true));

  expect(screen.getByLabelText('Turn it on: Done')).toBeOnTheScreen();
});

test('a finished setup links to the Learn tab', async () => {
  await renderApp(createFakeDevice({ inputMethodStatus: SELECTED }));

  await pressButton('Learn the alphabet');

  expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
});

test('iOS explains the globe key in place of the picker', async () => {
  await renderApp(
    createFakeDevice({ platform: 'ios', inputMethodStatus: ENABLED }),
  );

  expect(screen.getByText(/Hold the globe key/)).toBeOnTheScreen();
  expect(screen.queryByText('Choose input method')).toBeNull();
});

test('a failing status call leaves the setup steps usable', async () => {
  const device = createFakeDevice();
  device.services.inputMethod.getStatus = () =>
    Promise.reject(new Error('unavailable'));

  await renderApp(device);

  expect(
    screen.getByRole('button', { name: 'Enable in system settings' }),
  ).toBeEnabled();
});

test('a system screen that cannot open shows where to find it', async () => {
  const device = createFakeDevice();
  device.services.inputMethod.openSystemSettings = () =>
    Promise.reject(new Error('no activity'));
  await renderApp(device);

  await pressButton('Enable in system settings');

  expect(screen.getByText(/Look for Keyboard/)).toBeOnTheScreen();
});

test('the language switch changes the interface and keeps both names', async () => {
  await renderApp();

  await act(async () =>
    fireEvent.press(screen.getByRole('radio', { name: 'ᱥᱟᱱᱛᱟᱲᱤ' })),
  );

  expect(screen.getByRole('tab', { name: 'ᱚᱲᱟᱜ' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'English' })).toBeOnTheScreen();
});

test('the tab bar hides behind the system keyboard', async () => {
  const device = await renderApp();

  act(() => device.isSystemKeyboardVisible.setValue(true));

  expect(screen.queryByRole('tab')).toBeNull();
});
