import { createKeyboardDriver } from '../../../dev/headless/keyboardDriver';
import { PANEL_SETUPS } from '../../support/keyboardFixtures';

function createReaderDriver(settings = {}) {
  const driver = createKeyboardDriver({
    settings,
    environment: { isScreenReaderEnabled: true },
  });
  const activateNode = (nodeId: string, isLongPress = false) =>
    driver.host.sendEvent({ type: 'activate', nodeId, isLongPress });
  return { driver, activateNode };
}

describe.each(Object.entries(PANEL_SETUPS))(
  'each node of %s',
  (_name, setUpPanel) => {
    function listNodes() {
      const { driver } = createReaderDriver();
      setUpPanel(driver);
      return Object.values(driver.host.layers).flatMap(layer => layer.nodes);
    }

    test('has a name', () => {
      expect(listNodes().filter(({ label }) => label.trim() === '')).toEqual(
        [],
      );
    });

    test('has a unique id', () => {
      const nodes = listNodes();
      expect(new Set(nodes.map(({ id }) => id)).size).toBe(nodes.length);
    });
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
  const { driver, activateNode } = createReaderDriver();
  driver.touch('down', 'key:ᱚ');
  activateNode('key:ᱚ');
  driver.touch('up', 'key:ᱚ');
  expect(driver.getText()).toBe('ᱚ');
});

test('an activated backspace does not repeat', () => {
  const { driver, activateNode } = createReaderDriver();
  driver.setText('abc');
  activateNode('backspace');
  driver.host.clock.advance(2000);
  expect(driver.getText()).toBe('ab');
});

test('a long-press action lists named variants', () => {
  const { driver, activateNode } = createReaderDriver();
  activateNode('key:ᱜ', true);
  expect(driver.getNode('popup:ᱜᱼ').label).toBe('Ag, Phaarkaa');
});

test('an activated variant is typed and closes its popup', () => {
  const { driver, activateNode } = createReaderDriver();
  activateNode('key:ᱜ', true);
  activateNode('popup:ᱜᱼ');
  expect([driver.getText(), driver.hasNode('key:ᱜ')]).toEqual(['ᱜᱼ', true]);
});

test('the close node leaves a popup', () => {
  const { driver, activateNode } = createReaderDriver();
  activateNode('key:ᱜ', true);
  activateNode('popup:close');
  expect([driver.getText(), driver.hasNode('key:ᱜ')]).toEqual(['', true]);
});

test('a language change is announced', () => {
  const { driver, activateNode } = createReaderDriver();
  expect(driver.recordCommands(() => activateNode('globe'))).toContainEqual({
    type: 'announce',
    text: 'English',
  });
});

test('punctuation is named in the interface language', () => {
  const driver = createKeyboardDriver({ settings: { uiLanguage: 'sat' } });
  expect(driver.getNode('key:?').label).toBe('ᱠᱩᱠᱞᱤ ᱪᱤᱱᱦᱟᱹ');
});
