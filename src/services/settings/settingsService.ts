import { mixed } from 'yup';

import {
  readClearCounter,
  readSettings,
  SETTING_OPTIONS,
  SETTINGS_STORE_KEYS,
  type SettingName,
  type Settings,
} from '../../engine/settings';
import type { KeyValueStore } from '../../engine/storage';
import { createObservable, type Observable } from '../observable';
import { writeVersionedJson } from '../versionedStore';

/** Both methods throw if the store rejects a read or a write. */
interface SettingsService {
  settings: Observable<Settings>;
  updateSettings(changes: Partial<Settings>): void;
  clearLearnedWords(): void;
}

function isValidSetting(name: SettingName, value: unknown): boolean {
  const options: readonly (string | boolean)[] = SETTING_OPTIONS[name];
  return mixed().oneOf(options).required().isValidSync(value);
}

export function createSettingsService(
  store: KeyValueStore,
  eraseLearningStore: (() => void) | null,
  getTimeMs: () => number = Date.now,
): SettingsService {
  const settings = createObservable(readSettings(store, isValidSetting));

  function writeValue(key: string, value: unknown): void {
    writeVersionedJson(store, key, JSON.stringify(value));
  }

  return {
    settings,
    updateSettings(changes) {
      // Throws if the store cannot be read, where `readSettings` would return the defaults.
      store.getString(SETTINGS_STORE_KEYS.settings);
      const updatedSettings = {
        ...readSettings(store, isValidSetting),
        ...changes,
      };
      if (changes.voiceLanguage) {
        writeValue(SETTINGS_STORE_KEYS.voiceLanguageChangedAtMs, getTimeMs());
      }
      if (changes.oneHandedMode) {
        writeValue(SETTINGS_STORE_KEYS.oneHandedModeChangedAtMs, getTimeMs());
      }
      writeValue(SETTINGS_STORE_KEYS.settings, updatedSettings);
      settings.setValue(updatedSettings);
    },
    clearLearnedWords() {
      // The counter goes first: a running keyboard checks it before each write.
      try {
        writeValue(
          SETTINGS_STORE_KEYS.clearCounter,
          readClearCounter(store) + 1,
        );
      } finally {
        // Erasing needs no free space, so a full disk does not keep the words.
        eraseLearningStore?.();
      }
    },
  };
}
