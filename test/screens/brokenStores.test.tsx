import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { openTab, pressButton, renderApp } from '../support/renderApp';

function throwStoreError() {
  throw new Error('Cannot open the store');
}

describe.each([
  ['throws', throwStoreError],
  [
    'returns damaged text',
    key => (key.startsWith('damagedNotes') ? null : '{"\u0000'),
  ],
])('if every read %s and the disk is full', (_, getString) => {
  async function renderBrokenApp() {
    const device = createFakeDevice({ platform: 'ios' });
    for (const store of Object.values(device.stores)) {
      Object.assign(store, { getString, isFull: true });
    }
    await renderApp(device);
  }

  it.each([
    ['Home', 'Voice typing', 'Continue'],
    ['Dictionary', 'water', /^ᱫᱟᱜ,/],
    ['Notepad', 'New note', 'Share'],
    ['Learn', /^Lesson 1,/, 'Continue'],
    ['Settings', /^Layout and size/, 'Space'],
  ])(
    '%s still responds to the button %s',
    async (tabName, buttonName, expectedName) => {
      await renderBrokenApp();
      await openTab(tabName);
      await pressButton(buttonName);
      expect(
        screen.getByRole('button', { name: expectedName }),
      ).toBeOnTheScreen();
    },
  );
});
