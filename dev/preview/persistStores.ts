import type { InputMethodStatus } from '../../src/services/platform';
import { STORE_NAMES, type FakeDevice } from '../fakes/fakeDevice';
import type { StoredValue } from '../fakes/memoryStore';

export const STORAGE_KEY = 'santali-keyboard-preview';

type SavedEntry = [key: string, value: string | number[]];

interface SavedDevice {
  stores?: Record<string, SavedEntry[]>;
  inputMethodStatus?: InputMethodStatus;
}

function encodeEntry([key, value]: [string, StoredValue]): SavedEntry {
  return [key, typeof value === 'string' ? value : [...new Uint8Array(value)]];
}

/** Restores the stores and the setup status from the browser's storage, and saves them when the page closes. */
export function persistStores({
  stores,
  isForeground,
  inputMethodStatus,
}: FakeDevice): void {
  const saved: SavedDevice = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '{}',
  );
  inputMethodStatus.setValue(
    saved.inputMethodStatus ?? inputMethodStatus.getValue(),
  );
  for (const name of STORE_NAMES) {
    for (const [key, value] of saved.stores?.[name] ?? []) {
      stores[name].values.set(
        key,
        typeof value === 'string' ? value : new Uint8Array(value).buffer,
      );
    }
  }
  window.addEventListener('pagehide', () => {
    isForeground.setValue(false);
    const entries = STORE_NAMES.map(name => [
      name,
      [...stores[name].values].map(encodeEntry),
    ]);
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({
        stores: Object.fromEntries(entries),
        inputMethodStatus: inputMethodStatus.getValue(),
      }),
    );
  });
}
