/** Stores that the keyboard opens. The names are the MMKV ids. */
export type KeyboardStoreName = 'settings' | 'keyboard' | 'learning';

/**
 * A synchronous key-value store. Reads return null for a missing key. Writes
 * throw when the value was not stored. Strings in keyboard stores are ASCII.
 */
export interface KeyValueStore {
  getString(key: string): string | null;
  setString(key: string, value: string): void;
  getBytes(key: string): ArrayBuffer | null;
  setBytes(key: string, value: ArrayBuffer): void;
  removeKey(key: string): void;
  /** Deletes the backing file, so that no old value stays readable. The store remains usable. */
  erase(): void;
}

/** Every store holds its format version under this key, as a decimal string. */
export const FORMAT_VERSION_KEY = 'formatVersion';

/** Every key press escapes the candidates, which repeat a few dozen characters. */
const escapesByCharacter: Record<string, string | undefined> = {};

function escapeCharacters(text: string): string {
  let escapedText = '';
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    escapesByCharacter[character] ??=
      '\\u' + text.charCodeAt(index).toString(16).padStart(4, '0');
    escapedText += escapesByCharacter[character];
  }
  return escapedText;
}

/** Serializes `value` with `\uXXXX` escapes for all non-ASCII characters. */
export function stringifyAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(/[\u007f-\uffff]+/g, escapeCharacters);
}

/** Returns the parsed value of `key`, or null if it is missing or not JSON. */
export function readJson(store: KeyValueStore, key: string): unknown {
  try {
    return JSON.parse(store.getString(key) ?? 'null');
  } catch {
    return null;
  }
}
