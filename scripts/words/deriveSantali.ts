import { estimateBigrams } from './estimateBigrams';
import {
  countWords,
  flattenCounts,
  scaleCounts,
  selectHighestCounts,
} from './estimateFrequencies';
import { estimateSuffixes } from './estimateSuffixes';
import type { SantaliSources } from './santaliSources';
import { addCount, MILLION, type WordTables } from './wordTables';

const MAX_WORD_COUNT = 120000;
const MAX_BIGRAM_COUNT = 160000;

/** A mark after a letter that cannot take it, a doubled mark, or a final ᱼ. */
const MISSPELLING = /[^ᱚᱟᱤᱩᱮᱳ][ᱹᱺ]|([ᱸ-ᱽ])\1|ᱼ$|(.)\2\2/;

export function deriveSantali({
  sentences,
  listedCounts,
}: SantaliSources): WordTables {
  const attestedCounts = countWords(sentences);
  listedCounts.forEach((count, word) => addCount(attestedCounts, word, count));

  const counts = new Map(
    [...attestedCounts].filter(([word]) => !MISSPELLING.test(word)),
  );
  const shares = flattenCounts(selectHighestCounts(counts, MAX_WORD_COUNT));
  return {
    words: scaleCounts(shares, MILLION),
    bigrams: estimateBigrams(sentences, shares, MAX_BIGRAM_COUNT),
    suffixes: estimateSuffixes(attestedCounts),
  };
}
