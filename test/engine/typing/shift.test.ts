import { createKeyboardDriver } from '../../../dev/headless/keyboardDriver';
import { INPUT_TYPE } from '../../../src/engine/fields/androidFlags';
import { createAndroidField } from '../../../src/engine/host/appFields';

function createEnglishDriver(capitalizationFlag = 0) {
  const fieldKind = createAndroidField(
    INPUT_TYPE.classText | capitalizationFlag,
  );
  return createKeyboardDriver({ layout: 'english', fieldKind });
}

function tapKeys(driver, letters: string) {
  for (const letter of letters) {
    driver.tap(letter === ' ' ? 'space' : `key:${letter}`);
  }
  return driver.getText();
}

test.each([
  ['no', 0, 'ab cd. ef'],
  ['sentence', INPUT_TYPE.flagCapSentences, 'Ab cd. Ef'],
  ['word', INPUT_TYPE.flagCapWords, 'Ab Cd. Ef'],
  ['character', INPUT_TYPE.flagCapCharacters, 'AB CD. EF'],
])('a field that asks for %s capitals gets them', (_name, flag, expected) => {
  expect(tapKeys(createEnglishDriver(flag), 'ab cd. ef')).toBe(expected);
});

test.each([
  ['Done.\n', true],
  ['Why? "', true],
  ['He said "go." ', true],
  ['ᱡᱚᱦᱟᱨ ᱾ ', true],
  ['See example.', false],
  ['Fruit, e.g. ', false],
  ['Well, ', false],
])('after %j, shift is on: %s', (text, isShifted) => {
  const driver = createEnglishDriver(INPUT_TYPE.flagCapSentences);
  driver.setText(text);
  expect(driver.getNode('shift').isSelected).toBe(isShifted);
});

test('unreadable text is not taken for the start of a sentence', () => {
  const driver = createKeyboardDriver({
    layout: 'english',
    behaviour: { isTextUnreadable: true },
  });
  driver.setText('some text ');
  expect(driver.getNode('shift').isSelected).toBe(false);
});

test('shift capitalizes one letter', () => {
  const driver = createEnglishDriver();
  driver.tap('shift');
  expect(tapKeys(driver, 'ab')).toBe('Ab');
});

test('a tap on shift declines an automatic capital, even after a pause', () => {
  const driver = createEnglishDriver(INPUT_TYPE.flagCapSentences);
  tapKeys(driver, 'a. ');
  driver.tap('shift');
  driver.host.clock.advance(3000);
  expect(tapKeys(driver, 'b')).toBe('A. b');
});

test('a double tap locks capitals until the next tap', () => {
  const driver = createEnglishDriver();
  driver.tap('shift');
  driver.tap('shift');
  tapKeys(driver, 'a b');
  driver.tap('shift');
  expect(tapKeys(driver, 'c')).toBe('A Bc');
});

test('a long press locks capitals', () => {
  const driver = createEnglishDriver();
  driver.longPress('shift');
  expect(tapKeys(driver, 'ab')).toBe('AB');
});

test.each([0, 600])(
  'shift held for %d ms capitalizes until it is released',
  holdDurationMs => {
    const driver = createEnglishDriver();
    driver.touch('down', 'shift', 1);
    driver.host.clock.advance(holdDurationMs);
    tapKeys(driver, 'ab');
    driver.touch('up', 'shift', 1);
    expect(tapKeys(driver, 'c')).toBe('ABc');
  },
);

test('shift applies to accents', () => {
  const driver = createEnglishDriver();
  driver.tap('shift');
  driver.longPress('key:e', 'popup:É');
  expect(driver.getText()).toBe('É');
});
