export type Script = 'olchiki' | 'latin';

/**
 * The sum of a lexicon's base frequencies. It is small, so that a word used
 * three times outranks all but the two most frequent words of its first letter.
 */
export const BASE_FREQUENCY_TOTAL = 1500;

/** The known words of one script, in their clean spelling. */
export interface Lexicon {
  /** Returns a relative frequency, or 0 for an unknown word. */
  getFrequency(word: string): number;
  /** Returns whether `prefix` is a word or the beginning of one. */
  hasPrefix(prefix: string): boolean;
}
