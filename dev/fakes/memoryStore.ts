import type { KeyValueStore } from '../../src/engine/storage';

export type StoredValue = string | ArrayBuffer;

export interface MemoryStore extends KeyValueStore {
  readonly values: Map<string, StoredValue>;
  /** Every write since the last `erase`, in order, as MMKV's append-only file keeps them. */
  readonly writeLog: { key: string; value: StoredValue }[];
  /** While true, writes throw, as on a full disk. */
  isFull: boolean;
}

export function createMemoryStore(): MemoryStore {
  function writeValue(key: string, value: StoredValue): void {
    if (store.isFull) {
      throw new Error(`Cannot write key "${key}": the store is full`);
    }
    store.values.set(key, value);
    store.writeLog.push({ key, value });
  }

  const store: MemoryStore = {
    values: new Map(),
    writeLog: [],
    isFull: false,
    getString(key) {
      const value = store.values.get(key);
      return typeof value === 'string' ? value : null;
    },
    setString: writeValue,
    getBytes(key) {
      const value = store.values.get(key);
      return typeof value === 'object' ? value.slice(0) : null;
    },
    setBytes: (key, value) => writeValue(key, value.slice(0)),
    removeKey(key) {
      store.values.delete(key);
    },
    erase() {
      store.values.clear();
      store.writeLog.length = 0;
    },
  };
  return store;
}
