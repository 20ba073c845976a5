import {
  serializeTranscript,
  TRANSCRIPT_LIFETIME_MS,
} from '../../../src/engine/voice/transcriptFile';
import {
  createIosDriver,
  createIosField,
} from '../../support/keyboardFixtures';

function sendTranscript(driver, timeMs = driver.host.clock.timeMs) {
  const event = {
    type: 'transcript',
    json: serializeTranscript('जोहार', 'sat', timeMs),
  };
  driver.host.sendEvent(event);
  return event;
}

test('the mic key opens dictation in the app, in the voice language', () => {
  const driver = createIosDriver({ settings: { voiceLanguage: 'hi' } });

  const commands = driver.recordCommands(() => driver.tap('mic'));

  expect(commands).toContainEqual({
    type: 'openApp',
    url: 'santalikeyboard://dictation?language=hi',
  });
});

test('the panel says how to open the app if the keyboard could not', () => {
  const driver = createIosDriver();

  driver.tap('mic');

  expect(driver.getNode('voice:status').label).toContain('tap Voice typing');
});

test('a transcript is inserted only after Insert', () => {
  const driver = createIosDriver();
  sendTranscript(driver);
  expect(driver.getText()).toBe('');

  driver.tap('voice:insert');

  expect(driver.getText()).toBe('ᱡᱚᱦᱟᱨ');
});

test.each(['voice:insert', 'voice:cancel'])(
  'after %s and a restart, the transcript is not offered again',
  nodeId => {
    const driver = createIosDriver();
    const event = sendTranscript(driver);
    driver.tap(nodeId);

    driver.restartKeyboard();
    driver.host.sendEvent(event);

    expect(driver.hasNode('voice:insert')).toBe(false);
  },
);

test('Insert asks the host to delete the file', () => {
  const driver = createIosDriver();
  sendTranscript(driver);

  const commands = driver.recordCommands(() => driver.tap('voice:insert'));

  expect(commands).toContainEqual({ type: 'deleteTranscript' });
});

test('an expired transcript is not offered', () => {
  const driver = createIosDriver();

  sendTranscript(driver, driver.host.clock.timeMs - TRANSCRIPT_LIFETIME_MS);

  expect(driver.hasNode('voice:insert')).toBe(false);
});

test('a transcript that expires while offered is not inserted', () => {
  const driver = createIosDriver();
  sendTranscript(driver);
  driver.host.clock.advance(TRANSCRIPT_LIFETIME_MS);

  driver.tap('voice:insert');

  expect(driver.getText()).toBe('');
});

test('a transcript is not offered in a password field', () => {
  const driver = createIosDriver({
    fieldKind: createIosField({ isSecureTextEntry: true }),
  });

  sendTranscript(driver);

  expect(driver.hasNode('voice:insert')).toBe(false);
});

test.each(['', '{', 'null', '{"id":1}'])(
  'the damaged file %j leaves the keys showing',
  json => {
    const driver = createIosDriver();

    driver.host.sendEvent({ type: 'transcript', json });

    expect(driver.hasNode('space')).toBe(true);
  },
);

test('the language of the last transcript is used for the next dictation', () => {
  const driver = createIosDriver({ settings: { voiceLanguage: 'en' } });
  sendTranscript(driver);
  driver.tap('voice:insert');

  const commands = driver.recordCommands(() => driver.tap('mic'));

  expect(commands).toContainEqual({
    type: 'openApp',
    url: 'santalikeyboard://dictation?language=sat',
  });
});

test('the panel has the next-keyboard key where iOS requires one', () => {
  const driver = createIosDriver();
  driver.tap('mic');

  driver.updateEnvironment({ needsNextKeyboardKey: true });

  expect(driver.getNode('nextKeyboard').role).toBe('nextKeyboard');
});
