import type { Script } from '../../language/lexicon';
import { findLowerBound, type IndexRange } from '../prediction/indexRange';
import { MAX_LEARNED_COUNT } from '../prediction/score';
import { RangeStream, type WordStream } from '../prediction/wordStream';
import type { KeyValueStore } from '../storage';
import { ShardedTable } from './shardedTable';
import { ShardMergeStream } from './shardMergeStream';

const SHARD_NAME_LENGTH = 2;

/** All Latin letters of a word sort before it. */
const FIRST_OL_CHIKI_CHARACTER = '᱐';

export interface WordUsage {
  isBundled: boolean;
  /** Null if this use does not show the word's own case. */
  caseMask: number | null;
}

/**
 * The user's lowercase words, sharded by their first two characters. A word is
 * confirmed once it is bundled or used twice; until then `confirmedCount` is 0.
 */
export class LearnedWords {
  readonly table: ShardedTable<'confirmedCount' | 'caseMask'>;

  constructor(store: KeyValueStore) {
    this.table = new ShardedTable(store, {
      name: 'words',
      columnNames: ['count', 'lastUsed', 'confirmedCount', 'caseMask'],
      rankColumn: 'confirmedCount',
      maxLoadedShardCount: 128,
    });
  }

  addWord(word: string, { isBundled, caseMask }: WordUsage): void {
    this.table.updateRow(getShardName(word), word, (columns, index) => {
      const count = Math.min(columns.count[index] + 1, MAX_LEARNED_COUNT);
      columns.count[index] = count;
      columns.confirmedCount[index] = isBundled || count > 1 ? count : 0;
      columns.caseMask[index] = caseMask ?? columns.caseMask[index];
    });
  }

  removeWord(word: string): void {
    this.table.removeRows(getShardName(word), key => key === word);
  }

  getCount(word: string): number {
    return this.table.getShard(getShardName(word)).getValue(word, 'count');
  }

  getCaseMask(word: string): number {
    return this.table.getShard(getShardName(word)).getValue(word, 'caseMask');
  }

  isConfirmed(word: string): boolean {
    const shard = this.table.getShard(getShardName(word));
    return shard.getValue(word, 'confirmedCount') > 0;
  }

  getTotal(script: Script): number {
    const range = this.findShardRange(script);
    return this.table.getDirectory().sumColumn('countSum', range);
  }

  hasPrefix(prefix: string): boolean {
    const { keys } =
      prefix.length > SHARD_NAME_LENGTH
        ? this.table.getShard(getShardName(prefix))
        : this.table.getDirectory();
    const index = findLowerBound(keys, prefix, 0, keys.length);
    return index < keys.length && keys[index].startsWith(prefix);
  }

  /** `includesUnconfirmed` requires a `prefix` of two characters or more. */
  streamWords(
    script: Script,
    prefix: string,
    includesUnconfirmed: boolean,
  ): WordStream {
    if (prefix.length < SHARD_NAME_LENGTH) {
      return new ShardMergeStream(
        this.table,
        prefix === ''
          ? this.findShardRange(script)
          : this.table.getDirectory().findRange(prefix),
      );
    }
    const shard = this.table.getShard(getShardName(prefix));
    const column = includesUnconfirmed ? 'count' : 'confirmedCount';
    return new RangeStream(
      shard.createWordList(column, 0),
      shard.findRange(prefix),
    );
  }

  private findShardRange(script: Script): IndexRange {
    const { keys } = this.table.getDirectory();
    const boundary = findLowerBound(
      keys,
      FIRST_OL_CHIKI_CHARACTER,
      0,
      keys.length,
    );
    return script === 'latin'
      ? { start: 0, end: boundary }
      : { start: boundary, end: keys.length };
  }
}

function getShardName(word: string): string {
  return word.slice(0, SHARD_NAME_LENGTH);
}
