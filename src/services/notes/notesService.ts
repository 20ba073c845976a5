import { createObservable, type Observable } from '../observable';
import type { PlatformServices } from '../platform';
import { isBlankText, sortByLastEdit, type Note } from './note';
import { openNoteRepository } from './noteRepository';

/** From the last keystroke to the write. */
const AUTOSAVE_DELAY_MS = 1000;
/** From the first unsaved keystroke to the write, during unbroken typing. */
const MAX_AUTOSAVE_DELAY_MS = 5000;
const SAVE_RETRY_DELAY_MS = 5000;
const UNDO_DURATION_MS = 5000;

export type SaveStatus = 'saved' | 'pending' | 'failed';

export interface NotesService {
  /** Latest edit first. It changes on each save attempt, not on each keystroke. */
  notes: Observable<readonly Note[]>;
  saveStatus: Observable<SaveStatus>;
  /** True from loading a damaged list until `dismissRecoveryNotice`. */
  hasRecoveryNotice: Observable<boolean>;
  dismissRecoveryNotice(): void;
  /** Returns null for a new or blank note. */
  getNote(noteId: string): Note | null;
  /** Creates or changes a note and schedules a save. A blank `body` removes the note. */
  setBody(noteId: string, body: string): void;
  /** Deletes a note from storage at once, and holds it in `restorableNotes`. */
  deleteNote(noteId: string): void;
  /** The notes deleted within the last `UNDO_DURATION_MS`, earliest first. */
  restorableNotes: Observable<readonly Note[]>;
  /** Adds a note that is no longer stored to `restorableNotes`. */
  startUndoPeriod(note: Note): void;
  restoreNote(note: Note): void;
  /** Writes unsaved changes now. */
  saveChanges(): void;
}

export function createNotesService({
  stores,
  lifecycle,
}: Pick<PlatformServices, 'stores' | 'lifecycle'>): NotesService {
  const repository = openNoteRepository(stores);
  const notesById = new Map(
    repository.loadedNotes.map(note => [note.id, note]),
  );
  const notes = createObservable<readonly Note[]>(
    sortByLastEdit(notesById.values()),
  );
  const saveStatus = createObservable<SaveStatus>('saved');
  const hasRecoveryNotice = createObservable(repository.wasRecovered);
  const restorableNotes = createObservable<readonly Note[]>([]);
  const undoTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  /** Runs from the first unsaved change to the next write. Undefined when both stores are current. */
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  function writeNotes(): void {
    clearTimeout(saveTimer);
    clearTimeout(deadlineTimer);
    for (const note of repository.retryFailedReads()) {
      const currentNote = notesById.get(note.id);
      if (!currentNote || note.updatedAt > currentNote.updatedAt) {
        notesById.set(note.id, note);
      }
    }
    const sortedNotes = sortByLastEdit(notesById.values());
    const result = repository.writeNotes(sortedNotes);
    deadlineTimer =
      result === 'written'
        ? undefined
        : setTimeout(writeNotes, SAVE_RETRY_DELAY_MS);
    notes.setValue(sortedNotes);
    saveStatus.setValue(result === 'failed' ? 'failed' : 'saved');
  }

  function scheduleWrite(): void {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(writeNotes, AUTOSAVE_DELAY_MS);
    deadlineTimer ??= setTimeout(writeNotes, MAX_AUTOSAVE_DELAY_MS);
    // A failure stays on screen until a write succeeds.
    if (saveStatus.getValue() === 'saved') {
      saveStatus.setValue('pending');
    }
  }

  function saveChanges(): void {
    if (deadlineTimer !== undefined) {
      writeNotes();
    }
  }

  function startUndoPeriod(note: Note): void {
    endUndoPeriod(note.id);
    restorableNotes.setValue([...restorableNotes.getValue(), note]);
    undoTimers.set(
      note.id,
      setTimeout(() => endUndoPeriod(note.id), UNDO_DURATION_MS),
    );
  }

  function endUndoPeriod(noteId: string): void {
    clearTimeout(undoTimers.get(noteId));
    undoTimers.delete(noteId);
    restorableNotes.setValue(
      restorableNotes.getValue().filter(note => note.id !== noteId),
    );
  }

  if (repository.needsWrite) {
    scheduleWrite();
  }
  // The service lives as long as the app, so it never unsubscribes.
  lifecycle.subscribe(saveChanges);

  return {
    notes,
    saveStatus,
    hasRecoveryNotice,
    restorableNotes,
    saveChanges,
    startUndoPeriod,
    dismissRecoveryNotice: () => hasRecoveryNotice.setValue(false),
    getNote: noteId => notesById.get(noteId) ?? null,
    setBody(noteId, body) {
      // Undo would replace the new text with the deleted one.
      if (undoTimers.has(noteId)) {
        endUndoPeriod(noteId);
      }
      const now = new Date().toISOString();
      if (isBlankText(body)) {
        notesById.delete(noteId);
      } else {
        const note = notesById.get(noteId) ?? { id: noteId, createdAt: now };
        notesById.set(noteId, { ...note, body, updatedAt: now });
      }
      scheduleWrite();
    },
    deleteNote(noteId) {
      const note = notesById.get(noteId);
      if (note) {
        notesById.delete(noteId);
        writeNotes();
        startUndoPeriod(note);
      }
    },
    restoreNote(note) {
      endUndoPeriod(note.id);
      notesById.set(note.id, note);
      writeNotes();
    },
  };
}
