import { createKeyboardDriver } from '../../../dev/headless/keyboardDriver';
import { PANEL_SETUPS } from '../../support/keyboardFixtures';

function createReaderDriver(settings = {}) {
  const driver = createKeyboardDriver({
    settings,
    environment: { isScreenReaderEnabled: true },
  });
  const activate = (nodeId: string, isLongPress = false) =>
    driver.host.sendEvent({ type: 'activate', nodeId, isLongPress });
  return { driver, activate };
}

test.each(Object.entries(PANEL_SETUPS))(
  'each node of %s has a name and a unique id',
  (_name, setUp) => {
    const { driver } = createReaderDriver();
    setUp(driver);
    const nodes = Object.values(driver.host.layers).flatMap(
      layer => layer.nodes,
    );
    expect(nodes.filter(({ label }) => label.trim() === '')).toEqual([]);
    expect(new Set(nodes.map(({ id }) => id)).size).toBe(nodes.length);
  },
);

test.each([
  ['en', 'key:ᱛ', 'At'],
  ['en', 'key:ᱹ', 'Gaahlaa ttuddaag'],
  ['en', 'key:?', 'Question mark'],
  ['sat', 'key:ᱛ', 'ᱚᱛ'],
])('in %s, %s is named %s', (uiLanguage, nodeId, expected) => {
  expect(createReaderDriver({ uiLanguage }).driver.getNode(nodeId).label).toBe(
    expected,
  );
});

test('an activated key is typed once, even if its touch passes through', () => {
  const { driver, activate } = createReaderDriver();
  driver.touch('down', 'key:ᱚ');
  activate('key:ᱚ');
  driver.touch('up', 'key:ᱚ');
  expect(driver.getText()).toBe('ᱚ');
});

test('an activated backspace does not repeat', () => {
  const { driver, activate } = createReaderDriver();
  driver.setText('abc');
  activate('backspace');
  driver.host.clock.advance(2000);
  expect(driver.getText()).toBe('ab');
});

test('a long-press action lists named variants, which can be activated', () => {
  const { driver, activate } = createReaderDriver();
  activate('key:ᱜ', true);
  expect(driver.getNode('popup:ᱜᱼ').label).toBe('Ag, Phaarkaa');
  activate('popup:ᱜᱼ');
  expect([driver.getText(), driver.hasNode('key:ᱜ')]).toEqual(['ᱜᱼ', true]);
});

test('the close node leaves a popup', () => {
  const { driver, activate } = createReaderDriver();
  activate('key:ᱜ', true);
  activate('popup:close');
  expect([driver.getText(), driver.hasNode('key:ᱜ')]).toEqual(['', true]);
});

test('a language change is announced', () => {
  const { driver, activate } = createReaderDriver();
  expect(driver.recordCommands(() => activate('globe'))).toContainEqual({
    type: 'announce',
    text: 'English',
  });
});

test('punctuation is named in the interface language', () => {
  const driver = createKeyboardDriver({ settings: { uiLanguage: 'sat' } });
  expect(driver.getNode('key:?').label).toBe('ᱠᱩᱠᱞᱤ ᱪᱤᱱᱦᱟᱹ');
});
