import type { SpeechErrorCode, SpeechStatus } from '../engine/protocol';
import type { Settings } from '../engine/settings';
import type { KeyValueStore } from '../engine/storage';

export type Unsubscribe = () => void;

export interface InputMethodStatus {
  isEnabled: boolean;
  isSelected: boolean;
}

export interface InputMethodService {
  getStatus(): Promise<InputMethodStatus>;
  /** Calls `listener` whenever the status may have changed. */
  subscribe(listener: () => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
  /** Android only: an iOS app cannot open the keyboard picker. */
  showPicker(): Promise<void>;
}

export interface AppearanceService {
  isDeviceDark(): boolean;
  subscribe(listener: () => void): Unsubscribe;
  /** Applies the theme to the system bars and system dialogs. */
  applyTheme(theme: Settings['theme']): void;
}

export interface LifecycleService {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** The on-screen keyboard of the system, whichever input method draws it. */
export interface SystemKeyboardService {
  subscribe(listener: (isVisible: boolean) => void): Unsubscribe;
}

export interface ClipboardService {
  copyText(text: string): void;
}

export interface ShareService {
  /** Resolves when the share sheet closes, also if the user dismisses it. */
  shareText(text: string): Promise<void>;
}

export interface AudioService {
  /**
   * Plays `assets/audio/<clipName>.m4a`, stopping any other clip. Resolves when
   * the clip ends or is stopped, and rejects if it cannot be played.
   */
  playClip(clipName: string): Promise<void>;
  stop(): void;
}

export interface SpeechListener {
  partial(text: string): void;
  final(text: string): void;
  error(code: SpeechErrorCode): void;
}

export interface SpeechService {
  getStatus(): Promise<SpeechStatus>;
  /** Resolves to whether the permission was granted. */
  requestPermission(): Promise<boolean>;
  start(languageTag: string): void;
  /** Stops recording; `final` or `error` follows. */
  stop(): void;
  /** Stops recording; no event follows. */
  cancel(): void;
  subscribe(listener: SpeechListener): Unsubscribe;
}

/** Dictation inside the app, for the iOS keyboard, which has no microphone. */
export interface DictationService {
  speech: SpeechService;
  /** Calls `listener` with each URL that opens the app, including the one that launched it. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  /** Replaces the transcript file that the keyboard reads. */
  writeTranscript(json: string): Promise<void>;
  deleteTranscript(): Promise<void>;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface PlatformServices {
  platform: 'android' | 'ios';
  stores: {
    app: KeyValueStore;
    notes: KeyValueStore;
    notesBackup: KeyValueStore;
    settings: KeyValueStore;
  };
  /** Erases the keyboard's learning store. Null on iOS, where only the keyboard can. */
  eraseLearningStore: (() => void) | null;
  inputMethod: InputMethodService;
  appearance: AppearanceService;
  lifecycle: LifecycleService;
  systemKeyboard: SystemKeyboardService;
  clipboard: ClipboardService;
  share: ShareService;
  audio: AudioService;
  /** Null on Android, where the keyboard records. */
  dictation: DictationService | null;
}
