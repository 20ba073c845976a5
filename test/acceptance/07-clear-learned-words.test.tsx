import { createKeyboardDriver } from '../../dev/headless/keyboardDriver';
import { createDeviceWithKeyboard } from '../support/keyboardDevice';
import { getSuggestionsFor, NEW_WORD } from '../support/keyboardFixtures';
import { openTab, pressButton, renderApp } from '../support/renderApp';

async function learnAndClear(platform) {
  const { device, keyboard } = createDeviceWithKeyboard(platform);
  keyboard.typeText(`${NEW_WORD} `.repeat(3));
  expect(getSuggestionsFor(keyboard, NEW_WORD[0])).toContain(NEW_WORD);
  keyboard.hideKeyboard();
  expect(device.stores.learning.values.size).toBeGreaterThan(0);

  await renderApp(device);
  await openTab('Settings');
  await pressButton('Clear learned words');
  await pressButton('Clear');
  return { device, keyboard };
}

it.each(['android', 'ios'])(
  'on %s leaves only the suggestions of the base lexicon',
  async platform => {
    const { keyboard } = await learnAndClear(platform);
    expect(getSuggestionsFor(keyboard, NEW_WORD[0])).toEqual(
      getSuggestionsFor(createKeyboardDriver(), NEW_WORD[0]),
    );
  },
);

it('on Android empties the table at once', async () => {
  const { device } = await learnAndClear('android');
  expect(device.stores.learning.values.size).toBe(0);
});

it('on iOS empties the table when the keyboard next appears', async () => {
  const { device, keyboard } = await learnAndClear('ios');
  keyboard.focusField('text');
  expect(device.stores.learning.values.size).toBe(0);
});
