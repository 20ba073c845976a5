import { readJson, type KeyValueStore } from './storage';

const BOOLEAN_OPTIONS = [true, false] as const;

/** The valid values of each setting. The app builds its yup schema from this table. */
export const SETTING_OPTIONS = {
  theme: ['system', 'light', 'dark'],
  keySound: BOOLEAN_OPTIONS,
  vibration: BOOLEAN_OPTIONS,
  prediction: BOOLEAN_OPTIONS,
  voiceLanguage: ['sat', 'hi', 'en', 'bn', 'or'],
  /** Whether Hindi, English, Bengali and Odia speech is written in Ol Chiki. */
  transliterateVoice: BOOLEAN_OPTIONS,
  uiLanguage: ['en', 'sat'],
  olChikiArrangement: ['alphabet', 'phonetic'],
  keyboardHeight: ['short', 'medium', 'tall'],
  oneHandedMode: ['off', 'left', 'right'],
  highContrast: BOOLEAN_OPTIONS,
} as const;

export type SettingName = keyof typeof SETTING_OPTIONS;
export type Settings = {
  [Name in SettingName]: (typeof SETTING_OPTIONS)[Name][number];
};
export type UiLanguage = Settings['uiLanguage'];
export type VoiceLanguage = Settings['voiceLanguage'];

const SETTING_NAMES = Object.keys(SETTING_OPTIONS) as SettingName[];

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  keySound: false,
  vibration: true,
  prediction: true,
  voiceLanguage: 'sat',
  transliterateVoice: false,
  uiLanguage: 'en',
  olChikiArrangement: 'alphabet',
  keyboardHeight: 'medium',
  oneHandedMode: 'off',
  highContrast: false,
};

/** Keys of the `settings` store, which only the app writes. */
export const SETTINGS_STORE_KEYS = {
  /** A JSON object of `Settings`. */
  settings: 'settings',
  /** Incremented by "Clear learned words". */
  clearCounter: 'clearCounter',
  /** Epoch milliseconds of the last change to `voiceLanguage`. */
  voiceLanguageChangedAtMs: 'voiceLanguageChangedAtMs',
  /** Epoch milliseconds of the last change to `oneHandedMode`. */
  oneHandedModeChangedAtMs: 'oneHandedModeChangedAtMs',
} as const;

/** Reads the settings, with the default for each value that `isValid` rejects. */
export function readSettings(
  store: KeyValueStore,
  isValid: (name: SettingName, value: unknown) => boolean = isSettingOption,
): Settings {
  const stored = Object(readJson(store, SETTINGS_STORE_KEYS.settings));
  const validEntries = SETTING_NAMES.filter(name =>
    isValid(name, stored[name]),
  ).map(name => [name, stored[name]]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) };
}

function isSettingOption(name: SettingName, value: unknown): boolean {
  const options: readonly unknown[] = SETTING_OPTIONS[name];
  return options.includes(value);
}

/** Returns 0 for a missing or damaged value. */
function readNumber(store: KeyValueStore, key: string): number {
  return Number(store.getString(key)) || 0;
}

export function readClearCounter(store: KeyValueStore): number {
  return readNumber(store, SETTINGS_STORE_KEYS.clearCounter);
}

export function readVoiceLanguageChangeTimeMs(store: KeyValueStore): number {
  return readNumber(store, SETTINGS_STORE_KEYS.voiceLanguageChangedAtMs);
}

export function readOneHandedModeChangeTimeMs(store: KeyValueStore): number {
  return readNumber(store, SETTINGS_STORE_KEYS.oneHandedModeChangedAtMs);
}

export function isDarkTheme(
  theme: Settings['theme'],
  isDeviceDark: boolean,
): boolean {
  return theme === 'system' ? isDeviceDark : theme === 'dark';
}
