import type { EngineHost } from './protocol';
import type { KeyboardStoreName, KeyValueStore } from './storage';

/**
 * Returns `host` with a failed read as a missing value, so that typing goes on.
 * The engine would then treat intact data as missing and overwrite it, so after
 * a failed read all stores reject writes until the next engine starts.
 */
export function createFaultTolerantHost(host: EngineHost): EngineHost {
  let hasReadFailed = false;

  function tryRead<Value>(readValue: () => Value | null): Value | null {
    try {
      return readValue();
    } catch {
      hasReadFailed = true;
      return null;
    }
  }

  function openStore(name: KeyboardStoreName): KeyValueStore {
    const store = tryRead(() => host.openStore(name));

    function getWritableStore(): KeyValueStore {
      if (!store || hasReadFailed) {
        throw new Error(`Cannot write to store "${name}" after a failed read`);
      }
      return store;
    }

    return {
      getString: key => store && tryRead(() => store.getString(key)),
      getBytes: key => store && tryRead(() => store.getBytes(key)),
      setString: (key, value) => getWritableStore().setString(key, value),
      setBytes: (key, value) => getWritableStore().setBytes(key, value),
      removeKey: key => getWritableStore().removeKey(key),
      erase: () => getWritableStore().erase(),
    };
  }

  return {
    openStore,
    loadModel(name) {
      try {
        return host.loadModel(name);
      } catch {
        return null;
      }
    },
  };
}
