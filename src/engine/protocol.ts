/**
 * The protocol between the keyboard engine and its hosts. A host sends one
 * event and runs the returned commands in order. Lengths and offsets are in
 * UTF-16 code units. Coordinates are in dp (points on iOS) from the top left of
 * the keyboard, and exclude the system insets, which the host adds once.
 */
import type { KeyboardStoreName, KeyValueStore } from './storage';

export type ModelName = 'santali' | 'english' | 'pronunciation';

export interface EngineHost {
  openStore(name: KeyboardStoreName): KeyValueStore;
  /** Returns `build/models/<name>.bin`, or null if the host has no such model. */
  loadModel(name: ModelName): ArrayBuffer | null;
}

export interface KeyboardEngine {
  /** `timeMs` is the wall-clock time of the event, in epoch milliseconds. */
  handleEvent(event: EngineEvent, timeMs: number): EngineCommand[];
}

/**
 * The global object `SantaliKeyboardHost`, which a native host defines before
 * it evaluates `build/engine.js`. No function may throw. Writes return false on
 * failure. Every string is ASCII.
 */
export interface NativeHostFunctions {
  getString(storeName: KeyboardStoreName, key: string): string | null;
  setString(storeName: KeyboardStoreName, key: string, value: string): boolean;
  getBytes(storeName: KeyboardStoreName, key: string): ArrayBuffer | null;
  setBytes(
    storeName: KeyboardStoreName,
    key: string,
    value: ArrayBuffer,
  ): boolean;
  removeKey(storeName: KeyboardStoreName, key: string): boolean;
  eraseStore(storeName: KeyboardStoreName): boolean;
  loadModel(name: ModelName): ArrayBuffer | null;
}

/**
 * The global function `handleKeyboardEvent`, which `build/engine.js` defines.
 * It takes one `EngineEvent` and returns an `EngineCommand[]`, as ASCII JSON.
 */
export type NativeEntryFunction = (eventJson: string, timeMs: number) => string;

// Events

export interface Environment {
  /** `app` is the keyboard inside the app: no learning, voice or other keyboards. */
  platform: 'android' | 'ios' | 'app';
  width: number;
  screenWidth: number;
  screenHeight: number;
  isDeviceDark: boolean;
  isScreenReaderEnabled: boolean;
  /** iOS `needsInputModeSwitchKey`; false elsewhere. */
  needsNextKeyboardKey: boolean;
  /** iOS `hasFullAccess`; true elsewhere. */
  hasFullAccess: boolean;
  /** False before the first unlock. The host starts a new engine after it. */
  isStorageAvailable: boolean;
}

/** Raw `EditorInfo` values. The app host describes its fields the same way. */
export interface AndroidField {
  platform: 'android';
  inputType: number;
  imeOptions: number;
  actionId: number;
  actionLabel: string | null;
  packageName: string;
  fieldId: number;
}

/** Raw values of the `UITextInputTraits` enumerations. */
export interface IosField {
  platform: 'ios';
  keyboardType: number;
  returnKeyType: number;
  autocapitalizationType: number;
  autocorrectionType: number;
  textContentType: string | null;
  isSecureTextEntry: boolean;
}

export type HostField = AndroidField | IosField;

export const MAX_TEXT_BEFORE_LENGTH = 256;
export const MAX_TEXT_AFTER_LENGTH = 64;

/**
 * Text around the selection, cut to the lengths above. A cut may split a
 * surrogate pair. Null means that the host could not read the value.
 */
export interface TextContext {
  textBefore: string | null;
  textAfter: string | null;
  hasSelection: boolean;
  /** Offsets in the whole field. iOS never knows them. */
  selectionStart: number | null;
  selectionEnd: number | null;
}

export type TouchPhase = 'down' | 'move' | 'up' | 'cancel';

export interface SpeechStatus {
  isOnline: boolean;
  hasRecognizer: boolean;
  hasPermission: boolean;
}

export type SpeechErrorCode =
  | 'offline'
  | 'permissionDenied'
  | 'noRecognizer'
  | 'unsupportedLanguage'
  | 'failed';

export type SpeechEvent =
  /** The answer to `checkSpeech`. */
  | { type: 'speechStatus'; status: SpeechStatus }
  /** The answer to `requestMicrophonePermission`. It may arrive after `hide`. */
  | { type: 'microphonePermission'; isGranted: boolean }
  /** The recognizer detected the beginning or the end of speech. */
  | { type: 'speechActivity'; sessionId: number; isSpeaking: boolean }
  | { type: 'speechPartial'; sessionId: number; text: string }
  | { type: 'speechFinal'; sessionId: number; text: string }
  | { type: 'speechError'; sessionId: number; code: SpeechErrorCode }
  /** iOS, after each `show`: the App Group transcript file, unparsed, if it exists. */
  | { type: 'transcript'; json: string };

