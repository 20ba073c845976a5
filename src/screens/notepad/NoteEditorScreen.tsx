import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SetupStrip } from '../../components/SetupStrip';
import { useStrings } from '../../context/LocalizationContext';
import { usePlatform } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useObservable } from '../../hooks/useObservable';
import { commonStrings } from '../../localization/commonStrings';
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
  const { copied } = useStrings(commonStrings);
  const { clipboard } = usePlatform();
  const showToast = useToast();
  const shareText = useShareText();
  const notesService = useNotesService();
  const [noteId] = useState(route.params.noteId ?? createNoteId);
  const [draft] = useState(() => createNoteDraft(notesService, noteId));
  const draftState = useObservable(draft.state);
  const { body, isBlank, wasInputLimited } = draftState;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { width, height } = useWindowDimensions();
  // Above a landscape keyboard there is no height to spare for a footer or the setup strip.
  const isLandscape = width > height;

  // The cleanup runs on every way of leaving: the button, the gesture and the back key.
  useFocusEffect(useCallback(() => draft.close, [draft]));

  function copyNote(): void {
    clipboard.copyText(body);
    showToast(copied);
  }

  function deleteNote(): void {
    setIsConfirmingDelete(false);
    notesService.deleteNote(noteId);
    navigation.goBack();
  }

  return (
    <Screen hasBottomInset>
      <ScreenHeader onBack={navigation.goBack}>
        {isLandscape && <EditorStatus draftState={draftState} />}
        <IconButton
          icon="copy-outline"
          label={strings.copy}
          isDisabled={isBlank}
          onPress={copyNote}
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
      <View style={tw`flex-1 px-4`}>
        {/* Long notices scroll, so that the field always keeps half of the space. */}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={tw`grow-0 max-h-1/2`}
        >
          <SaveFailureStrip style={tw`mb-2`} />
          {wasInputLimited && (
            <NoticeStrip
              message={strings.limitReached(MAX_NOTE_CHARACTER_COUNT)}
              style={tw`mb-2`}
            />
          )}
          {!isLandscape && <SetupStrip style={tw`mb-2`} />}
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
              isLandscape ? 1 : 3
            } text-[20px] leading-[30px]`}
          />
        </Card>
      </View>
      {!isLandscape && <EditorStatus draftState={draftState} />}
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
