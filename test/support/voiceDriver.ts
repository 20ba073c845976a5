import {
  createFakeSpeechService,
  SPEECH_STEP_INTERVAL_MS,
} from '../../dev/fakes/fakeSpeech';
import { createKeyboardDriver } from '../../dev/headless';
import { connectSpeech } from '../../src/services/voice/speechAdapter';

const TIME_STEP_MS = 100;

/** A keyboard driver whose host has the scripted recognizer. It needs Jest's fake timers. */
export function createVoiceDriver(speechSetup = {}, driverOptions = {}) {
  const driver = createKeyboardDriver(driverOptions);
  const speech = createFakeSpeechService(speechSetup);
  driver.host.addCommandListener(
    connectSpeech(speech, driver.host.sendEvent).runCommand,
  );

  async function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
      await jest.advanceTimersByTimeAsync(TIME_STEP_MS);
      driver.host.clock.advance(TIME_STEP_MS);
    }
  }

  async function tapButton(nodeId) {
    driver.tap(nodeId);
    await advanceTime(TIME_STEP_MS);
  }

  async function startListening() {
    await tapButton('mic');
    if (driver.hasNode('voice:acceptNotice')) {
      await tapButton('voice:acceptNotice');
    }
    await advanceTime(SPEECH_STEP_INTERVAL_MS);
  }

  async function stopListening() {
    await tapButton('voice:stop');
    await advanceTime(SPEECH_STEP_INTERVAL_MS);
  }

  return {
    ...driver,
    speech,
    advanceTime,
    tapButton,
    startListening,
    stopListening,
    getStatusText: () => driver.getNode('voice:status').label,
  };
}
