import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { notepadStrings } from '../../localization/notepadStrings';
import type { Note } from '../../services/notes/note';
import { getSearchTerms, searchNotes } from '../../services/notes/noteSearch';
import { NoteRow } from './NoteRow';
import { useNotesService } from './useNotesService';
import { useTodayStartMs } from './useTodayStartMs';

interface NoteListProps {
  notes: readonly Note[];
  query: string;
  onOpenNote: (noteId: string) => void;
  onClearQuery: () => void;
}

/** The notes that match `query`, or the state for no notes or no match. */
export function NoteList({
  notes,
  query,
  onOpenNote,
  onClearQuery,
}: NoteListProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(notepadStrings);
  const { deleteNote } = useNotesService();
  const todayStartMs = useTodayStartMs();
  const searchTerms = useMemo(() => getSearchTerms(query), [query]);
  const matchingNotes = useMemo(
    () => searchNotes(notes, query),
    [notes, query],
  );

  if (notes.length === 0) {
    return (
      <EmptyState
        icon="document-text"
        title={strings.noNotes}
        message={strings.noNotesHint}
      />
    );
  }
  if (matchingNotes.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={strings.noMatches}
        message={strings.noMatchesHint}
      >
        <Button
          variant="tinted"
          label={strings.showAllNotes}
          onPress={onClearQuery}
        />
      </EmptyState>
    );
  }
  return (
    <FlatList
      data={matchingNotes}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The bottom padding lets the last note scroll clear of the New note button.
      contentContainerStyle={tw`pb-22`}
      renderItem={({ item }) => (
        <NoteRow
          note={item}
          searchTerms={searchTerms}
          todayStartMs={todayStartMs}
          onOpen={onOpenNote}
          onDelete={deleteNote}
        />
      )}
    />
  );
}
