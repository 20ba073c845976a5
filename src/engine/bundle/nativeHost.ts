import type { EngineHost, NativeHostFunctions } from '../protocol';
import type { KeyboardStoreName, KeyValueStore } from '../storage';

/** Adapts the functions of a native host, which report a failed write as false. */
export function createEngineHost(native: NativeHostFunctions): EngineHost {
  return {
    openStore: storeName => createStore(native, storeName),
    loadModel: name => native.loadModel(name) ?? null,
  };
}

function createStore(
  native: NativeHostFunctions,
  storeName: KeyboardStoreName,
): KeyValueStore {
  function checkWrite(isWritten: boolean): void {
    if (!isWritten) {
      throw new Error(`Cannot write to store "${storeName}"`);
    }
  }

  // JavaScriptCore bridges Swift's nil as undefined.
  return {
    getString: key => native.getString(storeName, key) ?? null,
    getBytes: key => native.getBytes(storeName, key) ?? null,
    setString: (key, value) =>
      checkWrite(native.setString(storeName, key, value)),
    setBytes: (key, value) =>
      checkWrite(native.setBytes(storeName, key, value)),
    removeKey: key => checkWrite(native.removeKey(storeName, key)),
    erase: () => checkWrite(native.eraseStore(storeName)),
  };
}
