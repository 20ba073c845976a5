import { streamRange, type WordStream } from '../prediction/wordStream';
import type { KeyValueStore } from '../storage';
import { hashText } from './hash';
import { ShardedTable, type UsageColumn } from './shardedTable';

const SHARD_COUNT = 512;
const WORD_SEPARATOR = ' ';

/** The words that the user typed after one previous word. */
export interface Successors {
  total: number;
  getCount(word: string): number;
  streamWords(prefix: string): WordStream;
}

/** The user's bigrams, keyed by both words and sharded by the previous word's hash. */
export class LearnedBigrams {
  readonly table: ShardedTable<UsageColumn>;

  constructor(store: KeyValueStore) {
    this.table = new ShardedTable(store, {
      name: 'bigrams',
      columnNames: ['count', 'lastUsed'],
      rankColumn: 'count',
    });
  }

  addBigram(previousWord: string, word: string): void {
    this.table.updateRow(
      getShardName(previousWord),
      previousWord + WORD_SEPARATOR + word,
      (columns, index) => columns.count[index]++,
    );
  }

  /** The result is valid until the table changes. */
  getSuccessors(previousWord: string): Successors {
    const shard = this.table.getShard(getShardName(previousWord));
    const keyPrefix = previousWord + WORD_SEPARATOR;
    const list = shard.createWordList('count', keyPrefix.length);
    return {
      total: shard.sumColumn('count', shard.findRange(keyPrefix)),
      getCount: word => shard.getValue(keyPrefix + word, 'count'),
      streamWords: prefix =>
        streamRange(list, shard.findRange(keyPrefix + prefix)),
    };
  }

  /** Removes each bigram that has one of `words` on either side. */
  removeWords(words: ReadonlySet<string>): void {
    this.table.removeRows(({ keys }, index) => {
      const [previousWord, word] = keys[index].split(WORD_SEPARATOR);
      return words.has(previousWord) || words.has(word);
    });
  }
}

function getShardName(previousWord: string): string {
  return String.fromCharCode(0x100 + (hashText(previousWord) % SHARD_COUNT));
}
