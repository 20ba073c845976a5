import type { KeyValueStore } from '../storage';
import { Table } from './table';

/** `lastUsed` is in epoch seconds. */
export type UsageColumn = 'count' | 'lastUsed';

type UsageRows = Pick<Table<UsageColumn>, 'keys' | 'columns'>;

const DIRECTORY_COLUMNS = ['rowCount', 'countSum', 'maxRankCount'] as const;
type Directory = Table<(typeof DIRECTORY_COLUMNS)[number]>;

/** The `lastUsed` of a row until its batch is saved. */
const UNSAVED = 0xffffffff;
const COUNT_RANGE = 2 ** 20;

export interface TableSchema<Column extends string> {
  /** The directory's key in the store, and the beginning of each shard's key. */
  name: string;
  columnNames: readonly (Column | UsageColumn)[];
  /** The column whose maximum the directory holds for each shard. */
  rankColumn: Column | UsageColumn;
}

/**
 * A table of counts, stored in shards that load on demand and save separately.
 * A directory summarizes each shard, so that totals need no shard.
 */
export class ShardedTable<Column extends string> {
  private directory: Directory | null = null;
  private readonly shards = new Map<string, Table<Column | UsageColumn>>();
  private readonly unsavedShardNames = new Set<string>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly schema: TableSchema<Column>,
  ) {}

  getDirectory(): Directory {
    return (this.directory ??= new Table(
      DIRECTORY_COLUMNS,
      this.store.getBytes(this.schema.name),
    ));
  }

  getShard(shardName: string): Table<Column | UsageColumn> {
    let shard = this.shards.get(shardName);
    if (!shard) {
      const bytes = this.store.getBytes(this.getStoreKey(shardName));
      shard = new Table(this.schema.columnNames, bytes);
      this.shards.set(shardName, shard);
    }
    return shard;
  }

  /** Adds or updates the row of `key`, and marks it as used in this batch. */
  updateRow(
    shardName: string,
    key: string,
    update: (
      columns: Record<Column | UsageColumn, Uint32Array>,
      index: number,
    ) => void,
  ): void {
    const shard = this.getShard(shardName);
    const index = shard.ensureRow(key);
    shard.columns.lastUsed[index] = UNSAVED;
    update(shard.columns, index);
    this.recordChange(shardName);
  }

  /** Removes the rows that `shouldRemove` selects, and returns their keys. */
  removeRows(
    shouldRemove: (shard: UsageRows, index: number) => boolean,
  ): string[] {
    return [...this.getDirectory().keys].flatMap(shardName => {
      const shard = this.getShard(shardName);
      const indexes: number[] = [];
      for (let index = 0; index < shard.keys.length; index++) {
        if (shouldRemove(shard, index)) {
          indexes.push(index);
        }
      }
      const keys = indexes.map(index => shard.keys[index]);
      if (indexes.length > 0) {
        shard.removeRows(indexes);
        this.recordChange(shardName);
      }
      return keys;
    });
  }

  getRowCount(): number {
    const directory = this.getDirectory();
    return directory.sumColumn('rowCount', directory.findRange(''));
  }

  /** Keeps the `keptRowCount` most recently used rows, and returns the other keys. */
  evictRows(keptRowCount: number): string[] {
    const priorities: number[] = [];
    for (const shardName of [...this.getDirectory().keys]) {
      const shard = this.getShard(shardName);
      // A damaged shard is empty, whatever the directory says.
      this.summarizeShard(shardName);
      shard.keys.forEach((_, index) =>
        priorities.push(getPriority(shard, index)),
      );
    }
    const evictedCount = Math.max(0, priorities.length - keptRowCount);
    const evicted = Float64Array.from(priorities)
      .sort()
      .subarray(0, evictedCount);
    const cutoff = evicted[evictedCount - 1];
    let tiedRowCount = evictedCount - evicted.indexOf(cutoff);
    return this.removeRows((shard, index) => {
      const priority = getPriority(shard, index);
      return priority < cutoff || (priority === cutoff && tiedRowCount-- > 0);
    });
  }

  /** Loads every shard and marks it as unsaved, so that the store can be erased. */
  markAllUnsaved(): void {
    for (const shardName of this.getDirectory().keys) {
      this.getShard(shardName);
      this.unsavedShardNames.add(shardName);
    }
  }

  /** Writes the changed shards in sorted order. After a throw, the rest stay unsaved. */
  save(timeSeconds: number): void {
    if (this.unsavedShardNames.size === 0) {
      return;
    }
    for (const shardName of [...this.unsavedShardNames].sort()) {
      const shard = this.getShard(shardName);
      const { lastUsed } = shard.columns;
      for (
        let index = lastUsed.indexOf(UNSAVED);
        index >= 0;
        index = lastUsed.indexOf(UNSAVED, index + 1)
      ) {
        lastUsed[index] = timeSeconds;
      }
      if (shard.keys.length > 0) {
        this.store.setBytes(this.getStoreKey(shardName), shard.encode());
      } else {
        this.store.removeKey(this.getStoreKey(shardName));
      }
    }
    this.store.setBytes(this.schema.name, this.getDirectory().encode());
    this.unsavedShardNames.clear();
  }

  /** Frees the memory of all shards. Call only after `save` succeeded. */
  unloadShards(): void {
    this.shards.clear();
  }

  private recordChange(shardName: string): void {
    this.unsavedShardNames.add(shardName);
    this.summarizeShard(shardName);
  }

  private summarizeShard(shardName: string): void {
    const shard = this.getShard(shardName);
    const directory = this.getDirectory();
    const index = directory.ensureRow(shardName);
    const range = { start: 0, end: shard.keys.length };
    if (range.end === 0) {
      directory.removeRows([index]);
      return;
    }
    const ranks = shard.createWordList(this.schema.rankColumn, 0);
    const { rowCount, countSum, maxRankCount } = directory.columns;
    rowCount[index] = range.end;
    countSum[index] = shard.sumColumn('count', range);
    maxRankCount[index] = ranks.getValue(ranks.findMaxIndex(0, range.end));
  }

  /** Keys in the store are ASCII. */
  private getStoreKey(shardName: string): string {
    const codes = shardName
      .split('')
      .map(character => character.charCodeAt(0).toString(16));
    return `${this.schema.name}/${codes.join('-')}`;
  }
}

/** Orders rows by `lastUsed`, and the rows of one batch by `count`. */
function getPriority({ columns }: UsageRows, index: number): number {
  return (
    columns.lastUsed[index] * COUNT_RANGE +
    Math.min(columns.count[index], COUNT_RANGE - 1)
  );
}
