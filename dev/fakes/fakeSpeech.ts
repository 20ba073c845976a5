import type { SpeechErrorCode, SpeechStatus } from '../../src/engine/protocol';
import { createEmitter } from '../../src/services/emitter';
import type {
  SpeechListener,
  SpeechService,
} from '../../src/services/platform';

export const SPEECH_STEP_INTERVAL_MS = 600;

export interface SpeechScript {
  /** Reported one by one, `SPEECH_STEP_INTERVAL_MS` apart. */
  partials: string[];
  /** Reported after `stop`. Without it, the recognizer never answers. */
  final?: string;
  /** Reported after the last partial. */
  error?: SpeechErrorCode;
}

export interface FakeSpeechSetup extends SpeechStatus {
  /** The user's answer to the permission request. */
  grantsPermission: boolean;
  /** By language tag. A language without a script is unsupported. */
  scripts: Record<string, SpeechScript>;
}

export interface FakeSpeechService extends SpeechService {
  setup: FakeSpeechSetup;
  isRecording: boolean;
  readonly startedLanguageTags: string[];
}

function createScript(sentence: string): SpeechScript {
  const words = sentence.split(' ');
  const partials = words.map((_, index) => words.slice(0, index + 1).join(' '));
  return { partials, final: sentence };
}

/** Like a real recognizer, the default supports every language but Santali. */
export const DEFAULT_SPEECH_SCRIPTS: Record<string, SpeechScript> = {
  'bn-IN': createScript('জহার চেদ লেকা মেনামা'),
  'en-IN': createScript('I am learning Ol Chiki'),
  'hi-IN': createScript('आप कैसे हैं'),
  'or-IN': createScript('ଆପଣ କେମିତି ଅଛନ୍ତି'),
};

const DEFAULT_SETUP: FakeSpeechSetup = {
  isOnline: true,
  hasRecognizer: true,
  hasPermission: true,
  grantsPermission: true,
  scripts: DEFAULT_SPEECH_SCRIPTS,
};

/** Returns `script` for each language that the default supports. */
export function replaceScripts(
  script: SpeechScript,
): Record<string, SpeechScript> {
  return Object.fromEntries(
    Object.keys(DEFAULT_SPEECH_SCRIPTS).map(languageTag => [
      languageTag,
      script,
    ]),
  );
}

/** A recognizer that replays scripts. */
export function createFakeSpeechService(
  setup: Partial<FakeSpeechSetup> = {},
): FakeSpeechService {
  const emitter = createEmitter<SpeechListener>();
  let timers: ReturnType<typeof setTimeout>[] = [];
  let currentScript: SpeechScript | undefined;

  function scheduleStep(
    stepCount: number,
    runStep: (listener: SpeechListener) => void,
  ): void {
    timers.push(
      setTimeout(
        () => emitter.emit(runStep),
        stepCount * SPEECH_STEP_INTERVAL_MS,
      ),
    );
  }

  function stopRecording(): void {
    timers.forEach(clearTimeout);
    timers = [];
    service.isRecording = false;
  }

  const service: FakeSpeechService = {
    setup: { ...DEFAULT_SETUP, ...setup },
    isRecording: false,
    startedLanguageTags: [],
    subscribe: emitter.subscribe,
    async getStatus() {
      const { isOnline, hasRecognizer, hasPermission } = service.setup;
      return { isOnline, hasRecognizer, hasPermission };
    },
    async requestPermission() {
      service.setup.hasPermission = service.setup.grantsPermission;
      return service.setup.hasPermission;
    },
    start(languageTag) {
      stopRecording();
      service.isRecording = true;
      service.startedLanguageTags.push(languageTag);
      currentScript = service.setup.scripts[languageTag] ?? {
        partials: [],
        error: 'unsupportedLanguage',
      };
      const { partials, error } = currentScript;
      partials.forEach((text, index) =>
        scheduleStep(index + 1, listener => listener.partial(text)),
      );
      if (error) {
        scheduleStep(partials.length, listener => {
          service.isRecording = false;
          listener.error(error);
        });
      }
    },
    stop() {
      stopRecording();
      const text = currentScript?.final;
      if (text !== undefined) {
        scheduleStep(1, listener => listener.final(text));
      }
    },
    cancel: stopRecording,
  };
  return service;
}
