import { createSearchKey } from '../../language/spelling';
import type { Unsubscribe } from '../platform';
import { memoizeByNote, type Note } from './note';

/** The indexer yields after this long, so that it delays no frame by more. */
const INDEX_SLICE_DURATION_MS = 8;
/** Whole words, about a line of them. */
const TEXT_CHUNK = /[^]{1,80}\S*/g;

const getSearchKey = memoizeByNote(note => createSearchKey(note.body));

/** Returns the search key of each word of `query`. */
export function getSearchTerms(query: string): string[] {
  return createSearchKey(query).split(' ').filter(Boolean);
}

export function containsSearchTerm(text: string, terms: string[]): boolean {
  const key = createSearchKey(text);
  return terms.some(term => key.includes(term));
}

/** Returns the notes that contain every word of `query`, in any spelling. */
export function searchNotes(
  notes: readonly Note[],
  query: string,
): readonly Note[] {
  const terms = getSearchTerms(query);
  // A query of marks or punctuation alone has no key, and is matched as typed.
  return terms.length === 0
    ? notes.filter(note => note.body.includes(query.trim()))
    : notes.filter(note =>
        terms.every(term => getSearchKey(note).includes(term)),
      );
}

/** Returns the offset in `text` of the first word that contains one of `terms`, or -1. */
export function findMatchOffset(text: string, terms: string[]): number {
  const chunk = findFirstMatch(text, TEXT_CHUNK, terms);
  const word = chunk && findFirstMatch(chunk[0], /\S+/g, terms);
  return word ? chunk.index + word.index : -1;
}

function findFirstMatch(
  text: string,
  pattern: RegExp,
  terms: string[],
): RegExpExecArray | null {
  for (const match of text.matchAll(pattern)) {
    if (containsSearchTerm(match[0], terms)) {
      return match;
    }
  }
  return null;
}

/**
 * Computes the search keys of `notes` in the background, so that the first
 * search finds them ready. Returns a function that stops it.
 */
export function startIndexing(notes: readonly Note[]): Unsubscribe {
  let noteIndex = 0;
  let timer = setTimeout(function indexSlice() {
    const endTimeMs = Date.now() + INDEX_SLICE_DURATION_MS;
    while (noteIndex < notes.length && Date.now() < endTimeMs) {
      getSearchKey(notes[noteIndex++]);
    }
    if (noteIndex < notes.length) {
      timer = setTimeout(indexSlice, 0);
    }
  }, 0);
  return () => clearTimeout(timer);
}
