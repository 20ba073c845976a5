import fc from 'fast-check';

import { serializeNoteList } from '../../../src/services/notes/noteListFormat';
import { createNotesService } from '../../../src/services/notes/notesService';
import {
  createNote,
  getBodies,
  getBodiesAfterRestart,
  startNotes,
} from './notesFixture';

const NEWEST_NOTE = createNote('a', 'first', '2026-01-03T00:00:00.000Z');
const MIDDLE_NOTE = createNote('b', 'second', '2026-01-02T00:00:00.000Z');
const OLDEST_NOTE = createNote('c', 'third', '2026-01-01T00:00:00.000Z');
const LIST_JSON = serializeNoteList(
  [NEWEST_NOTE, MIDDLE_NOTE, OLDEST_NOTE],
  [],
);
const ALL_BODIES = ['first', 'second', 'third'];

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-02-01T00:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('a damaged list', () => {
  it.each([
    ['truncated', LIST_JSON.slice(0, 40)],
    ['empty', ''],
    ['not a list', '{"notes":1}'],
    ['missing', null],
    ['an earlier version', serializeNoteList([OLDEST_NOTE], [])],
  ])('falls back to the backup, with a notice, if it is %s', (_, mainJson) => {
    const { service } = startNotes(mainJson, LIST_JSON);
    expect(getBodies(service)).toEqual(ALL_BODIES);
    expect(service.hasRecoveryNotice.getValue()).toBe(true);
  });

  it('is kept under its own key after later saves', () => {
    const { app, service } = startNotes('[{"id', LIST_JSON);
    for (const body of ['new', 'newer']) {
      service.setBody('d', body);
      service.saveChanges();
    }
    expect(app.getString('damagedNotes.1')).toBe('[{"id');
    expect(app.getString('damagedNotes.2')).toBeNull();
  });

  it('does not replace an earlier damaged list', () => {
    const { app } = startNotes('[{"id', LIST_JSON);
    app.setString('damagedNotes.1', 'earlier');
    jest.runAllTimers();
    expect(app.getString('damagedNotes.1')).toBe('earlier');
    expect(app.getString('damagedNotes.2')).toBe('[{"id');
  });

  it('is not overwritten while its copy cannot be stored', () => {
    const { app, notes, service } = startNotes('[{"id', LIST_JSON);
    app.isFull = true;
    service.saveChanges();
    expect(notes.getString('notes')).toBe('[{"id');
  });

  it('is repaired without any edit', () => {
    const { notes } = startNotes('[{"id', LIST_JSON);
    jest.runAllTimers();
    expect(notes.getString('notes')).toBe(LIST_JSON);
  });

  it('loses no note, wherever it is truncated', () => {
    for (let length = 0; length < LIST_JSON.length; length++) {
      expect(
        getBodies(startNotes(LIST_JSON.slice(0, length), LIST_JSON).service),
      ).toEqual(ALL_BODIES);
    }
  });
});

describe('a damaged backup', () => {
  it('is rewritten without a notice while the main list is whole', () => {
    const { notesBackup, service } = startNotes(LIST_JSON, 'garbage');
    jest.runAllTimers();
    expect(service.hasRecoveryNotice.getValue()).toBe(false);
    expect(notesBackup.getString('notes')).toBe(LIST_JSON);
  });

  it('combines its whole lines with those of a damaged main list', () => {
    const { service } = startNotes(
      LIST_JSON.replace('first"', ''),
      LIST_JSON.replace('third"', ''),
    );
    expect(getBodies(service)).toEqual(ALL_BODIES);
  });

  it('is kept if the main list is damaged too', () => {
    const { app } = startNotes('damaged main', 'damaged backup');
    jest.runAllTimers();
    expect(app.getString('damagedNotes.2')).toBe('damaged backup');
  });
});

describe('a store whose reads throw', () => {
  /** Restarts on the stored lists. The reads of `storeNames` throw until the test restores them. */
  function startWithFailingReads(storeNames) {
    const { device } = startNotes(LIST_JSON);
    for (const storeName of storeNames) {
      jest
        .spyOn(device.stores[storeName], 'getString')
        .mockImplementation(() => {
          throw new Error('Cannot open the store');
        });
    }
    return { ...device.stores, service: createNotesService(device.services) };
  }

  afterEach(() => jest.restoreAllMocks());

  it.each(['notes', 'notesBackup'])(
    'leaves the notes to the other store if it is %s',
    storeName => {
      const { service } = startWithFailingReads([storeName]);
      expect(getBodies(service)).toEqual(ALL_BODIES);
    },
  );

  it('is not overwritten', () => {
    const { notes, service } = startWithFailingReads(['notes']);
    service.deleteNote('a');
    expect(notes.values.get('notes')).toBe(LIST_JSON);
  });

  it('reports a failure if it is the main store', () => {
    const { service } = startWithFailingReads(['notes', 'notesBackup']);
    jest.advanceTimersByTime(1000);
    expect(service.saveStatus.getValue()).toBe('failed');
  });

  it('adds its notes to the new ones once it can be read', () => {
    const { service } = startWithFailingReads(['notes', 'notesBackup']);
    service.setBody('d', 'new');
    service.saveChanges();
    jest.restoreAllMocks();
    jest.runAllTimers();
    expect(getBodies(service)).toEqual(['new', ...ALL_BODIES]);
  });

  it('does not bring back a note that was deleted meanwhile', () => {
    const { service } = startWithFailingReads(['notesBackup']);
    service.deleteNote('a');
    jest.restoreAllMocks();
    jest.runAllTimers();
    expect(getBodies(service)).toEqual(['second', 'third']);
  });
});

