export interface Note {
  /** A version 4 UUID. */
  id: string;
  body: string;
  /** ISO 8601 in UTC, as `Date.toISOString` writes it, so that strings sort by time. */
  createdAt: string;
  updatedAt: string;
}

const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx';
const UUID_VARIANT_DIGITS = '89ab';
const HEX_DIGITS = '0123456789abcdef';

/** Hermes has no `crypto`. An id only has to be unique on one device. */
export function createNoteId(): string {
  return UUID_TEMPLATE.replace(/[xy]/g, placeholder => {
    const digits = placeholder === 'x' ? HEX_DIGITS : UUID_VARIANT_DIGITS;
    return digits[Math.floor(Math.random() * digits.length)];
  });
}

/** Returns the offset of the first character that is neither whitespace nor zero-width, or -1. */
export function findVisibleOffset(text: string): number {
  return text.search(/[^\s\u200b-\u200f\u2060]/);
}

export function isBlankText(text: string): boolean {
  return findVisibleOffset(text) < 0;
}

function compareLatestEditFirst(first: Note, second: Note): number {
  if (first.updatedAt === second.updatedAt) {
    return 0;
  }
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

export function sortByLastEdit(notes: Iterable<Note>): Note[] {
  return Array.from(notes).sort(compareLatestEditFirst);
}

/** Caches the result of `compute` for each note. An edit creates a new `Note` object. */
export function memoizeByNote(
  compute: (note: Note) => string,
): (note: Note) => string {
  const results = new WeakMap<Note, string>();
  return note => {
    const result = results.get(note) ?? compute(note);
    results.set(note, result);
    return result;
  };
}
