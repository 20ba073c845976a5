import type { ReactElement } from 'react';

import { Toast } from '../../components/Toast';
import { useStrings } from '../../context/UiLanguageContext';
import { useObservable } from '../../hooks/useObservable';
import { notepadStrings } from '../../localization/notepadStrings';
import type { Note } from '../../services/notes/note';
import { summarizeNote } from '../../services/notes/noteSummary';
import { truncateText } from '../../services/notes/textCounts';
import { useNotesService } from './useNotesService';

const MAX_TITLE_CHARACTER_COUNT = 14;

function getShortTitle(note: Note): string {
  const { title } = summarizeNote(note);
  const shortTitle = truncateText(title, MAX_TITLE_CHARACTER_COUNT);
  return shortTitle === title ? title : `${shortTitle.trimEnd()}…`;
}

/** One toast for each deletion that can still be undone. */
export function UndoToasts(): ReactElement {
  const strings = useStrings(notepadStrings);
  const notesService = useNotesService();
  const restorableNotes = useObservable(notesService.restorableNotes);
  return (
    <>
      {restorableNotes.map(note => (
        <Toast
          key={note.id}
          message={strings.noteDeleted(getShortTitle(note))}
          action={{
            label: strings.undo,
            onPress: () => notesService.restoreNote(note),
          }}
        />
      ))}
    </>
  );
}
