import type { IndexRange } from '../prediction/indexRange';
import { RangeStream, type WordStream } from '../prediction/wordStream';
import type { ShardedTable } from './shardedTable';

/**
 * Streams the keys of a range of shards by their rank column. A shard's name
 * begins each of its keys. A shard is loaded only when its best key is due.
 */
export class ShardMergeStream<Column extends string> implements WordStream {
  value = 0;
  private readonly unopenedShards: WordStream;
  /** Includes `unopenedShards`. */
  private readonly streams: WordStream[];
  private bestStream: WordStream;

  constructor(
    private readonly table: ShardedTable<Column>,
    shardRange: IndexRange,
  ) {
    const shardList = table.getDirectory().createWordList('maxRankCount', 0);
    this.unopenedShards = new RangeStream(shardList, shardRange);
    this.streams = [this.unopenedShards];
    this.bestStream = this.unopenedShards;
    this.selectBestStream();
  }

  getWord(): string {
    return this.bestStream.getWord();
  }

  advance(): void {
    this.bestStream.advance();
    this.selectBestStream();
  }

  private selectBestStream(): void {
    const { streams, unopenedShards, table } = this;
    let best = streams.reduce(selectEarlierStream);
    while (best === unopenedShards && best.value > 0) {
      const shard = table.getShard(unopenedShards.getWord());
      const list = shard.createWordList(table.schema.rankColumn, 0);
      streams.push(new RangeStream(list, { start: 0, end: shard.keys.length }));
      unopenedShards.advance();
      best = streams.reduce(selectEarlierStream);
    }
    this.bestStream = best;
    this.value = best.value;
  }
}

function selectEarlierStream(
  first: WordStream,
  second: WordStream,
): WordStream {
  if (first.value === second.value && first.value > 0) {
    return first.getWord() < second.getWord() ? first : second;
  }
  return first.value >= second.value ? first : second;
}
