import { object, string } from 'yup';

import { readJson, type KeyValueStore } from '../../engine/storage';
import { createObservable, type Observable } from '../observable';
import { readJsonForUpdate, writeVersionedJson } from '../versionedStore';

const MAX_LOOKUP_COUNT = 20;
const STORE_KEY = 'recentLookups';

interface RecentLookup {
  entryId: string;
  /** An ISO 8601 time. */
  at: string;
}

interface RecentLookupService {
  /** The latest first, one for each entry. */
  lookups: Observable<RecentLookup[]>;
  addLookup(entryId: string): void;
  /** Throws if the store rejects the write, and then keeps the lookups. */
  clearLookups(): void;
}

function selectValidLookups(storedValue: unknown): RecentLookup[] {
  const schema = object({
    entryId: string().required(),
    at: string().required(),
  }).required();
  return (Array.isArray(storedValue) ? storedValue : [])
    .filter(item => schema.isValidSync(item, { strict: true }))
    .slice(0, MAX_LOOKUP_COUNT);
}

/** Returns `newer`, then the lookups of `older` that are for other entries. */
function mergeLookups(
  newer: RecentLookup[],
  older: RecentLookup[],
): RecentLookup[] {
  const newerIds = new Set(newer.map(({ entryId }) => entryId));
  return [
    ...newer,
    ...older.filter(({ entryId }) => !newerIds.has(entryId)),
  ].slice(0, MAX_LOOKUP_COUNT);
}

export function createRecentLookupService(
  store: KeyValueStore,
): RecentLookupService {
  const lookups = createObservable(
    selectValidLookups(readJson(store, STORE_KEY)),
  );

  function writeLookups(value: RecentLookup[]): void {
    writeVersionedJson(store, STORE_KEY, JSON.stringify(value));
    lookups.setValue(value);
  }

  return {
    lookups,
    addLookup(entryId) {
      const lookup = { entryId, at: new Date().toISOString() };
      lookups.setValue(mergeLookups([lookup], lookups.getValue()));
      try {
        // `lookups` lacks the stored ones if the first read failed.
        const storedLookups = selectValidLookups(
          readJsonForUpdate(store, STORE_KEY),
        );
        writeLookups(mergeLookups(lookups.getValue(), storedLookups));
      } catch {
        // A failing store must not block reading an entry. The next lookup writes the whole list.
      }
    },
    clearLookups: () => writeLookups([]),
  };
}
