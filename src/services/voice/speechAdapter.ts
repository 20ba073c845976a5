import type { EngineCommand, SpeechEvent } from '../../engine/protocol';
import type { SpeechService, Unsubscribe } from '../platform';

export interface SpeechAdapter {
  /** Runs a recognizer command, and ignores any other. */
  runCommand(command: EngineCommand): void;
  disconnect: Unsubscribe;
}

/** Connects the protocol's speech commands and events to a `SpeechService`. */
export function connectSpeech(
  speech: SpeechService,
  sendEvent: (event: SpeechEvent) => void,
): SpeechAdapter {
  let sessionId = 0;
  const disconnect = speech.subscribe({
    partial: text => sendEvent({ type: 'speechPartial', sessionId, text }),
    final: text => sendEvent({ type: 'speechFinal', sessionId, text }),
    error: code => sendEvent({ type: 'speechError', sessionId, code }),
  });

  async function checkSpeech(): Promise<void> {
    const status = await speech.getStatus().catch(() => ({
      isOnline: true,
      hasRecognizer: false,
      hasPermission: false,
    }));
    sendEvent({ type: 'speechStatus', status });
  }

  async function requestPermission(): Promise<void> {
    const isGranted = await speech.requestPermission().catch(() => false);
    sendEvent({ type: 'microphonePermission', isGranted });
  }

  function runCommand(command: EngineCommand): void {
    switch (command.type) {
      case 'checkSpeech':
        checkSpeech();
        break;
      case 'requestMicrophonePermission':
        requestPermission();
        break;
      case 'startSpeech':
        sessionId = command.sessionId;
        speech.start(command.languageTag);
        break;
      case 'stopSpeech':
        speech.stop();
        break;
      case 'cancelSpeech':
        speech.cancel();
        break;
    }
  }

  return { runCommand, disconnect };
}
