import { isSentenceStart } from '../../src/engine/prediction/modelFormat';
import { sumValues } from '../../src/math/numbers';
import type { Sentence } from './corpus';
import {
  addCount,
  ensureMap,
  type Counts,
  type NestedCounts,
} from './wordTables';

/** Occurrences taken from each word: one use in a heavy source may be chance. */
const UNIGRAM_DISCOUNT = 0.5;
/**
 * A bigram that occurs n times counts as n to this power, since the bigram table
 * already predicts it. First words count in full: a field's first word is ranked
 * by frequency alone.
 */
const REPETITION_EXPONENT = 0.2;

/** Any corpus overstates its own frequent words. */
const FLATTENING_EXPONENT = 0.85;

/** Returns the weighted, discounted count of each word of `sentences`. */
export function countWords(sentences: Sentence[]): Counts {
  const occurrenceCounts: Counts = new Map();
  const bigramCounts: NestedCounts = new Map();
  for (const { occurrences } of sentences) {
    for (const { word, previousWord } of occurrences) {
      addCount(occurrenceCounts, word, 1);
      if (previousWord !== null && !isSentenceStart(previousWord)) {
        addCount(ensureMap(bigramCounts, previousWord), word, 1);
      }
    }
  }
  const counts: Counts = new Map();
  for (const { occurrences, weight } of sentences) {
    for (const { word, previousWord } of occurrences) {
      const bigramCount = bigramCounts.get(previousWord ?? '')?.get(word) ?? 1;
      const discount = UNIGRAM_DISCOUNT / (occurrenceCounts.get(word) ?? 1);
      addCount(
        counts,
        word,
        weight * (1 - discount) * bigramCount ** (REPETITION_EXPONENT - 1),
      );
    }
  }
  return counts;
}

/** Returns `counts`, scaled so that they sum to `total`. */
export function scaleCounts(counts: Counts, total: number): Counts {
  const factor = total / sumValues(counts.values());
  return new Map([...counts].map(([word, count]) => [word, count * factor]));
}

/** Returns the share of each word, with the frequent ones reduced. */
export function flattenCounts(counts: Counts): Counts {
  return scaleCounts(
    new Map(
      [...counts].map(([word, count]) => [word, count ** FLATTENING_EXPONENT]),
    ),
    1,
  );
}

/** Returns the `maxSize` highest counts. */
export function selectHighestCounts(counts: Counts, maxSize: number): Counts {
  return new Map(
    [...counts].sort((first, second) => second[1] - first[1]).slice(0, maxSize),
  );
}