export type EngineEvent =
  /** The first event, and again whenever a value changes. */
  | { type: 'environment'; environment: Environment }
  /**
   * The keyboard appears, or the field changes while it is visible. The engine
   * re-reads the settings and draws every layer. `isRestart` is true when the
   * same field was reconfigured or its text replaced.
   */
  | { type: 'show'; field: HostField; isRestart: boolean; context: TextContext }
  /** The keyboard disappears. The engine saves, and stops timers and speech. */
  | { type: 'hide' }
  /** The settings store changed while the keyboard was visible. */
  | { type: 'settingsChange' }
  /** Android `onUpdateSelection`. It also reports the engine's own edits, late. */
  | { type: 'selectionChange'; selectionStart: number; selectionEnd: number }
  /** The answer to `readTextContext`; on iOS, also each text or selection change. */
  | { type: 'textContext'; context: TextContext }
  | {
      type: 'touch';
      phase: TouchPhase;
      pointerId: number;
      x: number;
      y: number;
    }
  | { type: 'timer'; timerId: string }
  /** A screen reader activated a node, or its long-press action. */
  | { type: 'activate'; nodeId: string; isLongPress: boolean }
  /** Lessons: fades and disables other character keys, and highlights one key. */
  | {
      type: 'keyGuide';
      enabledCharacters: string[] | null;
      highlightedCharacter: string | null;
    }
  | SpeechEvent;

// Display lists

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Colours are `#RRGGBB` or `#RRGGBBAA`. */
export interface RectangleItem extends Frame {
  type: 'rectangle';
  radius: number;
  color: string;
}

/** Missing glyphs fall back to the system fonts. Emoji use `system`. */
export type FontName =
  | 'system'
  | 'systemBold'
  | 'olChiki'
  | 'olChikiBold'
  | 'icon';

export const MIN_TEXT_SCALE = 0.6;

/**
 * Text, centred vertically in its frame by the font's ascent and descent. With
 * a `maxLineCount` of 1, text wider than the frame shrinks down to
 * `MIN_TEXT_SCALE`; otherwise it wraps. What still overflows ends in an ellipsis.
 */
export interface TextItem extends Frame {
  type: 'text';
  text: string;
  font: FontName;
  size: number;
  color: string;
  alignment: 'left' | 'center' | 'right';
  maxLineCount: number;
}

export type DisplayItem = RectangleItem | TextItem;

export interface AccessibilityNode extends Frame {
  /** Stable across draws, and unique across layers. */
  id: string;
  label: string;
  /** iOS covers a `nextKeyboard` node with a real button. `text` is not activatable. */
  role: 'key' | 'button' | 'text' | 'nextKeyboard';
  isSelected: boolean;
  hasLongPress: boolean;
}

/** In drawing order. */
export const LAYER_NAMES = ['keys', 'strip', 'overlay'] as const;
export type LayerName = (typeof LAYER_NAMES)[number];

// Commands

/** Replaces one layer. While `overlay` has nodes, hosts expose only those. */
export interface DrawCommand {
  type: 'draw';
  layer: LayerName;
  items: DisplayItem[];
  nodes: AccessibilityNode[];
}

export type EditCommand =
  /** Replaces the selection, if any, and leaves the cursor after `text`. */
  | { type: 'insertText'; text: string }
  /**
   * Deletes before the cursor. Android deletes `length` code units; iOS calls
   * `deleteBackward` `backspaceCount` times.
   */
  | { type: 'deleteText'; length: number; backspaceCount: number }
  | { type: 'deleteSelection' }
  /** Android selects `position`; iOS, where that is null, moves by `offset`. */
  | { type: 'moveCursor'; offset: number; position: number | null }
  /** Android: a hardware key event, for terminals and unreadable fields. */
  | { type: 'sendKey'; key: 'backspace' | 'enter' | 'left' | 'right' }
  /** Android: key events for ASCII `text`, for terminals. */
  | { type: 'sendCharacters'; text: string };

export type SpeechCommand =
  /** Asks for a `speechStatus` event. It never records. */
  | { type: 'checkSpeech' }
  | { type: 'requestMicrophonePermission' }
  | { type: 'startSpeech'; sessionId: number; languageTag: string }
  /** Stops recording; a final result or an error follows. */
  | { type: 'stopSpeech' }
  /** Stops recording and discards the result. */
  | { type: 'cancelSpeech' }
  /** Android: opens this app's page in the system settings. */
  | { type: 'openSystemSettings' }
  /** iOS: opens `url`, which uses the app's own scheme. */
  | { type: 'openApp'; url: string }
  /** iOS: deletes the App Group transcript file, where Full Access allows it. */
  | { type: 'deleteTranscript' };

export type EngineCommand =
  /** The keyboard's height without insets, and the colour behind it and the insets. */
  | { type: 'resize'; height: number; backgroundColor: string; isDark: boolean }
  | DrawCommand
  | EditCommand
  /** Android `performEditorAction`. On iOS the engine inserts a newline instead. */
  | { type: 'performEditorAction'; actionId: number }
  /** Asks for a `textContext` event, sent after the remaining commands have run. */
  | { type: 'readTextContext' }
  /** Starts a one-shot timer, replacing a running one with the same id. */
  | { type: 'startTimer'; timerId: string; delayMs: number }
  | { type: 'cancelTimer'; timerId: string }
  | { type: 'playSound'; sound: 'standard' | 'space' | 'delete' | 'enter' }
  | { type: 'vibrate'; pattern: 'tap' | 'longPress' }
  /** Speaks `text` through the screen reader. */
  | { type: 'announce'; text: string }
  /** Android shows the input method picker; iOS advances to the next keyboard. */
  | { type: 'switchKeyboard' }
  | SpeechCommand;
