import { createNoteId, memoizeByNote, type Note } from './note';

interface NoteList {
  notes: Note[];
  /** Entries without a text body. They are written back unchanged. */
  unreadableEntries: unknown[];
  /** True if the JSON was not a list. `notes` then holds what its lines still give. */
  isDamaged: boolean;
}

/** Replaces a stored time that cannot be read. */
const UNKNOWN_TIME = new Date(0).toISOString();

const serializeNote = memoizeByNote(note => JSON.stringify(note));

/** Writes one JSON list with one entry on each line, so that damage to a line spares the others. */
export function serializeNoteList(
  notes: readonly Note[],
  unreadableEntries: readonly unknown[],
): string {
  const lines = [
    ...notes.map(serializeNote),
    ...unreadableEntries.map(entry => JSON.stringify(entry)),
  ];
  return `[\n${lines.join(',\n')}\n]`;
}

export function parseNoteList(json: string): NoteList {
  const parsed = parseJson(json);
  if (Array.isArray(parsed)) {
    return { ...readEntries(parsed), isDamaged: false };
  }
  const lineEntries = json
    .split('\n')
    .map(line => parseJson(line.replace(/,$/, '')));
  return {
    notes: readEntries(lineEntries).notes,
    unreadableEntries: [],
    isDamaged: true,
  };
}

/** Returns null for text that is not JSON. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** An entry that still has its text is shown, with a new id or time where that is invalid. */
function readEntries(entries: unknown[]): Omit<NoteList, 'isDamaged'> {
  const notesById = new Map<string, Note>();
  const unreadableEntries: unknown[] = [];
  for (const entry of entries) {
    const fields: Record<string, unknown> = Object(entry);
    const { id, body } = fields;
    if (typeof body !== 'string') {
      unreadableEntries.push(entry);
      continue;
    }
    const uniqueId =
      typeof id === 'string' && !notesById.has(id) ? id : createNoteId();
    notesById.set(uniqueId, {
      ...fields,
      id: uniqueId,
      body,
      createdAt: readTime(fields.createdAt),
      updatedAt: readTime(fields.updatedAt),
    });
  }
  return { notes: Array.from(notesById.values()), unreadableEntries };
}

function readTime(value: unknown): string {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value))
    ? value
    : UNKNOWN_TIME;
}
