import {
  SETTING_OPTIONS,
  type Settings,
  type VoiceLanguage,
} from '../settings';
import {
  FORMAT_VERSION_KEY,
  readJson,
  stringifyAsciiJson,
  type KeyValueStore,
} from '../storage';

const FORMAT_VERSION = '1';

/** The contents of the `keyboard` store, one JSON value for each key. */
interface Preferences {
  lastLayout: 'olchiki' | 'english';
  /** Whether Santali is typed in Latin letters. */
  isRomanChosen: boolean;
  /** Most recent first. */
  recentEmoji: string[];
  /** 0 is the default yellow; 1 to 5 are the Fitzpatrick modifiers. */
  skinTone: number;
  /** The last choice made on the keyboard; null if there was none. */
  oneHandedMode: Settings['oneHandedMode'] | null;
  oneHandedModeChangedAtMs: number;
  /** The voice panel's last choice; null if there was none. */
  voiceLanguage: VoiceLanguage | null;
  voiceLanguageChangedAtMs: number;
  hasSeenVoiceNotice: boolean;
  /** The id of the last iOS transcript that was inserted or dismissed. */
  usedTranscriptId: string | null;
}

export interface PreferenceStore {
  readonly values: Readonly<Preferences>;
  /** Applies `changes` and writes them, with any deferred changes. */
  updateValues(changes: Partial<Preferences>): void;
  /** Applies `changes`, and leaves the write to the next `updateValues` or `saveValues`. */
  updateValuesDeferred(changes: Partial<Preferences>): void;
  saveValues(): void;
}

type PreferenceName = keyof Preferences;

const DEFAULT_PREFERENCES: Preferences = {
  lastLayout: 'olchiki',
  isRomanChosen: false,
  recentEmoji: [],
  skinTone: 0,
  oneHandedMode: null,
  oneHandedModeChangedAtMs: 0,
  voiceLanguage: null,
  voiceLanguageChangedAtMs: 0,
  hasSeenVoiceNotice: false,
  usedTranscriptId: null,
};

const VALIDATORS: Record<PreferenceName, (value: unknown) => boolean> = {
  lastLayout: isOneOf(['olchiki', 'english']),
  isRomanChosen: isOneOf([true, false]),
  recentEmoji: value =>
    Array.isArray(value) && value.every(item => typeof item === 'string'),
  skinTone: isOneOf([0, 1, 2, 3, 4, 5]),
  oneHandedMode: isOneOf(SETTING_OPTIONS.oneHandedMode),
  oneHandedModeChangedAtMs: Number.isFinite,
  voiceLanguage: isOneOf(SETTING_OPTIONS.voiceLanguage),
  voiceLanguageChangedAtMs: Number.isFinite,
  hasSeenVoiceNotice: isOneOf([true, false]),
  usedTranscriptId: value => typeof value === 'string',
};

function isOneOf(options: readonly unknown[]): (value: unknown) => boolean {
  return value => options.includes(value);
}

/** With a null `store`, the preferences start as the defaults and stay in memory. */
export function createPreferenceStore(
  store: KeyValueStore | null,
): PreferenceStore {
  const values = { ...DEFAULT_PREFERENCES, ...(store && readValues(store)) };
  const unsavedNames = new Set<PreferenceName>();

  function updateValuesDeferred(changes: Partial<Preferences>): void {
    Object.assign(values, changes);
    Object.keys(changes).forEach(name =>
      unsavedNames.add(name as PreferenceName),
    );
  }

  function saveValues(): void {
    if (!store || unsavedNames.size === 0) {
      return;
    }
    try {
      store.setString(FORMAT_VERSION_KEY, FORMAT_VERSION);
      unsavedNames.forEach(name =>
        store.setString(name, stringifyAsciiJson(values[name])),
      );
      unsavedNames.clear();
    } catch {
      // A full disk must not stop typing. The next save tries again.
    }
  }

  return {
    values,
    updateValues(changes) {
      updateValuesDeferred(changes);
      saveValues();
    },
    updateValuesDeferred,
    saveValues,
  };
}

function readValues(store: KeyValueStore): Partial<Preferences> {
  const names = Object.keys(VALIDATORS) as PreferenceName[];
  return Object.fromEntries(
    names
      .map(name => [name, readJson(store, name)] as const)
      .filter(([name, value]) => VALIDATORS[name](value)),
  );
}
