import { isSentenceStart } from '../../src/engine/prediction/modelFormat';
import type { Sentence } from './corpus';
import { addCount, sumValues, type Counts } from './wordTables';

/** Occurrences taken from each word: one use in a heavy source may be chance. */
const UNIGRAM_DISCOUNT = 0.5;
/** A field's first word is ranked by frequency alone, so first words count more. */
const FIRST_WORD_FACTOR = 2;

/** Returns the weighted, discounted count of each word of `sentences`. */
export function countWords(sentences: Sentence[]): Counts {
  const counts: Counts = new Map();
  const occurrenceCounts: Counts = new Map();
  for (const { occurrences, weight } of sentences) {
    for (const { word, previousWord } of occurrences) {
      const isFirst = isSentenceStart(previousWord);
      addCount(counts, word, isFirst ? weight * FIRST_WORD_FACTOR : weight);
      addCount(occurrenceCounts, word, 1);
    }
  }
  occurrenceCounts.forEach((occurrenceCount, word) =>
    counts.set(
      word,
      (counts.get(word) ?? 0) * (1 - UNIGRAM_DISCOUNT / occurrenceCount),
    ),
  );
  return counts;
}

/** Returns `counts`, scaled so that they sum to `total`. */
export function scaleCounts(counts: Counts, total: number): Counts {
  const factor = total / sumValues(counts.values());
  return new Map([...counts].map(([word, count]) => [word, count * factor]));
}

/** Returns the `maxSize` highest counts. */
export function selectHighestCounts(counts: Counts, maxSize: number): Counts {
  return new Map(
    [...counts].sort((first, second) => second[1] - first[1]).slice(0, maxSize),
  );
}
