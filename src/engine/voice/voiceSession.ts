import { hasOlChiki } from '../../language/olChiki';
import type { SpeechErrorCode, SpeechEvent, SpeechStatus } from '../protocol';
import type { VoiceLanguage } from '../settings';
import type { CommandOutput } from '../state/commandOutput';

export const LISTENING_TIMEOUT_MS = 30_000;
export const SILENCE_TIMEOUT_MS = 5_000;

const LISTENING_TIMER_ID = 'voiceListening';
const SILENCE_TIMER_ID = 'voiceSilence';

/** Tried in order. No system recognizer is known to support Santali, so languages with similar sounds follow. */
const LANGUAGE_TAGS: Record<VoiceLanguage, string[]> = {
  sat: ['sat-IN', 'bn-IN', 'hi-IN'],
  hi: ['hi-IN'],
  en: ['en-IN'],
  bn: ['bn-IN'],
  or: ['or-IN'],
};

type VoicePhase =
  | 'idle'
  | 'checking'
  | 'notice'
  /** The permission is missing and can be requested. */
  | 'permission'
  | 'listening'
  /** Recording has stopped, and the final result is awaited. */
  | 'finishing'
  | SpeechErrorCode;

export interface VoiceState {
  phase: VoicePhase;
  language: VoiceLanguage;
  /** As recognized so far. It survives a failure, so that no dictation is lost. */
  partialText: string;
  /** Whether Santali is being recognized as another language. */
  isApproximate: boolean;
}

interface VoiceSessionOptions {
  output: CommandOutput;
  hasSeenNotice(): boolean;
  onNoticeAccepted(): void;
  /** Called at most once for each `start`, with the text as recognized. */
  onTranscript(text: string, language: VoiceLanguage): void;
}

/** The recognition state machine of the keyboard's panel and the app's dictation screen. */
interface VoiceSession {
  /** The object is replaced on every change. */
  getState(): VoiceState;
  start(language: VoiceLanguage): void;
  stop(): void;
  cancel(): void;
  acceptNotice(): void;
  /** Delivers the partial text that a failure left. */
  acceptPartialText(): void;
  handleEvent(event: SpeechEvent): void;
  handleTimer(timerId: string): void;
}

/** Returns whether Santali speech was recognized as another language. */
export function isApproximateSantali(
  text: string,
  language: VoiceLanguage,
): boolean {
  return language === 'sat' && !hasOlChiki(text);
}

