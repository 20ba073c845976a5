import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { createNotesService } from '../../../src/services/notes/notesService';

export function createNote(id, body, updatedAt = '2026-01-01T00:00:00.000Z') {
  return { id, body, createdAt: '2026-01-01T00:00:00.000Z', updatedAt };
}

/** Starts the service on a new device that holds the given JSON texts. */
export function startNotes(mainJson?, backupJson = mainJson) {
  const toValues = json => (typeof json === 'string' ? { notes: json } : {});
  const device = createFakeDevice({
    storedValues: {
      notes: toValues(mainJson),
      notesBackup: toValues(backupJson),
    },
  });
  return {
    device,
    ...device.stores,
    service: createNotesService(device.services),
  };
}

export function getBodies(service) {
  return service.notes.getValue().map(note => note.body);
}

/** Returns the bodies that a restart would show if the app were killed now. */
export function getBodiesAfterRestart(device) {
  const { notes, notesBackup } = device.stores;
  return getBodies(
    startNotes(notes.getString('notes'), notesBackup.getString('notes'))
      .service,
  );
}
