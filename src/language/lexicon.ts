export type Script = 'olchiki' | 'latin';

/** The known words of one script, in their clean spelling. */
export interface Lexicon {
  /** Returns a relative frequency, or 0 for an unknown word. */
  getFrequency(word: string): number;
  /** Returns whether `prefix` is a word or the beginning of one. */
  hasPrefix(prefix: string): boolean;
}
