import { hasOlChiki } from '../../language/olChiki';
import { normalizeSpelling } from '../../language/spelling';
import type { DictionaryData } from './dictionaryData';
import { readEntry, type DictionaryEntry } from './dictionaryEntry';
import { getShortGloss } from './entryText';
import { searchLatin } from './latinSearch';
import { findSpellings, findWord, searchOlChiki } from './olChikiSearch';
import { MAX_RESULT_COUNT } from './sortedIndex';

/** Bounds the time of a query when a whole text is pasted. */
const MAX_QUERY_LENGTH = 250;
/** Quotation marks and sentence punctuation around a pasted word. */
const OUTER_PUNCTUATION = /^[\s"“”‘']+|[\s"“”,;?!᱾᱿]+$/g;

export interface GlossedWord {
  text: string;
  gloss: string;
  entryId: string;
}

export interface Dictionary {
  /** Returns at most `MAX_RESULT_COUNT` entries: exact, then prefix, then gloss matches. */
  searchEntries(query: string): DictionaryEntry[];
  /** Skips an unknown id. The id of a headword that became a variant gives its entry. */
  getEntries(entryIds: string[]): DictionaryEntry[];
  /** Glosses each word of an Ol Chiki phrase that leads to an entry, directly or by its stem. */
  glossPhrase(phrase: string): GlossedWord[];
}

function cleanQuery(query: string): string {
  return normalizeSpelling(query.trim().slice(0, MAX_QUERY_LENGTH))
    .replace(OUTER_PUNCTUATION, '')
    .replace(/\s+/g, ' ');
}

export function createDictionary(data: DictionaryData): Dictionary {
  function readEntries(offsets: number[]): DictionaryEntry[] {
    return [...new Set(offsets)]
      .slice(0, MAX_RESULT_COUNT)
      .map(offset => readEntry(data.entries, offset));
  }

  return {
    searchEntries(query) {
      const text = cleanQuery(query);
      return readEntries(
        hasOlChiki(text) ? searchOlChiki(data, text) : searchLatin(data, text),
      );
    },
    getEntries(entryIds) {
      return readEntries(
        entryIds.flatMap(id => findSpellings(data, id).exact.slice(0, 1)),
      );
    },
    glossPhrase(phrase) {
      return phrase.split(' ').flatMap(text =>
        readEntries(findWord(data, text)).map(entry => ({
          text,
          gloss: getShortGloss(entry),
          entryId: entry.id,
        })),
      );
    },
  };
}
