import type { Note } from './note';

const NOTE_SEPARATOR = '\n\n———\n\n';

/** Returns the text that "Share all notes" sends. */
export function joinNotes(notes: readonly Note[]): string {
  return notes.map(note => note.body).join(NOTE_SEPARATOR);
}
