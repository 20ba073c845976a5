import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SearchField } from '../../components/SearchField';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useObservable } from '../../hooks/useObservable';
import { useSearchFocus } from '../../hooks/useSearchFocus';
import { commonStrings } from '../../localization/commonStrings';
import { notepadStrings } from '../../localization/notepadStrings';
import type { RootNavigation } from '../../navigation/routes';
import { joinNotes } from '../../services/notes/joinNotes';
import { startIndexing } from '../../services/notes/noteSearch';
import { FLOATING_SHADOW } from '../../styles/shadows';
import { NoteList } from './NoteList';
import { SaveFailureStrip } from './SaveFailureStrip';
import { UndoToasts } from './UndoToasts';
import { useNotesService } from './useNotesService';
import { useShareText } from './useShareText';

export function NotepadTab(): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(notepadStrings);
  const { tabs } = useStrings(commonStrings);
  const navigation = useNavigation<RootNavigation>();
  const shareText = useShareText();
  const notesService = useNotesService();
  const notes = useObservable(notesService.notes);
  const hasRecoveryNotice = useObservable(notesService.hasRecoveryNotice);
  const [query, setQuery] = useState('');
  const { isTyping, handleFocus, handleBlur } = useSearchFocus();
  const hasNotes = notes.length > 0;
  const isSearching = hasNotes && query !== '';

  useEffect(() => startIndexing(notes), [notes]);

  const openNote = useCallback(
    (noteId: string) => navigation.navigate('NoteEditor', { noteId }),
    [navigation],
  );

  function openNewNote(): void {
    // A query remains if its last result was the last note, and it would hide the new one.
    setQuery('');
    navigation.navigate('NoteEditor', {});
  }

  return (
    <Screen>
      {!isTyping && (
        <ScreenTitle title={tabs.Notepad}>
          {hasNotes && (
            <IconButton
              icon="share-social-outline"
              label={strings.shareAllNotes}
              onPress={() => shareText(joinNotes(notes))}
            />
          )}
        </ScreenTitle>
      )}
      <View style={tw`gap-2 px-4 pt-1 pb-1.5`}>
        {hasNotes && (
          <SearchField
            label={strings.searchNotes}
            value={query}
            onChangeText={setQuery}
            onFocus={handleFocus}
            onBlur={handleBlur}
          />
        )}
        <SaveFailureStrip />
        {hasRecoveryNotice && (
          <NoticeStrip
            message={strings.notesRecovered}
            action={{
              label: strings.dismiss,
              onPress: notesService.dismissRecoveryNotice,
            }}
          />
        )}
      </View>
      <NoteList
        notes={notes}
        query={query}
        onOpenNote={openNote}
        onClearQuery={() => setQuery('')}
      />
      <View
        pointerEvents="box-none"
        style={tw`absolute inset-x-4 bottom-4 gap-2`}
      >
        {!isSearching && !isTyping && (
          <Button
            icon="add"
            label={strings.newNote}
            onPress={openNewNote}
            style={[tw`self-end min-h-14 px-5 rounded-card`, FLOATING_SHADOW]}
          />
        )}
        <UndoToasts />
      </View>
    </Screen>
  );
}
