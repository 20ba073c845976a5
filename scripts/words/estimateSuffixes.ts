/** Finds Santali's productive suffixes: the endings that many rare words add to a frequent word. */
import {
  MAX_SUFFIX_LENGTH,
  MIN_STEM_LENGTH,
} from '../../src/engine/prediction/suffixedWords';
import { sumValues } from '../../src/math/numbers';
import { selectHighestCounts } from './estimateFrequencies';
import {
  addCount,
  ensureMap,
  type Counts,
  type NestedCounts,
} from './wordTables';

/** A stem is at least this many times as frequent as its suffixed word. */
const MIN_STEM_RATIO = 0.3;
/** Each word counts at most this much, so that productivity outweighs frequency. */
const MAX_WORD_WEIGHT = 0.5;
const MIN_STEM_COUNT = 20;
const MAX_SUFFIX_COUNT = 600;
/** The weight of all stems' suffixes in the row of one final character. */
const POOLED_WEIGHT = 30;

interface Split {
  stem: string;
  suffix: string;
}

/** Returns each way to read `word` as a word of `counts` and an ending. */
function findSplits(word: string, counts: Counts): Split[] {
  const splits: Split[] = [];
  const minLength = Math.max(MIN_STEM_LENGTH, word.length - MAX_SUFFIX_LENGTH);
  for (let length = minLength; length < word.length; length++) {
    const stem = word.slice(0, length);
    const suffix = word.slice(length);
    // These characters modify the stem's last letter.
    if (counts.has(stem) && !/^[ᱷᱸᱹᱺᱽ]/.test(suffix)) {
      splits.push({ stem, suffix });
    }
  }
  return splits;
}

/** Returns the share of each suffix after each final character of a stem. */
export function estimateSuffixes(counts: Counts): NestedCounts {
  const rows: NestedCounts = new Map();
  const pooledWeights: Counts = new Map();
  const stemCounts: Counts = new Map();
  counts.forEach((count, word) => {
    for (const { stem, suffix } of findSplits(word, counts)) {
      if ((counts.get(stem) ?? 0) >= MIN_STEM_RATIO * count) {
        const weight = Math.min(count, MAX_WORD_WEIGHT);
        addCount(ensureMap(rows, stem.slice(-1)), suffix, weight);
        addCount(pooledWeights, suffix, weight);
        addCount(stemCounts, suffix, 1);
      }
    }
  });
  const pooledTotal = sumValues(pooledWeights.values());
  rows.forEach((row, stemEnding) => {
    const total = sumValues(row.values()) + POOLED_WEIGHT;
    const shares: Counts = new Map();
    pooledWeights.forEach((weight, suffix) => {
      if ((stemCounts.get(suffix) ?? 0) >= MIN_STEM_COUNT) {
        const pooledWeight = (POOLED_WEIGHT * weight) / pooledTotal;
        shares.set(suffix, ((row.get(suffix) ?? 0) + pooledWeight) / total);
      }
    });
    rows.set(stemEnding, selectHighestCounts(shares, MAX_SUFFIX_COUNT));
  });
  return rows;
}
