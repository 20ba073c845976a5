import { object, string } from 'yup';

import { readJson, type KeyValueStore } from '../../engine/storage';
import { createObservable, type Observable } from '../observable';
import { writeVersionedJson } from '../versionedStore';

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

function readLookups(store: KeyValueStore): RecentLookup[] {
  const schema = object({
    entryId: string().required(),
    at: string().required(),
  }).required();
  const storedValue = readJson(store, STORE_KEY);
  return (Array.isArray(storedValue) ? storedValue : [])
    .filter(item => schema.isValidSync(item, { strict: true }))
    .slice(0, MAX_LOOKUP_COUNT);
}

export function createRecentLookupService(
  store: KeyValueStore,
): RecentLookupService {
  const lookups = createObservable(readLookups(store));

  function writeLookups(value: RecentLookup[]): void {
    writeVersionedJson(store, STORE_KEY, JSON.stringify(value));
  }

  return {
    lookups,
    addLookup(entryId) {
      const updatedLookups = [
        { entryId, at: new Date().toISOString() },
        ...lookups.getValue().filter(lookup => lookup.entryId !== entryId),
      ].slice(0, MAX_LOOKUP_COUNT);
      lookups.setValue(updatedLookups);
      try {
        writeLookups(updatedLookups);
      } catch {
        // A full store must not block reading an entry. The next lookup writes the whole list.
      }
    },
    clearLookups() {
      writeLookups([]);
      lookups.setValue([]);
    },
  };
}
