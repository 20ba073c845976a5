import type { EngineHost } from '../../engine/protocol';
import type { KeyValueStore } from '../../engine/storage';

const NULL_STORE: KeyValueStore = {
  getString: () => null,
  setString: () => {},
  getBytes: () => null,
  setBytes: () => {},
  removeKey: () => {},
  erase: () => {},
};

/** The keyboard inside the app reads the settings, stores nothing and loads no model. */
export function createAppEngineHost(settingsStore: KeyValueStore): EngineHost {
  return {
    openStore: name => (name === 'settings' ? settingsStore : NULL_STORE),
    loadModel: () => null,
  };
}
