import {
  createMMKV,
  deleteMMKV,
  type MMKV,
  type Mode,
} from 'react-native-mmkv';

import type { KeyValueStore } from '../engine/storage';

/** Opens the MMKV file `id` on first use. Every process that opens it must use the same `mode`. */
export function createMmkvStore(id: string, mode: Mode): KeyValueStore {
  let instance: MMKV | null = null;

  function getInstance(): MMKV {
    // By default, one damaged byte would discard the whole store.
    instance ??= createMMKV({ id, mode, recoveryStrategy: 'recover-on-error' });
    return instance;
  }

  return {
    getString: key => getInstance().getString(key) ?? null,
    setString: (key, value) => getInstance().set(key, value),
    getBytes: key => getInstance().getBuffer(key) ?? null,
    setBytes: (key, value) => getInstance().set(key, value),
    removeKey: key => getInstance().remove(key),
    erase() {
      // `clearAll` would leave old values readable in the file.
      instance = null;
      deleteMMKV(id);
    },
  };
}
