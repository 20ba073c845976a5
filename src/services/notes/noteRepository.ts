import { FORMAT_VERSION_KEY, type KeyValueStore } from '../../engine/storage';
import type { Note } from './note';
import { parseNoteList, serializeNoteList } from './noteListFormat';

const FORMAT_VERSION = '1';
const NOTES_KEY = 'notes';
/** Followed by 1, 2 and so on. These keys are never overwritten. */
const DAMAGED_NOTES_KEY_PREFIX = 'damagedNotes.';
const EMPTY_LIST_JSON = '[]';

/** `backupFailed`: the main list was written, so nothing is at risk yet. */
export type WriteResult = 'written' | 'backupFailed' | 'failed';

export interface NoteRepository {
  loadedNotes: Note[];
  /** True if the main list was damaged, or lacked something that the backup held. */
  wasRecovered: boolean;
  /** True if the two stored lists should be written again. */
  needsWrite: boolean;
  writeNotes(notes: readonly Note[]): WriteResult;
}

/**
 * Reads the main list and its backup. They differ only after damage or an
 * interrupted write, and then the later version of every note is kept.
 */
export function openNoteRepository(
  mainStore: KeyValueStore,
  backupStore: KeyValueStore,
): NoteRepository {
  const mainJson = mainStore.getString(NOTES_KEY) ?? EMPTY_LIST_JSON;
  const backupJson = backupStore.getString(NOTES_KEY) ?? EMPTY_LIST_JSON;
  const areListsEqual = mainJson === backupJson;
  const main = parseNoteList(mainJson);
  const backup = areListsEqual ? main : parseNoteList(backupJson);
  const recoveredNotes = selectNewerNotes(backup.notes, main.notes);
  const recoveredIds = collectIds(recoveredNotes);
  const loadedNotes = main.notes
    .filter(note => !recoveredIds.has(note.id))
    .concat(recoveredNotes);

  const isMainUsable = !main.isDamaged && mainJson !== EMPTY_LIST_JSON;
  const { unreadableEntries } = isMainUsable ? main : backup;
  const damagedJsons = new Set<string>();
  if (main.isDamaged) {
    damagedJsons.add(mainJson);
  }
  if (backup.isDamaged && !isMainUsable) {
    damagedJsons.add(backupJson);
  }
  let backedUpIds = collectIds(loadedNotes);

  function writeMainList(json: string): void {
    for (const damagedJson of Array.from(damagedJsons)) {
      mainStore.setString(findUnusedDamagedKey(mainStore), damagedJson);
      damagedJsons.delete(damagedJson);
    }
    writeList(mainStore, json);
  }

  function writeBackupList(json: string, noteIds: Set<string>): void {
    // MMKV appends, so only erasing the file makes a deleted note unreadable.
    if (Array.from(backedUpIds).some(id => !noteIds.has(id))) {
      backupStore.erase();
    }
    backedUpIds = noteIds;
    writeList(backupStore, json);
  }

  return {
    loadedNotes,
    wasRecovered: damagedJsons.size > 0 || recoveredNotes.length > 0,
    needsWrite: !areListsEqual || main.isDamaged,
    // The backup is touched only after the main write, so one whole list exists at every moment.
    writeNotes(notes) {
      const json = serializeNoteList(notes, unreadableEntries);
      if (!attemptWrite(() => writeMainList(json))) {
        return 'failed';
      }
      return attemptWrite(() => writeBackupList(json, collectIds(notes)))
        ? 'written'
        : 'backupFailed';
    },
  };
}

/** Returns the `candidates` that `notes` lacks or holds in an earlier version. */
function selectNewerNotes(candidates: Note[], notes: Note[]): Note[] {
  const updateTimes = new Map(notes.map(note => [note.id, note.updatedAt]));
  return candidates.filter(
    candidate => candidate.updatedAt > (updateTimes.get(candidate.id) ?? ''),
  );
}

function collectIds(notes: readonly Note[]): Set<string> {
  return new Set(notes.map(note => note.id));
}

function findUnusedDamagedKey(store: KeyValueStore): string {
  let copyNumber = 1;
  while (store.getString(DAMAGED_NOTES_KEY_PREFIX + copyNumber) !== null) {
    copyNumber += 1;
  }
  return DAMAGED_NOTES_KEY_PREFIX + copyNumber;
}

function writeList(store: KeyValueStore, json: string): void {
  store.setString(FORMAT_VERSION_KEY, FORMAT_VERSION);
  store.setString(NOTES_KEY, json);
}

/** Returns false if the store rejected the write. */
function attemptWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}
