import { createMemoryStore } from '../../../dev/fakes/memoryStore';
import {
  createProgressService,
  PROGRESS_KEY,
} from '../../../src/services/lessons/progressService';
import { runWithFailingReads } from '../storeFaults';

function getStatuses(service) {
  return service.progress
    .getValue()
    .slice(0, 3)
    .map(({ status }) => status);
}

function createServiceAfter(scores, store = createMemoryStore()) {
  const service = createProgressService(store);
  scores.forEach(score => service.recordAttempt('row-1', score));
  return service;
}

test('only lesson 1 is available at the start', () => {
  expect(getStatuses(createServiceAfter([]))).toEqual([
    'available',
    'locked',
    'locked',
  ]);
});

test('69 does not complete a lesson', () => {
  expect(getStatuses(createServiceAfter([69]))).toEqual([
    'available',
    'locked',
    'locked',
  ]);
});

test('70 completes a lesson and unlocks the next one', () => {
  expect(getStatuses(createServiceAfter([70]))).toEqual([
    'completed',
    'available',
    'locked',
  ]);
});

test('a lower retry counts as an attempt and changes nothing else', () => {
  expect(createServiceAfter([80, 50]).progress.getValue()[0]).toEqual({
    lessonId: 'row-1',
    status: 'completed',
    bestScore: 80,
    attempts: 2,
  });
});

test('progress survives a restart', () => {
  const store = createMemoryStore();
  const progress = createServiceAfter([80], store).progress.getValue();
  expect(createProgressService(store).progress.getValue()).toEqual(progress);
});

test('a write sets the format version', () => {
  const store = createMemoryStore();
  createServiceAfter([80], store);
  expect(store.getString('formatVersion')).toBe('1');
});

test.each(['{', 'null', '{}', '[null, 3]'])(
  'stored %s starts a new course',
  json => {
    const store = createMemoryStore();
    store.setString(PROGRESS_KEY, json);
    expect(getStatuses(createProgressService(store))).toEqual([
      'available',
      'locked',
      'locked',
    ]);
  },
);

test('a damaged record does not affect later lessons', () => {
  const store = createMemoryStore();
  const records = [
    { lessonId: 'row-1', bestScore: 'high', attempts: 1 },
    { lessonId: 'row-2', bestScore: 90, attempts: 1 },
  ];
  store.setString(PROGRESS_KEY, JSON.stringify(records));
  expect(getStatuses(createProgressService(store))).toEqual([
    'available',
    'completed',
    'available',
  ]);
});

test('an attempt that could not be written is saved by the next write', () => {
  const store = createMemoryStore();
  store.isFull = true;
  const service = createServiceAfter([80], store);
  store.isFull = false;
  service.saveProgress();
  expect(getStatuses(createProgressService(store))[0]).toBe('completed');
});

test('a reset keeps the other values of the store', () => {
  const store = createMemoryStore();
  store.setString('notes', '[]');
  createServiceAfter([80], store).resetProgress();
  expect(getStatuses(createProgressService(store))[0]).toBe('available');
  expect(store.getString('notes')).toBe('[]');
});

test('a reset that cannot be written throws and keeps the progress', () => {
  const store = createMemoryStore();
  const service = createServiceAfter([80], store);
  store.isFull = true;
  expect(service.resetProgress).toThrow();
  expect(getStatuses(service)[0]).toBe('completed');
});

describe('after a start at which the store could not be read', () => {
  function restartWithFailingReads() {
    const store = createMemoryStore();
    createServiceAfter([80], store).recordAttempt('row-2', 90);
    const service = runWithFailingReads(store, () =>
      createProgressService(store),
    );
    return { store, service };
  }

  function readProgress(store) {
    return createProgressService(store).progress.getValue().slice(0, 2);
  }

  const EXPECTED_PROGRESS = [
    { lessonId: 'row-1', status: 'completed', bestScore: 80, attempts: 2 },
    { lessonId: 'row-2', status: 'completed', bestScore: 90, attempts: 1 },
  ];

  test('an attempt is added to the stored results', () => {
    const { store, service } = restartWithFailingReads();
    service.recordAttempt('row-1', 50);
    expect(readProgress(store)).toEqual(EXPECTED_PROGRESS);
  });

  test('an attempt makes the stored results visible', () => {
    const { service } = restartWithFailingReads();
    service.recordAttempt('row-1', 50);
    expect(service.progress.getValue().slice(0, 2)).toEqual(EXPECTED_PROGRESS);
  });

  test('another failed read counts as a failed save', () => {
    const { store, service } = restartWithFailingReads();
    runWithFailingReads(store, () => service.recordAttempt('row-1', 50));
    expect(service.hasUnsavedChanges.getValue()).toBe(true);
  });

  test('a retry adds the unsaved attempt to the stored results', () => {
    const { store, service } = restartWithFailingReads();
    runWithFailingReads(store, () => service.recordAttempt('row-1', 50));
    service.saveProgress();
    expect(readProgress(store)).toEqual(EXPECTED_PROGRESS);
  });
});

test('an attempt counts once, however often its save is retried', () => {
  const store = createMemoryStore();
  store.isFull = true;
  const service = createServiceAfter([80], store);
  service.saveProgress();
  store.isFull = false;
  service.saveProgress();
  service.saveProgress();
  expect(service.progress.getValue()[0].attempts).toBe(1);
});

test('a reset discards an unsaved attempt', () => {
  const store = createMemoryStore();
  store.isFull = true;
  const service = createServiceAfter([80], store);
  store.isFull = false;
  service.resetProgress();
  service.saveProgress();
  expect(service.progress.getValue()[0].attempts).toBe(0);
});

test('an attempt replaces stored text that is not JSON', () => {
  const store = createMemoryStore();
  store.setString(PROGRESS_KEY, '{');
  createServiceAfter([80], store);
  expect(getStatuses(createProgressService(store))[0]).toBe('completed');
});
