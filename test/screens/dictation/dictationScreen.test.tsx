import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import {
  replaceScripts,
  SPEECH_STEP_INTERVAL_MS,
} from '../../../dev/fakes/fakeSpeech';
import {
  createDictationUrl,
  parseTranscript,
} from '../../../src/engine/voice/transcriptFile';
import { SILENCE_TIMEOUT_MS } from '../../../src/engine/voice/voiceSession';
import { pressButton, renderApp } from '../../support/renderApp';

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function openDictation(speech = {}) {
  const device = await renderApp(createFakeDevice({ platform: 'ios', speech }));
  await act(async () => device.openUrl(createDictationUrl('hi')));
  return device;
}

async function startRecording(speech = {}) {
  const device = await openDictation(speech);
  await pressButton('Continue');
  await advanceTime(SPEECH_STEP_INTERVAL_MS);
  return device;
}

async function stopRecording() {
  await pressButton('Stop');
  await advanceTime(SPEECH_STEP_INTERVAL_MS);
}

test('the notice comes before the first recording', async () => {
  const device = await openDictation();

  expect(
    screen.getByText(/speech service receives the audio/),
  ).toBeOnTheScreen();
  expect(device.speech.startedLanguageTags).toEqual([]);
});

test('offline, the message shows and nothing is recorded', async () => {
  const device = await openDictation({ isOnline: false });

  expect(
    screen.getByText('Voice input needs an internet connection'),
  ).toBeOnTheScreen();
  expect(device.speech.startedLanguageTags).toEqual([]);
});

test('a refused permission is explained, with a link to the settings', async () => {
  await startRecording({ hasPermission: false, grantsPermission: false });

  expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

test('Stop leaves the transcript for the keyboard', async () => {
  const device = await startRecording();

  await stopRecording();

  expect(parseTranscript(device.transcriptJson.getValue())).toMatchObject({
    text: 'आप कैसे हैं',
    language: 'hi',
  });
  expect(
    screen.getByText(/Go back to where you were typing/),
  ).toBeOnTheScreen();
});

test('a transcript that could not be written stays on screen and can be retried', async () => {
  const device = await startRecording();
  jest
    .spyOn(device.services.dictation, 'writeTranscript')
    .mockRejectedValueOnce(new Error('disk full'));
  await stopRecording();

  await pressButton('Insert');

  expect(parseTranscript(device.transcriptJson.getValue()).text).toBe(
    'आप कैसे हैं',
  );
});

test('silence ends in the failure message and writes nothing', async () => {
  const device = await startRecording({
    scripts: replaceScripts({ partials: [] }),
  });

  await advanceTime(SILENCE_TIMEOUT_MS);

  expect(screen.getByText(/transcribe — try again/)).toBeOnTheScreen();
  expect(device.transcriptJson.getValue()).toBeNull();
});

test('leaving the screen stops the recording', async () => {
  const device = await startRecording();

  await pressButton('Cancel');
  await advanceTime(1000);

  expect(device.speech.isRecording).toBe(false);
});

test('going to the background stops the recording', async () => {
  const device = await startRecording();

  await act(async () => device.isForeground.setValue(false));

  expect(device.speech.isRecording).toBe(false);
});

test('Home opens dictation without the keyboard', async () => {
  await renderApp(createFakeDevice({ platform: 'ios' }));

  await pressButton('Voice typing');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('a launch deletes the previous transcript', async () => {
  const device = createFakeDevice({ platform: 'ios' });
  device.transcriptJson.setValue('{}');

  await renderApp(device);

  expect(device.transcriptJson.getValue()).toBeNull();
});

test('Santali shows in Ol Chiki, whichever language stood in for it', async () => {
  await startRecording();

  await act(async () =>
    fireEvent.press(screen.getByRole('radio', { name: 'ᱥᱟᱱᱛᱟᱲᱤ' })),
  );
  await advanceTime(1.5 * SPEECH_STEP_INTERVAL_MS);

  expect(screen.getByText('ᱡᱚᱦᱟᱨ')).toBeOnTheScreen();
});

test('a refused permission offers no Allow button, since iOS does not ask twice', async () => {
  await startRecording({ hasPermission: false, grantsPermission: false });

  expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull();
});
