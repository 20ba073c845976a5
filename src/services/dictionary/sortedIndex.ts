/**
 * An index that is searched in place: one string of lines sorted by key, each
 * `key<TAB>frequency<TAB>offset,offset…`, with numbers in base 36. Loading it
 * allocates nothing for each key.
 */

export interface IndexRecord {
  key: string;
  /** Occurrences of the key in a million running words of its language. */
  frequency: number;
  /** Offsets of entries in `DictionaryData.entries`, best first. */
  entryOffsets: number[];
}

/** An index, and the precomputed results of each prefix that many of its keys share. */
export interface PrefixIndex {
  keys: string;
  prefixes: string;
}

export const MAX_RESULT_COUNT = 100;
/** A prefix that more keys share is precomputed, which bounds the time of a query. */
export const MAX_SCANNED_KEY_COUNT = 60;
/** So that one key with many entries does not fill the results of a prefix. */
const MAX_ENTRY_COUNT_PER_COMPLETION = 2;
const RADIX = 36;

export function formatRecord(record: IndexRecord): string {
  const offsets = record.entryOffsets.map(offset => offset.toString(RADIX));
  return `${record.key}\t${record.frequency.toString(RADIX)}\t${offsets}\n`;
}

function readKey(index: string, lineStart: number): string {
  return index.slice(lineStart, index.indexOf('\t', lineStart));
}

function findNextLine(index: string, position: number): number {
  return index.indexOf('\n', position) + 1;
}

function readRecord(
  index: string,
  lineStart: number,
  maxEntryCount: number,
): IndexRecord {
  const [key, frequency, offsets] = index
    .slice(lineStart, findNextLine(index, lineStart) - 1)
    .split('\t');
  return {
    key,
    frequency: parseInt(frequency, RADIX),
    entryOffsets: offsets
      .split(',', maxEntryCount)
      .map(offset => parseInt(offset, RADIX)),
  };
}

/** Returns the start of the first line whose key is not less than `key`. */
function findLowerBound(index: string, key: string): number {
  let low = 0;
  let high = index.length;
  while (low < high) {
    const middle = (low + high - 1) >> 1;
    const lineStart = index.lastIndexOf('\n', middle - 1) + 1;
    if (readKey(index, lineStart) < key) {
      low = findNextLine(index, lineStart);
    } else {
      high = lineStart;
    }
  }
  return low;
}

/** Returns null if `index` lacks `key`. */
export function findRecord(index: string, key: string): IndexRecord | null {
  const lineStart = findLowerBound(index, key);
  return index.startsWith(`${key}\t`, lineStart)
    ? readRecord(index, lineStart, MAX_RESULT_COUNT)
    : null;
}

/** Lists the best entry of each key that extends `prefix`, by frequency, and then the runners-up. */
export function mergeCompletions(
  prefix: string,
  records: IndexRecord[],
): IndexRecord {
  const sortedRecords = [...records].sort(
    (a, b) =>
      b.frequency - a.frequency || a.entryOffsets[0] - b.entryOffsets[0],
  );
  const offsets = [
    ...sortedRecords.map(record => record.entryOffsets[0]),
    ...sortedRecords.flatMap(record =>
      record.entryOffsets.slice(1, MAX_ENTRY_COUNT_PER_COMPLETION),
    ),
  ];
  return {
    key: prefix,
    frequency: sortedRecords[0].frequency,
    entryOffsets: [...new Set(offsets)].slice(0, MAX_RESULT_COUNT),
  };
}

/** Returns the entries of the keys that extend `prefix`, or null if no key does. */
export function findCompletions(
  { keys, prefixes }: PrefixIndex,
  prefix: string,
): IndexRecord | null {
  const precomputedRecord = findRecord(prefixes, prefix);
  if (precomputedRecord) {
    return precomputedRecord;
  }
  const records: IndexRecord[] = [];
  for (
    let lineStart = findLowerBound(keys, prefix);
    keys.startsWith(prefix, lineStart);
    lineStart = findNextLine(keys, lineStart)
  ) {
    const record = readRecord(keys, lineStart, MAX_ENTRY_COUNT_PER_COMPLETION);
    if (record.key !== prefix) {
      records.push(record);
    }
  }
  return records.length > 0 ? mergeCompletions(prefix, records) : null;
}
