import { keyboardStrings } from '../../localization/keyboardStrings';
import { createPalette } from '../drawing/palette';
import { createTextMirror, type TextMirror } from '../editing/textMirror';
import type { EmojiView } from '../emoji/emojiNavigation';
import { createFieldProfile, type FieldProfile } from '../fields/fieldProfile';
import { createGeometry } from '../layout/geometry';
import type { InputLanguage, LayoutOptions, PageName } from '../layout/layouts';
import type { KeyGuide } from '../panels/keyButtons';
import type { Appearance, Panel } from '../panels/panel';
import type { Popup } from '../panels/popups';
import type { EngineHost, Environment } from '../protocol';
import { DEFAULT_SETTINGS, isDarkTheme, type Settings } from '../settings';
import type { ActiveTouch } from '../touch/touchHandler';
import {
  createSuggestionSource,
  type SuggestionSource,
} from '../typing/suggestionSource';
import type { VoiceInput } from '../voice/voiceInput';
import type { CommandOutput } from './commandOutput';
import { createPreferenceStore, type PreferenceStore } from './preferences';

export type ShiftState = 'off' | 'on' | 'locked';

/** An edit that changes the meaning of the key straight after it. */
type LastEdit =
  | { type: 'candidate' }
  | { type: 'undoneConversion' }
  | { type: 'space'; timeMs: number }
  | { type: 'sentenceEnd'; text: string }
  | {
      type: 'conversion';
      timeMs: number;
      latin: string;
      /** The Ol Chiki word and the separator that committed it. */
      converted: string;
      textBefore: string;
    };

/** The engine's whole state. The functions of each directory read and update it. */
export interface KeyboardState {
  readonly output: CommandOutput;
  readonly mirror: TextMirror;
  readonly preferences: PreferenceStore;
  /** Both are null inside the app and before the first unlock. */
  readonly suggestions: SuggestionSource | null;
  voice: VoiceInput | null;

  /** The time of the event being handled. */
  timeMs: number;
  isVisible: boolean;
  environment: Environment;
  settings: Settings;
  /** The later of the setting and the choice made on the keyboard. */
  oneHandedMode: Settings['oneHandedMode'];
  appearance: Appearance;
  field: FieldProfile;
  /** Null outside lessons. */
  guide: KeyGuide | null;

  language: InputLanguage;
  page: PageName;
  /** Null while the emoji panel is closed. */
  emojiView: EmojiView | null;
  /** The open voice panel as last built; null if it must be built again. */
  voicePanel: Panel | null;
  popup: Popup | null;

  shift: ShiftState;
  lastShiftTapTimeMs: number;
  /** The pointer that holds shift while another one types; null if none does. */
  shiftPointerId: number | null;
  /** A second pointer completes the first, so at most one touch is undecided. */
  touch: ActiveTouch | null;

  lastEdit: LastEdit | null;
  /** Letters typed into the current word. At 0, a separator learns and converts nothing. */
  typedLetterCount: number;
}

export function createKeyboardState(
  host: EngineHost,
  environment: Environment,
  output: CommandOutput,
): KeyboardState {
  const hasOwnStores =
    environment.isStorageAvailable && environment.platform !== 'app';
  return {
    output,
    mirror: createTextMirror(output),
    preferences: createPreferenceStore(
      hasOwnStores ? host.openStore('keyboard') : null,
    ),
    suggestions: hasOwnStores ? createSuggestionSource(host) : null,
    voice: null,
    timeMs: 0,
    isVisible: false,
    environment,
    settings: DEFAULT_SETTINGS,
    oneHandedMode: 'off',
    appearance: createAppearance(environment, DEFAULT_SETTINGS, 'off'),
    field: createFieldProfile('text'),
    guide: null,
    language: 'olchiki',
    page: 'letters',
    emojiView: null,
    voicePanel: null,
    popup: null,
    shift: 'off',
    lastShiftTapTimeMs: -Infinity,
    shiftPointerId: null,
    touch: null,
    lastEdit: null,
    typedLetterCount: 0,
  };
}

/** Keeps the `appearance` object if nothing changed, since it keys the panel cache. */
export function updateAppearance(state: KeyboardState): void {
  const { environment, settings, oneHandedMode } = state;
  const appearance = createAppearance(environment, settings, oneHandedMode);
  if (JSON.stringify(appearance) !== JSON.stringify(state.appearance)) {
    state.appearance = appearance;
    state.voicePanel = null;
  }
}

function createAppearance(
  environment: Environment,
  settings: Settings,
  oneHandedMode: Settings['oneHandedMode'],
): Appearance {
  return {
    geometry: createGeometry(
      environment,
      settings.keyboardHeight,
      oneHandedMode,
    ),
    palette: createPalette(
      isDarkTheme(settings.theme, environment.isDeviceDark),
      settings.highContrast,
    ),
    uiLanguage: settings.uiLanguage,
    strings: keyboardStrings[settings.uiLanguage],
  };
}

export function getLayoutOptions(state: KeyboardState): LayoutOptions {
  return {
    language: state.language,
    page: state.page,
    arrangement: state.settings.olChikiArrangement,
    fieldKind: state.field.kind,
    needsNextKeyboardKey: state.environment.needsNextKeyboardKey,
  };
}
