import type { KeyValueStore } from '../storage';
import { getMaximum, getMinimum, Table } from './table';

/** `lastUsed` is in epoch seconds. */
export type UsageColumn = 'count' | 'lastUsed';

const DIRECTORY_COLUMNS = [
  'rowCount',
  'countSum',
  'maxRankCount',
  'minLastUsed',
] as const;
type Directory = Table<(typeof DIRECTORY_COLUMNS)[number]>;

type Shard<Column extends string> = Table<Column | UsageColumn>;

/** The `lastUsed` of a row until its batch is saved. */
const UNSAVED = 0xffffffff;

interface TableSchema<Column extends string> {
  /** The directory's key in the store, and the beginning of each shard's key. */
  name: string;
  columnNames: readonly (Column | UsageColumn)[];
  /** The column whose maximum the directory holds for each shard. */
  rankColumn: Column | UsageColumn;
  /** Bounds the memory of decoded shards, apart from the unsaved ones. */
  maxLoadedShardCount: number;
}

interface Eviction {
  keys: Set<string>;
  /** The latest `lastUsed` among the removed rows. */
  lastUsed: number;
}

/**
 * A table of counts, stored in shards that load on demand and save separately.
 * A directory summarizes each shard, so that totals need no shard.
 */
export class ShardedTable<Column extends string> {
  private directory: Directory | null = null;
  /** In the order of use. */
  private readonly savedShards = new Map<string, Shard<Column>>();
  /** The most recently used shard, which needs no reordering in `savedShards`. */
  private lastShardName = '';
  private readonly unsavedShards = new Map<string, Shard<Column>>();

  constructor(
    private readonly store: KeyValueStore,
    readonly schema: TableSchema<Column>,
  ) {}

  getDirectory(): Directory {
    return (this.directory ??= new Table(
      DIRECTORY_COLUMNS,
      this.store.getBytes(this.schema.name),
    ));
  }

  getShard(shardName: string): Shard<Column> {
    return this.unsavedShards.get(shardName) ?? this.getSavedShard(shardName);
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
    const { count, lastUsed } = shard.columns;
    const previousCount = count[index];
    lastUsed[index] = UNSAVED;
    update(shard.columns, index);
    this.markUnsaved(shardName);

    // A key press must not scan the shard. `minLastUsed` stays a lower bound.
    const directory = this.getDirectory();
    const shardIndex = directory.ensureRow(shardName);
    const { rowCount, countSum, maxRankCount } = directory.columns;
    rowCount[shardIndex] = shard.keys.length;
    countSum[shardIndex] += count[index] - previousCount;
    maxRankCount[shardIndex] = Math.max(
      maxRankCount[shardIndex],
      shard.columns[this.schema.rankColumn][index],
    );
  }

  removeRows(shardName: string, shouldRemove: (key: string) => boolean): void {
    const shard = this.getShard(shardName);
    const rowCount = shard.keys.length;
    for (let index = rowCount - 1; index >= 0; index--) {
      if (shouldRemove(shard.keys[index])) {
        shard.removeRow(index);
      }
    }
    if (shard.keys.length < rowCount) {
      this.recordChange(shardName);
    }
  }

  /** Returns the names of the shards that have a row not used after `lastUsed`. */
  findShardsUsedBy(lastUsed: number): string[] {
    const { keys, columns } = this.getDirectory();
    return keys.filter((_, index) => columns.minLastUsed[index] <= lastUsed);
  }

  getRowCount(): number {
    const directory = this.getDirectory();
    return directory.sumColumn('rowCount', directory.findRange(''));
  }