describe('a deleted note', () => {
  function readFiles(device) {
    return JSON.stringify(
      Object.values(device.stores).map(store => store.writeLog),
    );
  }

  it('stays readable in no file', () => {
    const { device, service } = startNotes(LIST_JSON);
    service.deleteNote('a');
    expect(readFiles(device)).not.toContain('first');
  });

  it('is erased by the retry if the backup was full', () => {
    const { device, notesBackup, service } = startNotes(LIST_JSON);
    notesBackup.isFull = true;
    service.deleteNote('a');
    notesBackup.isFull = false;
    jest.runAllTimers();
    expect(readFiles(device)).not.toContain('first');
  });

  it('does not erase the main list while the backup is full', () => {
    const { device, notesBackup, service } = startNotes(LIST_JSON);
    notesBackup.isFull = true;
    service.deleteNote('a');
    expect(getBodiesAfterRestart(device)).toEqual(['second', 'third']);
  });
});

describe('an invalid note', () => {
  const INVALID_ENTRIES = [null, 7, { id: 'x', body: ['text'] }];

  it('does not hide the others', () => {
    const { service } = startNotes(
      JSON.stringify([NEWEST_NOTE, ...INVALID_ENTRIES, MIDDLE_NOTE]),
    );
    expect(getBodies(service)).toEqual(['first', 'second']);
  });

  it('is written back unchanged', () => {
    const { notes, service } = startNotes(
      JSON.stringify([NEWEST_NOTE, ...INVALID_ENTRIES]),
    );
    service.deleteNote('a');
    expect(JSON.parse(notes.getString('notes'))).toEqual(INVALID_ENTRIES);
  });

  it.each([
    ['no id', { ...MIDDLE_NOTE, id: undefined }],
    ['a repeated id', { ...MIDDLE_NOTE, id: 'a' }],
    ['an invalid time', { ...MIDDLE_NOTE, updatedAt: 'yesterday' }],
  ])('still shows its text if it has %s', (_, entry) => {
    expect(
      getBodies(startNotes(JSON.stringify([NEWEST_NOTE, entry])).service),
    ).toEqual(['first', 'second']);
  });

  it('is replaced by its valid version in the backup', () => {
    const { service } = startNotes(
      LIST_JSON.replace('"second"', 'null'),
      LIST_JSON,
    );
    expect(getBodies(service)).toEqual(ALL_BODIES);
  });
});

it('keeps the fields that a later release added to a note', () => {
  const { notes, service } = startNotes(
    JSON.stringify([{ ...NEWEST_NOTE, isPinned: true }]),
  );
  service.setBody('a', 'edited');
  service.saveChanges();
  expect(JSON.parse(notes.getString('notes'))).toMatchObject([
    { body: 'edited', isPinned: true },
  ]);
});

it('loses no undeleted note if the app is killed between any two store operations', () => {
  const edit = fc.record({
    noteId: fc.constantFrom('a', 'b', 'd'),
    isDeletion: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 6 }), edits => {
      const { notes, notesBackup, device, service } = startNotes(LIST_JSON);
      const bodiesAtEachKill = [];
      for (const store of [notes, notesBackup]) {
        for (const method of ['setString', 'erase']) {
          const originalMethod = store[method];
          store[method] = (...parameters) => {
            originalMethod(...parameters);
            bodiesAtEachKill.push(getBodiesAfterRestart(device));
          };
        }
      }
      edits.forEach(({ noteId, isDeletion }, index) => {
        jest.setSystemTime(Date.now() + 1);
        if (isDeletion) {
          service.deleteNote(noteId);
        } else {
          service.setBody(noteId, `edit ${index}`);
          service.saveChanges();
        }
      });
      bodiesAtEachKill.forEach(bodies => expect(bodies).toContain('third'));
      expect(getBodiesAfterRestart(device)).toEqual(getBodies(service));
    }),
    { seed: 1, numRuns: 50 },
  );
});
