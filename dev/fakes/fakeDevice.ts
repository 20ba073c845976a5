import type { Settings } from '../../src/engine/settings';
import {
  createObservable,
  type WritableObservable,
} from '../../src/services/observable';
import type {
  InputMethodStatus,
  PlatformServices,
  Unsubscribe,
} from '../../src/services/platform';
import { createSettingsService } from '../../src/services/settings/settingsService';
import {
  createFakeSpeechService,
  type FakeSpeechService,
  type FakeSpeechSetup,
} from './fakeSpeech';
import { createMemoryStore, type MemoryStore } from './memoryStore';

export const STORE_NAMES = [
  'app',
  'notes',
  'notesBackup',
  'settings',
  'keyboard',
  'learning',
] as const;
export type StoreName = (typeof STORE_NAMES)[number];

/** The initial state of a fake device. It is JSON, so that a URL can carry it. */
export interface FakeDeviceOptions {
  platform?: PlatformServices['platform'];
  isDeviceDark?: boolean;
  inputMethodStatus?: InputMethodStatus;
  settings?: Partial<Settings>;
  storedValues?: Partial<Record<StoreName, Record<string, string>>>;
  speech?: Partial<FakeSpeechSetup>;
}

/** A phone's services, with its state exposed for tests and the preview's controls. */
export interface FakeDevice {
  services: PlatformServices;
  stores: Record<StoreName, MemoryStore>;
  speech: FakeSpeechService;
  isDeviceDark: WritableObservable<boolean>;
  isForeground: WritableObservable<boolean>;
  isSystemKeyboardVisible: WritableObservable<boolean>;
  inputMethodStatus: WritableObservable<InputMethodStatus>;
  /** The iOS transcript file; null if there is none. */
  transcriptJson: WritableObservable<string | null>;
  /** Opens the app with `url`, as the iOS keyboard does. */
  openUrl(url: string): void;
  appliedTheme: Settings['theme'] | null;
  copiedTexts: string[];
  sharedTexts: string[];
  playedClipNames: string[];
  audioStopCount: number;
}

function subscribeToValue<Value>(
  observable: WritableObservable<Value>,
): (listener: (value: Value) => void) => Unsubscribe {
  return listener =>
    observable.subscribe(() => listener(observable.getValue()));
}

function createStores({
  storedValues = {},
  settings,
}: FakeDeviceOptions): Record<StoreName, MemoryStore> {
  const stores = Object.fromEntries(
    STORE_NAMES.map(name => [name, createMemoryStore()]),
  ) as Record<StoreName, MemoryStore>;
  for (const name of STORE_NAMES) {
    Object.entries(storedValues[name] ?? {}).forEach(([key, value]) =>
      stores[name].setString(key, value),
    );
  }
  if (settings) {
    createSettingsService(stores.settings, null).updateSettings(settings);
  }
  return stores;
}

export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  const { platform = 'android' } = options;
  const stores = createStores(options);
  const speech = createFakeSpeechService(options.speech);
  const isDeviceDark = createObservable(options.isDeviceDark ?? false);
  const isForeground = createObservable(true);
  const isSystemKeyboardVisible = createObservable(false);
  const openedUrl = createObservable('');
  const transcriptJson = createObservable<string | null>(null);
  const inputMethodStatus = createObservable(
    options.inputMethodStatus ?? { isEnabled: false, isSelected: false },
  );

  const services: PlatformServices = {
    platform,
    stores,
    eraseLearningStore:
      platform === 'android' ? () => stores.learning.erase() : null,
    // The fake user completes each system screen at once.
    inputMethod: {
      getStatus: async () => inputMethodStatus.getValue(),
      subscribe: inputMethodStatus.subscribe,
      openSystemSettings: async () =>
        inputMethodStatus.setValue({
          ...inputMethodStatus.getValue(),
          isEnabled: true,
        }),
      showPicker: async () => {
        const { isEnabled } = inputMethodStatus.getValue();
        inputMethodStatus.setValue({ isEnabled, isSelected: isEnabled });
      },
    },
    appearance: {
      isDeviceDark: isDeviceDark.getValue,
      subscribe: isDeviceDark.subscribe,
      applyTheme: theme => {
        device.appliedTheme = theme;
      },
    },
    lifecycle: { subscribe: subscribeToValue(isForeground) },
    systemKeyboard: { subscribe: subscribeToValue(isSystemKeyboardVisible) },
    clipboard: { copyText: text => device.copiedTexts.push(text) },
    share: {
      shareText: async text => {
        device.sharedTexts.push(text);
      },
    },
    audio: {
      playClip: async clipName => {
        device.playedClipNames.push(clipName);
      },
      stop: () => {
        device.audioStopCount += 1;
      },
    },
    dictation:
      platform === 'ios'
        ? {
            speech,
            subscribeToUrls: subscribeToValue(openedUrl),
            writeTranscript: async json => transcriptJson.setValue(json),
            deleteTranscript: async () => transcriptJson.setValue(null),
          }
        : null,
  };

  const device: FakeDevice = {
    services,
    stores,
    speech,
    isDeviceDark,
    isForeground,
    isSystemKeyboardVisible,
    inputMethodStatus,
    transcriptJson,
    openUrl: openedUrl.setValue,
    appliedTheme: null,
    copiedTexts: [],
    sharedTexts: [],
    playedClipNames: [],
    audioStopCount: 0,
  };
  return device;
}
