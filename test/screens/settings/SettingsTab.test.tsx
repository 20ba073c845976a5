import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { version } from '../../../package.json';
import { readClearCounter, readSettings } from '../../../src/engine/settings';
import { openTab, pressButton, renderApp } from '../../support/renderApp';

async function openSettings(options?) {
  const device = await renderApp(createFakeDevice(options));
  await openTab('Settings');
  return device;
}

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

function getLetterStyles() {
  return [
    screen.getByText('ᱛ', { includeHiddenElements: true }).props.style,
    screen.getByTestId('key:key:ᱛ').props.style,
  ];
}

it.each([
  [/^Key sound/, { keySound: true }],
  [/^Vibration/, { vibration: false }],
  [/^Word prediction/, { prediction: false }],
  [/^Write in Ol Chiki/, { transliterateVoice: true }],
])('stores the switch %p', async (name, expectedSettings) => {
  const device = await openSettings();
  pressControl('switch', name);
  expect(readSettings(device.stores.settings)).toMatchObject(expectedSettings);
});

describe.each([
  ['radio', 'Like QWERTY', { olChikiArrangement: 'phonetic' }],
  ['radio', 'Tall', { keyboardHeight: 'tall' }],
  ['radio', 'Left', { oneHandedMode: 'left' }],
  ['switch', 'High contrast', { highContrast: true }],
])('the %s %j', (role, name, expectedSettings) => {
  it('is stored', async () => {
    const device = await openSettings();
    await pressButton(/^Layout and size/);
    pressControl(role, name);
    expect(readSettings(device.stores.settings)).toMatchObject(
      expectedSettings,
    );
  });

  it('redraws the preview', async () => {
    await openSettings();
    await pressButton(/^Layout and size/);
    const previousStyles = getLetterStyles();
    pressControl(role, name);
    expect(getLetterStyles()).not.toEqual(previousStyles);
  });
});

it('chooses the default voice language', async () => {
  await openSettings();
  await pressButton('Voice language, Santali');
  pressControl('radio', 'Odia');
  expect(
    screen.getByRole('button', { name: 'Voice language, Odia' }),
  ).toBeOnTheScreen();
});

it('changes the interface language at once', async () => {
  await openSettings();
  pressControl('radio', 'ᱥᱟᱱᱛᱟᱲᱤ');
  expect(screen.getByRole('radio', { name: 'ᱧᱩᱛ' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'English' })).toBeOnTheScreen();
});

it('reports a setting that could not be stored', async () => {
  const device = await openSettings();
  device.stores.settings.isFull = true;
  pressControl('switch', 'Key sound');
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Key sound' })).not.toBeChecked();
});

it('clears nothing if the confirmation is cancelled', async () => {
  const device = await openSettings();
  await pressButton('Clear learned words');
  await pressButton('Cancel');
  expect(readClearCounter(device.stores.settings)).toBe(0);
});

it.each([
  ['ios', 2],
  ['android', 0],
])(
  'on %s marks %i switches as needing Full Access',
  async (platform, switchCount) => {
    await openSettings({ platform });
    expect(
      screen.queryAllByRole('switch', { name: /Needs Full Access/ }),
    ).toHaveLength(switchCount);
  },
);

it('says on iOS that the words are cleared when the keyboard opens', async () => {
  await openSettings({ platform: 'ios' });
  await pressButton('Clear learned words');
  expect(screen.getByText(/next time the keyboard opens/)).toBeOnTheScreen();
});

it('shows the version and the privacy statement', async () => {
  await openSettings();
  await pressButton('About and privacy');
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(
    screen.getByText('What you type stays on this phone'),
  ).toBeOnTheScreen();
});

it('opens the licence of a credit', async () => {
  await openSettings();
  await pressButton('About and privacy');
  await pressButton('Credits and licences');
  await pressButton(/^Noto Sans Ol Chiki/);
  expect(screen.getByText(/^PERMISSION & CONDITIONS/)).toBeOnTheScreen();
});
