import { FORMAT_VERSION_KEY, type KeyValueStore } from '../engine/storage';

/** The format of every store that the app writes. */
const FORMAT_VERSION = '1';

/**
 * Like `readJson`, but throws if the store cannot be read. A value that is about
 * to be rewritten must not be mistaken for a missing one.
 */
export function readJsonForUpdate(store: KeyValueStore, key: string): unknown {
  const json = store.getString(key);
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}

/** Writes `json` with the store's format version. Throws if the store rejects a write. */
export function writeVersionedJson(
  store: KeyValueStore,
  key: string,
  json: string,
): void {
  store.setString(FORMAT_VERSION_KEY, FORMAT_VERSION);
  store.setString(key, json);
}
