import { FORMAT_VERSION_KEY, type KeyValueStore } from '../engine/storage';

/** The format of every store that the app writes. */
const FORMAT_VERSION = '1';

/** Writes `json` with the store's format version. Throws if the store rejects a write. */
export function writeVersionedJson(
  store: KeyValueStore,
  key: string,
  json: string,
): void {
  store.setString(FORMAT_VERSION_KEY, FORMAT_VERSION);
  store.setString(key, json);
}
