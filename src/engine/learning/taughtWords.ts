import { RangeStream } from '../prediction/wordStream';
import type { KeyValueStore } from '../storage';
import { ShardedTable, type UsageColumn } from './shardedTable';

/**
 * The new words that the user typed three times, sharded by their first
 * character. `lastUsed` is the batch of the third use.
 */
export class TaughtWords {
  readonly table: ShardedTable<UsageColumn>;

  constructor(store: KeyValueStore) {
    this.table = new ShardedTable(store, {
      name: 'taughtWords',
      columnNames: ['count', 'lastUsed'],
      rankColumn: 'count',
      maxLoadedShardCount: 8,
    });
  }

  addWord(word: string): void {
    this.table.updateRow(word[0], word, (columns, index) => {
      columns.count[index] = 1;
    });
  }

  removeWord(word: string): void {
    this.table.removeRows(word[0], key => key === word);
  }

  /** Returns null if no word begins with the non-empty `prefix`. Ties are alphabetical. */
  findLatestWord(prefix: string): string | null {
    const shard = this.table.getShard(prefix[0]);
    const stream = new RangeStream(
      shard.createWordList('lastUsed', 0),
      shard.findRange(prefix),
    );
    return stream.value > 0 ? stream.getWord() : null;
  }
}
