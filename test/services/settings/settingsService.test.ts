import { createMemoryStore } from '../../../dev/fakes/memoryStore';
import {
  DEFAULT_SETTINGS,
  readClearCounter,
  readSettings,
  readVoiceLanguageChangeTimeMs,
} from '../../../src/engine/settings';
import { createSettingsService } from '../../../src/services/settings/settingsService';
import { runWithFailingReads } from '../storeFaults';

function loadSettings(json) {
  const store = createMemoryStore();
  store.setString('settings', json);
  return createSettingsService(store, null).settings.getValue();
}

it.each(['purple', 1, null, 'true', ['dark']])(
  'resets only the values that are %j',
  value => {
    const json = JSON.stringify({
      theme: value,
      keySound: value,
      uiLanguage: 'sat',
    });
    expect(loadSettings(json)).toEqual({
      ...DEFAULT_SETTINGS,
      uiLanguage: 'sat',
    });
  },
);

it.each(['', '{"theme', 'null', '[]'])(
  'uses the defaults for the stored text %j',
  json => {
    expect(loadSettings(json)).toEqual(DEFAULT_SETTINGS);
  },
);

it('stores a change where the keyboard reads it', () => {
  const store = createMemoryStore();
  createSettingsService(store, null).updateSettings({ keyboardHeight: 'tall' });
  expect(readSettings(store).keyboardHeight).toBe('tall');
});

it('records when the voice language changed', () => {
  const store = createMemoryStore();
  createSettingsService(store, null, () => 1234).updateSettings({
    voiceLanguage: 'hi',
  });
  expect(readVoiceLanguageChangeTimeMs(store)).toBe(1234);
});

it('records when the one-handed mode changed', () => {
  const store = createMemoryStore();
  createSettingsService(store, null, () => 1234).updateSettings({
    oneHandedMode: 'off',
  });
  expect(store.getString('oneHandedModeChangedAtMs')).toBe('1234');
});

it('keeps the old value if the write fails', () => {
  const store = createMemoryStore();
  const service = createSettingsService(store, null);
  store.isFull = true;
  expect(() => service.updateSettings({ theme: 'dark' })).toThrow();
  expect(service.settings.getValue().theme).toBe('system');
});

it('increments the clear counter before it erases the learning store', () => {
  const store = createMemoryStore();
  const countersAtErase = [];
  const service = createSettingsService(store, () =>
    countersAtErase.push(readClearCounter(store)),
  );
  service.clearLearnedWords();
  service.clearLearnedWords();
  expect(countersAtErase).toEqual([1, 2]);
});

it('erases the learning store even on a full disk', () => {
  const store = Object.assign(createMemoryStore(), { isFull: true });
  const eraseLearningStore = jest.fn();
  expect(
    createSettingsService(store, eraseLearningStore).clearLearnedWords,
  ).toThrow();
  expect(eraseLearningStore).toHaveBeenCalledTimes(1);
});

describe('after a start at which the store could not be read', () => {
  function restartWithFailingReads() {
    const store = createMemoryStore();
    createSettingsService(store, null).updateSettings({ uiLanguage: 'sat' });
    const service = runWithFailingReads(store, () =>
      createSettingsService(store, null),
    );
    return { store, service };
  }

  it('keeps the stored settings when another one changes', () => {
    const { store, service } = restartWithFailingReads();
    service.updateSettings({ theme: 'dark' });
    expect(readSettings(store)).toMatchObject({
      uiLanguage: 'sat',
      theme: 'dark',
    });
  });

  it('rejects a change while reads still fail', () => {
    const { store, service } = restartWithFailingReads();
    expect(() =>
      runWithFailingReads(store, () =>
        service.updateSettings({ theme: 'dark' }),
      ),
    ).toThrow('Cannot read key "settings"');
  });
});
