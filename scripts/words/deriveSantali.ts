import { findOccurrences } from './corpus';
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

/**
 * A mark after a letter that cannot take it, a doubled mark, a final ᱼ, a final
 * ᱺ (a colon), a tripled letter, or a first letter that begins no word.
 */
const MISSPELLING = /[^ᱚᱟᱤᱩᱮᱳ][ᱹᱺ]|([ᱸ-ᱽ])\1|[ᱼᱺ]$|(.)\2\2|^[ᱝᱬᱲᱶᱷ]/;

/** Hello, yes and thanks: whole messages that written sources lack. Model-labelled. */
const MESSAGE_WEIGHTS: Record<string, number> = {
  ᱡᱚᱦᱟᱨ: 3000,
  ᱦᱮᱸ: 1500,
  ᱥᱟᱨᱦᱟᱣ: 500,
};

export function deriveSantali(sources: SantaliSources): WordTables {
  const messages = Object.entries(MESSAGE_WEIGHTS).map(([text, weight]) => ({
    text,
    occurrences: findOccurrences(text, 'olchiki'),
    weight,
  }));
  const sentences = [...sources.sentences, ...messages];
  const attestedCounts = countWords(sentences);
  sources.listedCounts.forEach((count, word) =>
    addCount(attestedCounts, word, count),
  );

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
