import { replaceScripts } from '../../../dev/fakes/fakeSpeech';
import {
  LISTENING_TIMEOUT_MS,
  SILENCE_TIMEOUT_MS,
} from '../../../src/engine/voice/voiceSession';
import { createVoiceDriver } from '../../support/voiceDriver';

jest.useFakeTimers();

const FAILURE_MESSAGE = "Couldn't transcribe — try again";

async function playSpeechScript(script) {
  const driver = createVoiceDriver(
    { scripts: replaceScripts(script) },
    { settings: { voiceLanguage: 'en' } },
  );
  await driver.startListening();
  return driver;
}

test('a recognizer error shows the failure message and inserts nothing', async () => {
  const driver = await playSpeechScript({ partials: [], error: 'failed' });

  expect(driver.getStatusText()).toBe(FAILURE_MESSAGE);
  expect(driver.getText()).toBe('');
});

test('5 s of silence stops the recording', async () => {
  const driver = await playSpeechScript({ partials: [] });

  await driver.advanceTime(SILENCE_TIMEOUT_MS);

  expect(driver.getStatusText()).toBe(FAILURE_MESSAGE);
  expect(driver.speech.isRecording).toBe(false);
});

test('a repeated partial result counts as silence', async () => {
  const driver = await playSpeechScript({ partials: Array(40).fill('hello') });

  await driver.advanceTime(SILENCE_TIMEOUT_MS + 200);

  expect(driver.getStatusText()).toContain(FAILURE_MESSAGE);
});

test('speech without partial results does not count as silence', async () => {
  const driver = await playSpeechScript({ partials: [] });

  driver.host.sendEvent({
    type: 'speechActivity',
    sessionId: 1,
    isSpeaking: true,
  });
  await driver.advanceTime(2 * SILENCE_TIMEOUT_MS);

  expect(driver.getStatusText()).toBe('Listening…');
});

test('30 s of unbroken speech times out and inserts nothing', async () => {
  const driver = await playSpeechScript({
    partials: Array.from({ length: 60 }, (_, index) => `word${index}`),
  });
  await driver.advanceTime(LISTENING_TIMEOUT_MS - 2000);
  expect(driver.getStatusText()).toContain('Listening');

  await driver.advanceTime(2000);

  expect(driver.getStatusText()).toContain(FAILURE_MESSAGE);
  expect(driver.getText()).toBe('');
});

test('a partial transcript survives a timeout and can be inserted', async () => {
  const driver = await playSpeechScript({ partials: ['good morning'] });
  await driver.advanceTime(SILENCE_TIMEOUT_MS + 200);

  await driver.tapButton('voice:insert');

  expect(driver.getText()).toBe('good morning');
});

test('a recognizer that never answers Stop times out', async () => {
  const driver = await playSpeechScript({ partials: [] });

  await driver.stopListening();
  await driver.advanceTime(SILENCE_TIMEOUT_MS);

  expect(driver.getStatusText()).toBe(FAILURE_MESSAGE);
});

test('an empty final result is a failure', async () => {
  const driver = await playSpeechScript({ partials: [], final: ' ' });

  await driver.stopListening();

  expect(driver.getStatusText()).toBe(FAILURE_MESSAGE);
});

test('the mic button after a failure listens again', async () => {
  const driver = await playSpeechScript({ partials: [], error: 'failed' });
  driver.speech.setup.scripts = replaceScripts({ partials: [] });

  await driver.tapButton('voice:start');

  expect(driver.getStatusText()).toBe('Listening…');
});

test('losing the connection while listening shows the offline message', async () => {
  const driver = await playSpeechScript({ partials: [], error: 'offline' });

  expect(driver.getStatusText()).toBe(
    'Voice input needs an internet connection',
  );
});

test('a phone without a recognizer says so', async () => {
  const driver = createVoiceDriver({ hasRecognizer: false });

  await driver.tapButton('mic');

  expect(driver.getStatusText()).toContain('no speech service');
});

test('an unsupported language asks for another one', async () => {
  const driver = createVoiceDriver(
    { scripts: {} },
    { settings: { voiceLanguage: 'or' } },
  );

  await driver.startListening();

  expect(driver.getStatusText()).toContain('Choose another one');
});
