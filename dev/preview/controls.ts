import type { FakeSpeechSetup } from '../fakes/fakeSpeech';
import { DEFAULT_SPEECH_SCRIPTS, replaceScripts } from '../fakes/fakeSpeech';
import { FIELD_PRESETS, type FieldKind } from '../headless/fieldPresets';
import type { PreviewApi } from './previewOptions';

type ApplyChoice = (preview: PreviewApi) => void;

function setSpeech(changes: Partial<FakeSpeechSetup>): ApplyChoice {
  return ({ device }) => Object.assign(device.speech.setup, changes);
}

function setStorageFull(isFull: boolean): ApplyChoice {
  return ({ device }) =>
    Object.values(device.stores).forEach(store =>
      Object.assign(store, { isFull }),
    );
}

const FIELD_KINDS = Object.keys(FIELD_PRESETS) as FieldKind[];

/** The preview page's menus. The first choice of each is the device's initial state. */
export const CONTROLS: Record<string, Record<string, ApplyChoice>> = {
  'Field type': {
    'As the app asks': preview => preview.setFieldKind(undefined),
    ...Object.fromEntries(
      FIELD_KINDS.map(kind => [
        kind,
        (preview: PreviewApi) => preview.setFieldKind(kind),
      ]),
    ),
  },
  'Device theme': {
    Light: ({ device }) => device.isDeviceDark.setValue(false),
    Dark: ({ device }) => device.isDeviceDark.setValue(true),
  },
  'Text size': {
    Default: preview => preview.setFontScale(1),
    Large: preview => preview.setFontScale(1.3),
  },
  Network: {
    Online: setSpeech({ isOnline: true }),
    Offline: setSpeech({ isOnline: false }),
  },
  'Microphone permission': {
    Granted: setSpeech({ hasPermission: true }),
    'Not asked yet': setSpeech({
      hasPermission: false,
      grantsPermission: true,
    }),
    Refused: setSpeech({ hasPermission: false, grantsPermission: false }),
  },
  'Speech recognizer': {
    'Hears a sentence': setSpeech({
      hasRecognizer: true,
      scripts: DEFAULT_SPEECH_SCRIPTS,
    }),
    'Hears nothing': setSpeech({
      hasRecognizer: true,
      scripts: replaceScripts({ partials: [] }),
    }),
    Fails: setSpeech({
      hasRecognizer: true,
      scripts: replaceScripts({ partials: [], error: 'failed' }),
    }),
    'Supports no language': setSpeech({ hasRecognizer: true, scripts: {} }),
    Missing: setSpeech({ hasRecognizer: false }),
  },
  Storage: { Available: setStorageFull(false), Full: setStorageFull(true) },
};