export function createVoiceSession(options: VoiceSessionOptions): VoiceSession {
  const { output } = options;
  let state: VoiceState = {
    phase: 'idle',
    language: 'sat',
    partialText: '',
    isApproximate: false,
  };
  let sessionId = 0;
  let languageTagIndex = 0;
  /** The tag that last produced text. A fallback restarts the recognizer, which loses the first words. */
  const workingTagIndexes: Partial<Record<VoiceLanguage, number>> = {};
  let hasDetectedSpeech = false;
  /** The notice already explained the recording, so the system's prompt follows it directly. */
  let shouldRequestPermission = false;

  function isRecognizing(): boolean {
    return state.phase === 'listening' || state.phase === 'finishing';
  }

  /** Enters a phase in which the recognizer and the timers are stopped. */
  function endRecognition(phase: VoicePhase, partialText: string = ''): void {
    if (isRecognizing()) {
      output.emit({ type: 'cancelSpeech' });
    }
    output.cancelTimer(LISTENING_TIMER_ID);
    output.cancelTimer(SILENCE_TIMER_ID);
    state = { ...state, phase, partialText };
  }

  function start(language: VoiceLanguage): void {
    endRecognition('checking');
    state = { ...state, language, isApproximate: false };
    output.emit({ type: 'checkSpeech' });
  }

  function startRecognizer(tagIndex: number): void {
    sessionId += 1;
    languageTagIndex = tagIndex;
    hasDetectedSpeech = false;
    state = { ...state, phase: 'listening', isApproximate: tagIndex > 0 };
    output.emit({
      type: 'startSpeech',
      sessionId,
      languageTag: LANGUAGE_TAGS[state.language][tagIndex],
    });
  }

  function handleStatus({
    isOnline,
    hasRecognizer,
    hasPermission,
  }: SpeechStatus): void {
    if (!isOnline) {
      endRecognition('offline');
    } else if (!hasRecognizer) {
      endRecognition('noRecognizer');
    } else if (!options.hasSeenNotice()) {
      endRecognition('notice');
    } else if (hasPermission) {
      startRecognizer(workingTagIndexes[state.language] ?? 0);
      output.startTimer(LISTENING_TIMER_ID, LISTENING_TIMEOUT_MS);
      output.startTimer(SILENCE_TIMER_ID, SILENCE_TIMEOUT_MS);
    } else {
      endRecognition('permission');
      if (shouldRequestPermission) {
        output.emit({ type: 'requestMicrophonePermission' });
      }
    }
    shouldRequestPermission = false;
  }

  function handlePermissionResult(isGranted: boolean): void {
    if (isGranted) {
      start(state.language);
    } else {
      endRecognition('permissionDenied');
    }
  }

  function handlePartialText(partialText: string): void {
    // Recognizers repeat their last result during silence.
    if (partialText === '' || partialText === state.partialText) {
      return;
    }
    // An older recognizer silently uses the device's language for an unsupported one.
    const isApproximate = isApproximateSantali(partialText, state.language);
    state = { ...state, partialText, isApproximate };
    output.startTimer(SILENCE_TIMER_ID, SILENCE_TIMEOUT_MS);
  }

  function handleError(code: SpeechErrorCode): void {
    const hasFallback =
      languageTagIndex + 1 < LANGUAGE_TAGS[state.language].length;
    // Some recognizers reject `sat-IN` with a generic error.
    const isRejected =
      code === 'unsupportedLanguage' ||
      (code === 'failed' && languageTagIndex === 0 && !hasDetectedSpeech);
    if (isRejected && hasFallback && state.phase === 'listening') {
      startRecognizer(languageTagIndex + 1);
    } else {
      endRecognition(code, state.partialText);
    }
  }

  function deliverTranscript(text: string): void {
    if (text === '') {
      endRecognition('failed', state.partialText);
    } else {
      endRecognition('idle');
      options.onTranscript(text, state.language);
    }
  }

  function handleRecognizerEvent(
    event: Extract<SpeechEvent, { sessionId: number }>,
  ): void {
    if ('text' in event && event.text.trim() !== '') {
      hasDetectedSpeech = true;
      workingTagIndexes[state.language] = languageTagIndex;
    }
    switch (event.type) {
      case 'speechActivity':
        hasDetectedSpeech ||= event.isSpeaking;
        if (event.isSpeaking && state.phase === 'listening') {
          output.cancelTimer(SILENCE_TIMER_ID);
        } else {
          output.startTimer(SILENCE_TIMER_ID, SILENCE_TIMEOUT_MS);
        }
        break;
      case 'speechPartial':
        handlePartialText(event.text.trim());
        break;
      case 'speechFinal':
        deliverTranscript(event.text.trim());
        break;
      case 'speechError':
        handleError(event.code);
        break;
    }
  }

  return {
    getState: () => state,
    start,
    stop() {
      if (state.phase === 'listening') {
        state = { ...state, phase: 'finishing' };
        output.emit({ type: 'stopSpeech' });
        output.cancelTimer(LISTENING_TIMER_ID);
        output.startTimer(SILENCE_TIMER_ID, SILENCE_TIMEOUT_MS);
      }
    },
    cancel: () => endRecognition('idle'),
    acceptNotice() {
      options.onNoticeAccepted();
      shouldRequestPermission = true;
      start(state.language);
    },
    acceptPartialText() {
      if (state.partialText !== '') {
        deliverTranscript(state.partialText);
      }
    },
    handleEvent(event) {
      if (event.type === 'speechStatus' && state.phase === 'checking') {
        handleStatus(event.status);
      } else if (
        event.type === 'microphonePermission' &&
        state.phase === 'permission'
      ) {
        handlePermissionResult(event.isGranted);
      } else if (
        'sessionId' in event &&
        event.sessionId === sessionId &&
        isRecognizing()
      ) {
        handleRecognizerEvent(event);
      }
    },
    handleTimer(timerId) {
      if (timerId === LISTENING_TIMER_ID || timerId === SILENCE_TIMER_ID) {
        endRecognition('failed', state.partialText);
      }
    },
  };
}
