import {
  createNote,
  getBodies,
  getBodiesAfterRestart,
  startNotes,
} from './notesFixture';

const THREE_NOTES_JSON = JSON.stringify([
  createNote('a', 'first', '2026-01-03T00:00:00.000Z'),
  createNote('b', 'second', '2026-01-02T00:00:00.000Z'),
  createNote('c', 'third', '2026-01-01T00:00:00.000Z'),
]);

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-02-01T00:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  it('writes 1 s after the last keystroke', () => {
    const { device, service } = startNotes();
    service.setBody('a', 'ᱚ');
    jest.advanceTimersByTime(600);
    service.setBody('a', 'ᱚᱞ');

    jest.advanceTimersByTime(999);
    expect(getBodiesAfterRestart(device)).toEqual([]);
    jest.advanceTimersByTime(1);
    expect(getBodiesAfterRestart(device)).toEqual(['ᱚᱞ']);
  });

  it('writes every 5 s during unbroken typing', () => {
    const { device, service } = startNotes();
    for (let length = 1; length <= 21; length++) {
      service.setBody('a', 'ᱚ'.repeat(length));
      jest.advanceTimersByTime(500);
    }
    expect(getBodiesAfterRestart(device)).toEqual(['ᱚ'.repeat(20)]);
  });

  it('writes at once when the app goes to the background', () => {
    const { device, service } = startNotes();
    service.setBody('a', 'ᱚᱞ');
    device.isForeground.setValue(false);
    expect(getBodiesAfterRestart(device)).toEqual(['ᱚᱞ']);
  });

  it('writes nothing while nothing has changed', () => {
    const { notes, service } = startNotes(THREE_NOTES_JSON);
    const writeCount = notes.writeLog.length;
    service.saveChanges();
    jest.runAllTimers();
    expect(notes.writeLog).toHaveLength(writeCount);
  });

  it('reports pending until the write', () => {
    const { service } = startNotes();
    service.setBody('a', 'ᱚᱞ');
    expect(service.saveStatus.getValue()).toBe('pending');
    jest.runAllTimers();
    expect(service.saveStatus.getValue()).toBe('saved');
  });
});

describe('editing', () => {
  it('moves an edited note to the top and keeps its creation time', () => {
    const { service } = startNotes(THREE_NOTES_JSON);
    service.setBody('c', 'edited');
    service.saveChanges();
    expect(service.notes.getValue()[0]).toEqual(
      createNote('c', 'edited', '2026-02-01T00:00:00.000Z'),
    );
  });

  it.each(['', ' \n\t', '\u00a0\u200b'])(
    'discards a note whose body is %j',
    body => {
      const { service } = startNotes(THREE_NOTES_JSON);
      service.setBody('b', body);
      service.saveChanges();
      expect(getBodies(service)).toEqual(['first', 'third']);
    },
  );

  it('stores any text unchanged', () => {
    const { device, service } = startNotes();
    const body = ' "ᱠᱟ.ᱢᱤ",\n\\ \u2028 \0 👨‍👩‍👧 \ud83d ';
    service.setBody('a', body);
    service.saveChanges();
    expect(getBodiesAfterRestart(device)).toEqual([body]);
  });
});

describe('deleting', () => {
  it('restores each of several quick deletes to its position', () => {
    const { device, service } = startNotes(THREE_NOTES_JSON);
    ['b', 'a', 'c'].forEach(service.deleteNote);
    service.restorableNotes.getValue().forEach(service.restoreNote);
    expect(getBodiesAfterRestart(device)).toEqual(['first', 'second', 'third']);
  });

  it('offers each Undo for its own 5 s', () => {
    const { service } = startNotes(THREE_NOTES_JSON);
    service.deleteNote('a');
    jest.advanceTimersByTime(4999);
    service.deleteNote('b');
    expect(service.restorableNotes.getValue()).toHaveLength(2);
    jest.advanceTimersByTime(1);
    expect(service.restorableNotes.getValue()).toMatchObject([{ id: 'b' }]);
  });

  it('gives a note that is deleted again a new 5 s', () => {
    const { service } = startNotes(THREE_NOTES_JSON);
    service.deleteNote('a');
    jest.advanceTimersByTime(4000);
    service.restoreNote(service.restorableNotes.getValue()[0]);
    service.deleteNote('a');
    jest.advanceTimersByTime(4000);
    expect(service.restorableNotes.getValue()).toHaveLength(1);
  });

  it('restores the text that was not yet saved', () => {
    const { service } = startNotes();
    service.setBody('a', 'unsaved');
    service.deleteNote('a');
    service.restoreNote(service.restorableNotes.getValue()[0]);
    expect(getBodies(service)).toEqual(['unsaved']);
  });

  it('offers one Undo for a note that is discarded twice', () => {
    const { service } = startNotes(THREE_NOTES_JSON);
    const note = service.getNote('a');
    service.startUndoPeriod(note);
    service.startUndoPeriod(note);
    expect(service.restorableNotes.getValue()).toEqual([note]);
  });

  it('withdraws Undo once the note has new text', () => {
    const { service } = startNotes(THREE_NOTES_JSON);
    service.deleteNote('a');
    service.setBody('a', 'new');
    expect(service.restorableNotes.getValue()).toEqual([]);
  });
});

describe('a full disk', () => {
  function startWithFailedWrite() {
    const context = startNotes(THREE_NOTES_JSON);
    context.notes.isFull = true;
    context.service.setBody('d', 'new');
    context.service.saveChanges();
    return context;
  }

  it('reports the failure and still lists the note', () => {
    const { service } = startWithFailedWrite();
    expect(service.saveStatus.getValue()).toBe('failed');
    expect(getBodies(service)).toContain('new');
  });

  it('keeps reporting the failure during further typing', () => {
    const { service } = startWithFailedWrite();
    service.setBody('d', 'newer');
    expect(service.saveStatus.getValue()).toBe('failed');
  });

  it('retries until a write succeeds', () => {
    const { notes, device, service } = startWithFailedWrite();
    jest.advanceTimersByTime(60_000);
    notes.isFull = false;
    jest.advanceTimersByTime(5000);
    expect(service.saveStatus.getValue()).toBe('saved');
    expect(getBodiesAfterRestart(device)).toContain('new');
  });

  it('leaves the backup whole while the main list cannot be written', () => {
    const { notesBackup, service } = startWithFailedWrite();
    service.deleteNote('a');
    expect(notesBackup.getString('notes')).toBe(THREE_NOTES_JSON);
  });

  it('reports saved, and retries, if only the backup fails', () => {
    const { notes, notesBackup, service } = startNotes();
    notesBackup.isFull = true;
    service.setBody('a', 'new');
    service.saveChanges();
    expect(service.saveStatus.getValue()).toBe('saved');
    notesBackup.isFull = false;
    jest.runAllTimers();
    expect(notesBackup.getString('notes')).toBe(notes.getString('notes'));
  });
});
