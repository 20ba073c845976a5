import type { VoiceLanguage } from '../../engine/settings';
import { createCommandOutput } from '../../engine/state/commandOutput';
import { readJson } from '../../engine/storage';
import { serializeTranscript } from '../../engine/voice/transcriptFile';
import {
  createVoiceSession,
  type VoiceState,
} from '../../engine/voice/voiceSession';
import type { VoiceActionName } from '../../engine/voice/voiceView';
import { createObservable, type Observable } from '../observable';
import type { DictationService, PlatformServices } from '../platform';
import { createTimerHost } from '../timerHost';
import { writeVersionedJson } from '../versionedStore';
import { connectSpeech } from './speechAdapter';

const NOTICE_KEY = 'hasSeenVoiceNotice';

export interface DictationState extends VoiceState {
  /** The final text, once there is one, and whether the keyboard can read it. */
  result: { text: string; isWritten: boolean } | null;
}

interface DictationController {
  state: Observable<DictationState>;
  start(language: VoiceLanguage): void;
  performAction(name: VoiceActionName): void;
}

/** Runs the engine's voice session in the iOS app, and leaves the result for the keyboard. */
export function createDictationController(
  dictation: DictationService,
  { stores, inputMethod, lifecycle }: PlatformServices,
): DictationController {
  const output = createCommandOutput();
  let hasSeenNotice = readJson(stores.app, NOTICE_KEY) === true;
  const session = createVoiceSession({
    output,
    hasSeenNotice: () => hasSeenNotice,
    onNoticeAccepted: saveNoticeAcceptance,
    onTranscript: writeTranscript,
  });
  const state = createObservable<DictationState>({
    ...session.getState(),
    result: null,
  });
  const speechAdapter = connectSpeech(dictation.speech, event =>
    updateSession(() => session.handleEvent(event)),
  );
  const runTimerCommand = createTimerHost(timerId =>
    updateSession(() => session.handleTimer(timerId)),
  );

  function updateSession(applyChange: () => void): void {
    applyChange();
    const sessionState = session.getState();
    state.setValue({
      ...sessionState,
      result: sessionState.phase === 'idle' ? state.getValue().result : null,
    });
    for (const command of output.takeCommands()) {
      runTimerCommand(command);
      speechAdapter.runCommand(command);
    }
  }

  function saveNoticeAcceptance(): void {
    hasSeenNotice = true;
    try {
      writeVersionedJson(stores.app, NOTICE_KEY, 'true');
    } catch {
      // The notice shows again after the next launch.
    }
  }

  async function writeTranscript(
    text: string,
    language: VoiceLanguage,
  ): Promise<void> {
    const isWritten = await dictation
      .writeTranscript(serializeTranscript(text, language, Date.now()))
      .then(
        () => true,
        () => false,
      );
    state.setValue({ ...session.getState(), result: { text, isWritten } });
  }

  function performAction(name: VoiceActionName): void {
    const { language, result } = state.getValue();
    switch (name) {
      case 'start':
      case 'openApp':
        return session.start(language);
      case 'stop':
        return session.stop();
      case 'cancel':
        return session.cancel();
      case 'acceptNotice':
        return session.acceptNotice();
      case 'requestPermission':
        return output.emit({ type: 'requestMicrophonePermission' });
      case 'openSettings':
        inputMethod.openSystemSettings().catch(() => {});
        return;
      case 'insert':
        if (result) {
          writeTranscript(result.text, language);
        } else {
          session.acceptPartialText();
        }
    }
  }

  lifecycle.subscribe(isForeground => {
    if (!isForeground) {
      updateSession(session.stop);
    }
  });

  return {
    state,
    start: language => updateSession(() => session.start(language)),
    performAction: name => updateSession(() => performAction(name)),
  };
}
