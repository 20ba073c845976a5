import type { PrefixIndex } from './sortedIndex';

/** The content of `build/dictionary.json`: a few long strings, searched in place. */
export interface DictionaryData {
  /** One line for each entry, the most useful first, so an offset is also a rank. */
  entries: string;
  /** Headwords, by `createSearchKey`. */
  headwords: PrefixIndex;
  /** Headwords and variants, by `getVariantKey`. */
  spellings: string;
  /** Romanized headwords and variants, by `getRomanKey`. */
  roman: PrefixIndex;
  /** Whole terms of senses, by `getEnglishKey`. */
  english: PrefixIndex;
  /** Single words anywhere in a sense. */
  glossWords: string;
}
