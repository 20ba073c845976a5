import { createKeyboardDriver } from '../../../dev/headless/keyboardDriver';
import { getTextItems } from '../../support/keyboardFixtures';

function createGuidedDriver(
  enabledCharacters: string[],
  highlightedCharacter = null,
) {
  const driver = createKeyboardDriver({ environment: { platform: 'app' } });
  driver.host.sendEvent({
    type: 'keyGuide',
    enabledCharacters,
    highlightedCharacter,
  });
  return driver;
}

test('only the enabled characters type', () => {
  const driver = createGuidedDriver(['ᱚ', 'ᱞ']);
  ['key:ᱚ', 'key:ᱛ', 'globe', 'page:numerals', 'key:ᱞ'].forEach(driver.tap);
  expect(driver.getText()).toBe('ᱚᱞ');
});

test('a slow press types the letter, not a variant', () => {
  const driver = createGuidedDriver(['ᱚ']);
  driver.longPress('key:ᱚ');
  expect(driver.getText()).toBe('ᱚ');
});

test('one key is highlighted', () => {
  const driver = createGuidedDriver(['ᱚ', 'ᱞ'], 'ᱞ');
  expect(
    driver
      .getNodes()
      .filter(node => node.isSelected)
      .map(({ id }) => id),
  ).toEqual(['key:ᱞ']);
});

test('digits show the numeral layout', () => {
  expect(createGuidedDriver(['᱑', '᱒']).hasNode('key:᱑')).toBe(true);
});

test('digits show no ASCII hints', () => {
  const texts = getTextItems(createGuidedDriver(['᱑']), 'keys').map(
    ({ text }) => text,
  );
  expect(texts).not.toContain('1');
});

test('an empty guide enables every key again', () => {
  const driver = createGuidedDriver(['ᱚ']);
  driver.host.sendEvent({
    type: 'keyGuide',
    enabledCharacters: null,
    highlightedCharacter: null,
  });
  driver.tap('key:ᱛ');
  expect(driver.getText()).toBe('ᱛ');
});
