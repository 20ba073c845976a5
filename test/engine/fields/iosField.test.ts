import {
  createIosDriver,
  createIosField,
} from '../../support/keyboardFixtures';

test.each([
  { keyboardType: 4 },
  { keyboardType: 8 },
  { keyboardType: 11 },
  { textContentType: 'one-time-code' },
])('a field with %j gets ASCII digits', traits => {
  const driver = createIosDriver({ fieldKind: createIosField(traits) });
  ['key:1', 'key:2', 'key:3'].forEach(driver.tap);
  expect(driver.getText()).toBe('123');
});

describe('enter in a Send field', () => {
  const fieldKind = createIosField({ returnKeyType: 7 });

  test('shows the action', () => {
    expect(createIosDriver({ fieldKind }).getNode('enter').label).toBe('Send');
  });

  test('inserts a newline', () => {
    const driver = createIosDriver({ fieldKind });
    expect(driver.recordCommands(() => driver.tap('enter'))).toContainEqual({
      type: 'insertText',
      text: '\n',
    });
  });
});

test('a deletion counts whole characters', () => {
  const driver = createIosDriver();
  driver.setText('👨‍👩‍👧');
  expect(driver.recordCommands(() => driver.tap('backspace'))).toContainEqual({
    type: 'deleteText',
    length: 8,
    backspaceCount: 1,
  });
});

test.each([
  ['letters', {}, []],
  ['numerals', {}, ['page:numerals']],
  ['emoji', {}, ['emoji']],
  ['number', { keyboardType: 4 }, []],
])(
  'the %s layout has the next-keyboard key where iOS requires it',
  (_name, traits, nodeIds) => {
    const driver = createIosDriver({
      fieldKind: createIosField(traits),
      environment: { needsNextKeyboardKey: true },
    });
    nodeIds.forEach(driver.tap);
    expect(driver.getNode('nextKeyboard').role).toBe('nextKeyboard');
  },
);

test('a pad with the next-keyboard key still leads to the letters', () => {
  const driver = createIosDriver({
    fieldKind: createIosField({ textContentType: 'one-time-code' }),
    environment: { needsNextKeyboardKey: true },
  });
  driver.typeText('4K7');
  expect(driver.getText()).toBe('4K7');
});

test('there is no next-keyboard key where iOS has its own', () => {
  expect(createIosDriver().hasNode('nextKeyboard')).toBe(false);
});
