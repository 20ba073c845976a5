import { act, fireEvent, screen } from '@testing-library/react-native';

import { DARK_COLORS, LIGHT_COLORS } from '../../src/styles/tokens';
import { createDeviceWithKeyboard } from '../support/keyboardDevice';
import { openTab, renderApp } from '../support/renderApp';

async function openSettings() {
  const { device, keyboard } = createDeviceWithKeyboard();
  await renderApp(device);
  await openTab('Settings');
  return { device, keyboard };
}

function selectTheme(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function expectColors(keyboard, colors) {
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: colors.text,
  });
  expect(screen.getByLabelText('Theme')).toHaveStyle({
    backgroundColor: colors.surfaceMuted,
  });
  expect(keyboard.host.layers.keys.items).toContainEqual(
    expect.objectContaining({ color: colors.functionKey }),
  );
}

it('renders the app and the keyboard dark once dark is set', async () => {
  const { keyboard } = await openSettings();
  selectTheme('Dark');
  keyboard.focusField('text');
  expectColors(keyboard, DARK_COLORS);
});

it('follows the device from dark to light once system is set', async () => {
  const { device, keyboard } = await openSettings();
  selectTheme('Light');
  act(() => device.isDeviceDark.setValue(true));
  selectTheme('System');
  keyboard.focusField('text');
  expectColors(keyboard, DARK_COLORS);

  act(() => device.isDeviceDark.setValue(false));
  expectColors(keyboard, LIGHT_COLORS);
});

it('passes the theme to the system bars', async () => {
  const { device } = await openSettings();
  selectTheme('Dark');
  expect(device.appliedTheme).toBe('dark');
});
