import { createMemoryStore } from '../../../dev/fakes/memoryStore';
import { createRecentLookupService } from '../../../src/services/dictionary/recentLookups';
import { runWithFailingReads } from '../storeFaults';

function listIds(service) {
  return service.lookups.getValue().map(lookup => lookup.entryId);
}

function createServiceWith(entryIds) {
  const store = createMemoryStore();
  const service = createRecentLookupService(store);
  entryIds.forEach(entryId => service.addLookup(entryId));
  return { store, service };
}

test('a repeated lookup moves to the front', () => {
  const { service } = createServiceWith(['ᱫᱟᱜ', 'ᱚᱛ', 'ᱫᱟᱜ']);

  expect(listIds(service)).toEqual(['ᱫᱟᱜ', 'ᱚᱛ']);
});

test('only the latest 20 lookups are kept', () => {
  const entryIds = Array.from({ length: 21 }, (_, index) => `id${index}`);

  expect(listIds(createServiceWith(entryIds).service)).toEqual(
    entryIds.slice(1).reverse(),
  );
});

test('lookups survive a restart', () => {
  const { store } = createServiceWith(['ᱫᱟᱜ']);

  expect(listIds(createRecentLookupService(store))).toEqual(['ᱫᱟᱜ']);
});

test('cleared lookups stay cleared after a restart', () => {
  const { store, service } = createServiceWith(['ᱫᱟᱜ']);

  service.clearLookups();

  expect(listIds(createRecentLookupService(store))).toEqual([]);
});

test.each(['not json', '{}', '[null, 5, {"entryId": 5, "at": "x"}]'])(
  'the damaged value %s reads as no lookups',
  value => {
    const store = createMemoryStore();
    store.setString('recentLookups', value);

    expect(listIds(createRecentLookupService(store))).toEqual([]);
  },
);

test('a lookup that a full store rejected is written with the next one', () => {
  const { store, service } = createServiceWith([]);
  store.isFull = true;
  service.addLookup('ᱫᱟᱜ');
  store.isFull = false;

  service.addLookup('ᱚᱛ');

  expect(listIds(createRecentLookupService(store))).toEqual(['ᱚᱛ', 'ᱫᱟᱜ']);
});

describe('after a start at which the store could not be read', () => {
  function restartWithFailingReads() {
    const { store } = createServiceWith(['ᱫᱟᱜ']);
    const service = runWithFailingReads(store, () =>
      createRecentLookupService(store),
    );
    return { store, service };
  }

  test('a lookup is added to the stored ones', () => {
    const { store, service } = restartWithFailingReads();

    service.addLookup('ᱚᱛ');

    expect(listIds(createRecentLookupService(store))).toEqual(['ᱚᱛ', 'ᱫᱟᱜ']);
  });

  test('a lookup during another failed read is written with the next one', () => {
    const { store, service } = restartWithFailingReads();
    runWithFailingReads(store, () => service.addLookup('ᱚᱛ'));

    service.addLookup('ᱫᱟᱨᱮ');

    expect(listIds(createRecentLookupService(store))).toEqual([
      'ᱫᱟᱨᱮ',
      'ᱚᱛ',
      'ᱫᱟᱜ',
    ]);
  });
});
