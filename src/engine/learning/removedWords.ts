import { readJson, type KeyValueStore } from '../storage';
import { hashText } from './hash';

const STORE_KEY = 'removedWords';

/** The words that the user removed. Only their hashes are stored. */
export class RemovedWords {
  private readonly hashes: Set<number>;

  constructor(private readonly store: KeyValueStore) {
    const stored = readJson(store, STORE_KEY);
    this.hashes = new Set(
      Array.isArray(stored) ? stored.filter(Number.isInteger) : [],
    );
  }

  has(word: string): boolean {
    return this.hashes.size > 0 && this.hashes.has(hashText(word));
  }

  add(word: string): void {
    this.hashes.add(hashText(word));
  }

  save(): void {
    const hashes = [...this.hashes].sort((first, second) => first - second);
    this.store.setString(STORE_KEY, JSON.stringify(hashes));
  }
}
