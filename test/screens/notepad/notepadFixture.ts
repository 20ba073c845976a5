import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { createSampleNotes } from '../../../dev/sampleNotes';
import { openTab, renderApp } from '../../support/renderApp';

/** Opens the Notepad tab with the sample notes. */
export async function openNotepad(mainJson?) {
  const notes = JSON.stringify(createSampleNotes());
  const device = await renderApp(
    createFakeDevice({
      storedValues: {
        notes: { notes: mainJson ?? notes },
        notesBackup: { notes },
      },
    }),
  );
  await openTab('Notepad');
  return device;
}
