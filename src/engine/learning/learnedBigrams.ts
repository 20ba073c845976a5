import { RangeStream, type WordStream } from '../prediction/wordStream';
import type { KeyValueStore } from '../storage';
import { hashText } from './hash';
import { ShardedTable, type UsageColumn } from './shardedTable';

const SHARD_COUNT = 512;
const WORD_SEPARATOR = ' ';

/** The words that the user typed after one previous word. */
interface Successors {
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
      maxLoadedShardCount: 48,
    });
  }

  addBigram(previousWord: string, word: string): void {
    this.table.updateRow(
      getShardName(previousWord),
      previousWord + WORD_SEPARATOR + word,
      (columns, index) => columns.count[index]++,
    );
  }

  getCount(previousWord: string, word: string): number {
    return this.table
      .getShard(getShardName(previousWord))
      .getValue(previousWord + WORD_SEPARATOR + word, 'count');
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
        new RangeStream(list, shard.findRange(keyPrefix + prefix)),
    };
  }

  /**
   * Removes each bigram that has one of `words` on either side. None of them was
   * used after `lastUsed`, so only a shard with a row that old can hold one as a
   * next word.
   */
  removeWords(words: ReadonlySet<string>, lastUsed: number): void {
    const shardNames = new Set([
      ...[...words].map(getShardName),
      ...this.table.findShardsUsedBy(lastUsed),
    ]);
    for (const shardName of shardNames) {
      this.table.removeRows(shardName, key => {
        const position = key.indexOf(WORD_SEPARATOR);
        return (
          words.has(key.slice(0, position)) ||
          words.has(key.slice(position + 1))
        );
      });
    }
  }
}

function getShardName(previousWord: string): string {
  return String.fromCharCode(0x100 + (hashText(previousWord) % SHARD_COUNT));
}
