/** Reads and writes the tables in dict/. dict/README.md describes their columns. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { MODEL_NAMES } from '../../src/engine/prediction/modelFormat';
import type { Script } from '../../src/language/lexicon';
import { readTable } from '../dictionary/readTable';

const DICT_DIRECTORY = path.resolve(__dirname, '../../dict');
const SIGNIFICANT_DIGIT_COUNT = 3;

/** The successor that holds the count which a context passes to its back-off. */
export const BACKOFF_WORD = '*';
export const MILLION = 1e6;

export type Counts = Map<string, number>;
export type NestedCounts = Map<string, Counts>;

export interface WordTables {
  /** Uses per million words, by the word in its own case. 0 blocks the word. */
  words: Counts;
  /** Estimated counts, by context and lowercase successor. */
  bigrams: NestedCounts;
  /** Shares, by the stem's last character and the suffix. */
  suffixes: NestedCounts;
}

export function addCount(counts: Counts, key: string, count: number): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

export function ensureMap<Value>(
  maps: Map<string, Map<string, Value>>,
  key: string,
): Map<string, Value> {
  const map = maps.get(key) ?? new Map<string, Value>();
  maps.set(key, map);
  return map;
}

/** Returns each word of `words` in its own case, by its lowercase form. */
export function indexSpellings(words: Counts): Map<string, string> {
  return new Map([...words.keys()].map(word => [word.toLowerCase(), word]));
}

export function getTablePath(script: Script, tableName: string): string {
  return path.join(DICT_DIRECTORY, `${MODEL_NAMES[script]}_${tableName}.tsv`);
}

/** Returns the cells of each line after the header. */
export function readRows(script: Script, tableName: string): string[][] {
  return readTable(getTablePath(script, tableName)).map(Object.values);
}

export function readCounts(script: Script, tableName: string): Counts {
  return new Map(
    readRows(script, tableName).map(([key, count]) => [key, Number(count)]),
  );
}

export function readNestedCounts(
  script: Script,
  tableName: string,
): NestedCounts {
  const counts: NestedCounts = new Map();
  for (const [outerKey, innerKey, count] of readRows(script, tableName)) {
    ensureMap(counts, outerKey).set(innerKey, Number(count));
  }
  return counts;
}

function formatCounts(counts: Counts): string[] {
  return [...counts.keys()].sort().map(key => {
    const count = counts.get(key) ?? 0;
    return `${key}\t${Number(count.toPrecision(SIGNIFICANT_DIGIT_COUNT))}`;
  });
}

function formatNestedCounts(counts: NestedCounts): string[] {
  return [...counts.keys()]
    .sort()
    .flatMap(key =>
      formatCounts(ensureMap(counts, key)).map(line => `${key}\t${line}`),
    );
}

export function writeWordTables(script: Script, tables: WordTables): void {
  const linesByTable = {
    words: ['word\tper_million', ...formatCounts(tables.words)],
    bigrams: ['previous\tword\tcount', ...formatNestedCounts(tables.bigrams)],
    suffixes: [
      'stem_ending\tsuffix\tshare',
      ...formatNestedCounts(tables.suffixes),
    ],
  };
  for (const [tableName, lines] of Object.entries(linesByTable)) {
    if (lines.length > 1) {
      writeFileSync(getTablePath(script, tableName), lines.join('\n') + '\n');
    }
  }
}
