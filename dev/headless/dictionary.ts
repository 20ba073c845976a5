import { BUNDLED_DICTIONARY } from '../../src/services/dictionary/bundledDictionary';
import type { DictionaryEntry } from '../../src/services/dictionary/dictionaryEntry';

/** Returns the entries that the Dictionary tab lists for `query`, in its order. */
export function searchDictionary(query: string): DictionaryEntry[] {
  return BUNDLED_DICTIONARY.searchEntries(query);
}
