import type { KeyValueStore } from '../../engine/storage';
import type { PlatformServices } from '../platform';
import { writeVersionedJson } from '../versionedStore';
import type { Note } from './note';
import { parseNoteList, serializeNoteList } from './noteListFormat';

const NOTES_KEY = 'notes';
/** Followed by 1, 2 and so on, in the `app` store, which is never erased. */
const DAMAGED_NOTES_KEY_PREFIX = 'damagedNotes.';
const EMPTY_LIST_JSON = '[]';

/** `incomplete`: the notes are stored, but the second copy or an erasure is still due. */
type WriteResult = 'written' | 'incomplete' | 'failed';

interface NoteRepository {
  loadedNotes: Note[];
  /** True if the main list was damaged, or lacked something that the backup held. */
  wasRecovered: boolean;
  /** True if the two stored lists should be written again. */
  needsWrite: boolean;
  /**
   * Reads again each store whose read threw, and returns the notes that
   * `loadedNotes` missed. A store is never written before it has been read.
   */
  retryFailedReads(): Note[];
  writeNotes(notes: readonly Note[]): WriteResult;
}

/**
 * Reads the main list and its backup. They differ only after damage or an
 * interrupted write, and then the later version of every note is kept.
 */
export function openNoteRepository({
  app: appStore,
  notes: mainStore,
  notesBackup: backupStore,
}: PlatformServices['stores']): NoteRepository {
  const unreadStores = new Set<KeyValueStore>();
  const mainJson = readList(mainStore);
  const backupJson = readList(backupStore);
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
  /** The notes whose text may be in either file. */
  let storedIds = collectIds(loadedNotes);

  function readList(store: KeyValueStore): string {
    try {
      const json = store.getString(NOTES_KEY) ?? EMPTY_LIST_JSON;
      unreadStores.delete(store);
      return json;
    } catch {
      unreadStores.add(store);
      return EMPTY_LIST_JSON;
    }
  }

  function retryRead(store: KeyValueStore): Note[] {
    const json = readList(store);
    const list = parseNoteList(json);
    if (list.isDamaged || list.unreadableEntries.length > 0) {
      damagedJsons.add(json);
    }
    return selectNewerNotes(list.notes, loadedNotes);
  }

  function saveDamagedLists(): void {
    for (const json of Array.from(damagedJsons)) {
      writeVersionedJson(appStore, findUnusedDamagedKey(appStore), json);
      damagedJsons.delete(json);
    }
  }

  /** Returns false if the store rejected the write, or has not been read. */
  function writeList(
    store: KeyValueStore,
    json: string,
    shouldErase: boolean,
  ): boolean {
    if (unreadStores.has(store)) {
      return false;
    }
    try {
      saveDamagedLists();
      if (shouldErase) {
        store.erase();
      }
      writeVersionedJson(store, NOTES_KEY, json);
      return true;
    } catch {
      return false;
    }
  }

  return {
    loadedNotes,
    wasRecovered: damagedJsons.size > 0 || recoveredNotes.length > 0,
    needsWrite: !areListsEqual || main.isDamaged || unreadStores.size > 0,
    retryFailedReads: () => Array.from(unreadStores).flatMap(retryRead),

    // A store is erased only while the other holds the whole new list.
    writeNotes(notes) {
      const json = serializeNoteList(notes, unreadableEntries);
      const noteIds = collectIds(notes);
      // MMKV appends, so only erasing a file makes a deleted note unreadable.
      const hasDeletion = Array.from(storedIds).some(id => !noteIds.has(id));
      if (!writeList(mainStore, json, false)) {
        return 'failed';
      }
      const isComplete =
        writeList(backupStore, json, hasDeletion) &&
        (!hasDeletion || writeList(mainStore, json, true));
      storedIds = isComplete ? noteIds : new Set([...storedIds, ...noteIds]);
      return isComplete ? 'written' : 'incomplete';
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
