import { isWord } from '../../language/tokenizer';
import type { EngineHost } from '../protocol';
import { readClearCounter } from '../settings';
import { FORMAT_VERSION_KEY, type KeyValueStore } from '../storage';
import { LearnedBigrams } from './learnedBigrams';
import { LearnedWords, type WordUsage } from './learnedWords';
import { RemovedWords } from './removedWords';
import { TaughtWords } from './taughtWords';

export const MAX_WORD_COUNT = 20000;
export const MAX_BIGRAM_COUNT = 50000;
const MAX_TAUGHT_WORD_COUNT = 200;

const FORMAT_VERSION = '1';
/** The value of the settings' clear counter when this store was started. */
const CLEAR_COUNTER_KEY = 'clearCounter';

/** Everything that the keyboard learns, and its persistence. */
export class LearnedData {
  words!: LearnedWords;
  bigrams!: LearnedBigrams;
  removedWords!: RemovedWords;
  taughtWords!: TaughtWords;
  hasUnsavedChanges = false;

  private readonly store: KeyValueStore;
  private readonly settingsStore: KeyValueStore;
  private clearCounter: number;
  /** False while the store is new, cleared or of another format. */
  private isStoreCurrent = false;
  /** Removed words that the store may still hold. */
  private readonly wordsToPurge = new Set<string>();

  constructor(host: EngineHost) {
    this.store = host.openStore('learning');
    this.settingsStore = host.openStore('settings');
    this.clearCounter = readClearCounter(this.settingsStore);
    this.openTables();
  }

  /** `word` and `previousWord` are lowercase. */
  addWord(word: string, previousWord: string | null, usage: WordUsage): void {
    // A previous word that is not learned may be pasted, private or removed.
    if (
      previousWord !== null &&
      (!isWord(previousWord) || this.words.getCount(previousWord) > 0)
    ) {
      this.bigrams.addBigram(previousWord, word);
    }
    this.words.addWord(word, usage);
    this.hasUnsavedChanges = true;
  }

  removeWord(word: string): void {
    this.removedWords.add(word);
    this.taughtWords.removeWord(word);
    this.wordsToPurge.add(word);
    this.hasUnsavedChanges = true;
  }

  /** Discards everything if the user chose "Clear learned words" since the last call. */
  applyClearRequest(): void {
    const clearCounter = readClearCounter(this.settingsStore);
    if (clearCounter !== this.clearCounter) {
      this.clearCounter = clearCounter;
      this.wordsToPurge.clear();
      this.hasUnsavedChanges = false;
      this.openTables();
    }
  }

  save(timeMs: number): void {
    this.applyClearRequest();
    if (!this.hasUnsavedChanges) {
      return;
    }
    try {
      this.writeBatch(Math.floor(timeMs / 1000));
      this.hasUnsavedChanges = false;
    } catch {
      // The store is full or unavailable. The next save writes the batch again.
    }
  }

  private openTables(): void {
    const { store } = this;
    this.isStoreCurrent = this.hasCurrentHeader();
    if (!this.isStoreCurrent) {
      try {
        store.erase();
      } catch {
        // The first save erases again, and until then the store reads as empty.
      }
    }
    const currentStore: KeyValueStore = {
      ...store,
      getString: key => (this.isStoreCurrent ? store.getString(key) : null),
      getBytes: key => (this.isStoreCurrent ? store.getBytes(key) : null),
    };
    this.words = new LearnedWords(currentStore);
    this.bigrams = new LearnedBigrams(currentStore);
    this.removedWords = new RemovedWords(currentStore);
    this.taughtWords = new TaughtWords(currentStore);
  }

  private hasCurrentHeader(): boolean {
    return (
      this.store.getString(FORMAT_VERSION_KEY) === FORMAT_VERSION &&
      this.store.getString(CLEAR_COUNTER_KEY) === String(this.clearCounter)
    );
  }

  /** Replaces the store's file with one that holds only the header. */
  private resetStore(): void {
    this.store.erase();
    this.store.setString(FORMAT_VERSION_KEY, FORMAT_VERSION);
    this.store.setString(CLEAR_COUNTER_KEY, String(this.clearCounter));
    this.isStoreCurrent = true;
  }

  private writeBatch(timeSeconds: number): void {
    const { words, bigrams, taughtWords, wordsToPurge } = this;
    if (!this.hasCurrentHeader()) {
      this.resetStore();
    }
    if (wordsToPurge.size > 0) {
      this.removedWords.save();
      wordsToPurge.forEach(word => words.removeWord(word));
      bigrams.removeWords(wordsToPurge, Infinity);
    }
    const eviction = words.table.evictRows(MAX_WORD_COUNT);
    if (eviction.keys.size > 0) {
      bigrams.removeWords(eviction.keys, eviction.lastUsed);
      eviction.keys.forEach(word => taughtWords.removeWord(word));
    }
    bigrams.table.evictRows(MAX_BIGRAM_COUNT);
    taughtWords.table.evictRows(MAX_TAUGHT_WORD_COUNT);
    words.table.save(timeSeconds);
    bigrams.table.save(timeSeconds);
    taughtWords.table.save(timeSeconds);
    if (wordsToPurge.size > 0) {
      this.rewriteStore();
      wordsToPurge.clear();
    }
  }

  /** The store appends, so only a new file makes a removed word unreadable. */
  private rewriteStore(): void {
    const tables = [
      this.words.table,
      this.bigrams.table,
      this.taughtWords.table,
    ];
    // The copy of the store takes the memory that the shards had.
    tables.forEach(table => table.unloadShards(0));
    const keys = tables.flatMap(table => table.getStoreKeys());
    const values = keys.map(key => this.store.getBytes(key));
    this.resetStore();
    this.removedWords.save();
    values.forEach(
      (bytes, index) => bytes && this.store.setBytes(keys[index], bytes),
    );
  }
}
