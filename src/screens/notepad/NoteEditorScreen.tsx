import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SetupStrip } from '../../components/SetupStrip';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsShortLandscape } from '../../hooks/useIsShortLandscape';
import { useIsSystemKeyboardVisible } from '../../hooks/useIsSystemKeyboardVisible';
import { useObservable } from '../../hooks/useObservable';
import { notepadStrings } from '../../localization/notepadStrings';
import type { RootScreenProps } from '../../navigation/routes';
import { createNoteId } from '../../services/notes/note';
import {
  createNoteDraft,
  MAX_NOTE_CHARACTER_COUNT,
} from '../../services/notes/noteDraft';
import { EditorStatus } from './EditorStatus';
import { SaveFailureStrip } from './SaveFailureStrip';
import { useNotesService } from './useNotesService';
import { useShareText } from './useShareText';

export function NoteEditorScreen({
  navigation,
  route,
}: RootScreenProps<'NoteEditor'>): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(notepadStrings);
  const copyText = useCopyText();
  const shareText = useShareText();
  const notesService = useNotesService();
  const [noteId] = useState(route.params.noteId ?? createNoteId);
  const [draft] = useState(() => createNoteDraft(notesService, noteId));
  const draftState = useObservable(draft.state);
  const { body, isBlank, wasInputLimited } = draftState;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isShortLandscape = useIsShortLandscape();
  const isKeyboardVisible = useIsSystemKeyboardVisible();
  const isHeightLimited = useIsCompact() && isKeyboardVisible;
  // Above a landscape keyboard, a toolbar would leave the field one line.
  const isToolbarBeside = isShortLandscape && isKeyboardVisible;

  // The cleanup runs on every way of leaving: the button, the gesture, the back key and a rendering failure.
  useFocusEffect(useCallback(() => draft.close, [draft]));

  function deleteNote(): void {
    setIsConfirmingDelete(false);
    notesService.deleteNote(noteId);
    navigation.goBack();
  }

  return (
    <Screen hasBottomInset>
      <View style={tw.style('flex-1', isToolbarBeside && 'flex-row')}>
        <View style={isToolbarBeside && tw`w-80`}>
          <ScreenHeader onBack={navigation.goBack}>
            <IconButton
              icon="copy-outline"
              label={strings.copy}
              isDisabled={isBlank}
              onPress={() => copyText(body)}
            />
            <IconButton
              icon="trash-outline"
              label={strings.delete}
              isDisabled={isBlank}
              onPress={() => setIsConfirmingDelete(true)}
            />
            <Button
              icon="share-social"
              label={strings.share}
              isDisabled={isBlank}
              onPress={() => shareText(body)}
              style={tw`shrink ml-2`}
            />
          </ScreenHeader>
          {isToolbarBeside && <EditorStatus draftState={draftState} />}
        </View>
        <View style={tw`flex-1 ${isToolbarBeside ? 'py-2 pr-4' : 'px-4'}`}>
          {/* Long notices scroll, so that the field always keeps half of the space. */}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={tw`grow-0 max-h-1/2 -mt-2 mb-2`}
          >
            <SaveFailureStrip style={tw`mt-2`} />
            {wasInputLimited && (
              <NoticeStrip
                isAnnounced
                message={strings.limitReached(MAX_NOTE_CHARACTER_COUNT)}
                style={tw`mt-2`}
              />
            )}
            {!isHeightLimited && <SetupStrip style={tw`mt-2`} />}
          </ScrollView>
          <Card style={tw`flex-1`}>
            <AppTextInput
              multiline
              autoFocus={route.params.noteId === undefined}
              aria-label={strings.noteText}
              placeholder={strings.placeholder}
              textAlignVertical="top"
              value={body}
              onChangeText={draft.changeText}
              onSelectionChange={({ nativeEvent: { selection } }) =>
                draft.setSelection(selection.start, selection.end)
              }
              style={tw`flex-1 px-4 py-${
                isToolbarBeside ? 1 : 3
              } text-[20px] leading-[30px]`}
            />
          </Card>
        </View>
      </View>
      {!isToolbarBeside && <EditorStatus draftState={draftState} />}
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title={strings.deleteTitle}
        message={strings.deleteMessage}
        confirmLabel={strings.delete}
        onConfirm={deleteNote}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}