  /** Removes the least recently used rows beyond `maxRowCount`. */
  evictRows(maxRowCount: number): Eviction {
    const directory = this.getDirectory();
    const eviction: Eviction = { keys: new Set(), lastUsed: 0 };
    let excessCount = this.getRowCount() - maxRowCount;
    while (excessCount > 0) {
      const { minLastUsed } = directory.columns;
      const lastUsed = getMinimum(minLastUsed);
      const shardIndex = minLastUsed.indexOf(lastUsed);
      const shardName = directory.keys[shardIndex];
      const shard = this.getShard(shardName);
      const index = shard.columns.lastUsed.indexOf(lastUsed);
      // Otherwise the summary was outdated, and `recordChange` corrects it.
      if (index >= 0) {
        eviction.keys.add(shard.keys[index]);
        eviction.lastUsed = lastUsed;
        shard.removeRow(index);
      }
      excessCount -= directory.columns.rowCount[shardIndex] - shard.keys.length;
      this.recordChange(shardName);
    }
    return eviction;
  }

  /** Returns the keys in the store that hold this table. */
  getStoreKeys(): string[] {
    const shardKeys = this.getDirectory().keys.map(name =>
      this.getStoreKey(name),
    );
    return [...shardKeys, this.schema.name];
  }

  /** Writes the changed shards in sorted order. After a throw, the rest stay unsaved. */
  save(timeSeconds: number): void {
    if (this.unsavedShards.size === 0) {
      return;
    }
    for (const shardName of [...this.unsavedShards.keys()].sort()) {
      const shard = this.getShard(shardName);
      const { lastUsed } = shard.columns;
      for (
        let index = lastUsed.indexOf(UNSAVED);
        index >= 0;
        index = lastUsed.indexOf(UNSAVED, index + 1)
      ) {
        lastUsed[index] = timeSeconds;
      }
      this.summarizeShard(shardName);
      if (shard.keys.length > 0) {
        this.store.setBytes(this.getStoreKey(shardName), shard.encode());
      } else {
        this.store.removeKey(this.getStoreKey(shardName));
      }
    }
    this.store.setBytes(this.schema.name, this.getDirectory().encode());
    this.unsavedShards.forEach((shard, name) =>
      this.savedShards.set(name, shard),
    );
    this.unsavedShards.clear();
  }

  /** Unloads the least recently used of the saved shards, until `keptCount` remain. */
  unloadShards(keptCount: number): void {
    while (this.savedShards.size > keptCount) {
      this.savedShards.delete(this.savedShards.keys().next().value!);
    }
  }

  private getSavedShard(shardName: string): Shard<Column> {
    let shard = this.savedShards.get(shardName);
    if (shard && shardName === this.lastShardName) {
      return shard;
    }
    if (!shard) {
      this.unloadShards(this.schema.maxLoadedShardCount);
      const bytes = this.store.getBytes(this.getStoreKey(shardName));
      shard = new Table(this.schema.columnNames, bytes);
    }
    this.savedShards.delete(shardName);
    this.savedShards.set(shardName, shard);
    this.lastShardName = shardName;
    return shard;
  }

  private markUnsaved(shardName: string): void {
    this.unsavedShards.set(shardName, this.getShard(shardName));
    this.savedShards.delete(shardName);
  }

  private recordChange(shardName: string): void {
    this.markUnsaved(shardName);
    this.summarizeShard(shardName);
  }

  private summarizeShard(shardName: string): void {
    const shard = this.getShard(shardName);
    const directory = this.getDirectory();
    const index = directory.ensureRow(shardName);
    const range = { start: 0, end: shard.keys.length };
    if (range.end === 0) {
      directory.removeRow(index);
      return;
    }
    const { rowCount, countSum, maxRankCount, minLastUsed } = directory.columns;
    rowCount[index] = range.end;
    countSum[index] = shard.sumColumn('count', range);
    maxRankCount[index] = getMaximum(shard.columns[this.schema.rankColumn]);
    minLastUsed[index] = getMinimum(shard.columns.lastUsed);
  }

  /** Keys in the store are ASCII. */
  private getStoreKey(shardName: string): string {
    const codes = shardName
      .split('')
      .map(character => character.charCodeAt(0).toString(16));
    return `${this.schema.name}/${codes.join('-')}`;
  }
}
