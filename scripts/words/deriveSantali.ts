import { estimateBigrams } from './estimateBigrams';
import {
  countWords,
  scaleCounts,
  selectHighestCounts,
} from './estimateFrequencies';
import { estimateSuffixes } from './estimateSuffixes';
import type { SantaliSources } from './santaliSources';
import { addCount, MILLION, type Counts, type WordTables } from './wordTables';

const MAX_WORD_COUNT = 110000;
const MAX_BIGRAM_COUNT = 150000;
/** Flattens the counts: any corpus overstates its own frequent words. */
const COUNT_EXPONENT = 0.85;

/** A mark after a letter that cannot take it, a doubled mark, or a final ᱼ. */
const MISSPELLING = /[^ᱚᱟᱤᱩᱮᱳ][ᱹᱺ]|([ᱸ-ᱽ])\1|ᱼ$|(.)\2\2/;

export function deriveSantali({
  sentences,
  listedCounts,
}: SantaliSources): WordTables {
  const attestedCounts = countWords(sentences);
  listedCounts.forEach((count, word) => addCount(attestedCounts, word, count));

  const counts: Counts = new Map();
  attestedCounts.forEach((count, word) => {
    if (!MISSPELLING.test(word)) {
      counts.set(word, count ** COUNT_EXPONENT);
    }
  });
  const shares = scaleCounts(selectHighestCounts(counts, MAX_WORD_COUNT), 1);
  return {
    words: scaleCounts(shares, MILLION),
    bigrams: estimateBigrams(sentences, shares, MAX_BIGRAM_COUNT),
    suffixes: estimateSuffixes(attestedCounts),
  };
}
