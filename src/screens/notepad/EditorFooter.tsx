import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useStrings } from '../../context/LocalizationContext';
import { useTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { notepadStrings } from '../../localization/notepadStrings';
import type { DraftState } from '../../services/notes/noteDraft';
import type { SaveStatus } from '../../services/notes/notesService';
import type { ColorName } from '../../styles/tokens';
import { useNotesService } from './useNotesService';

const STATUS_ICONS: Record<SaveStatus, { name: IconName; color: ColorName }> = {
  saved: { name: 'checkmark-circle', color: 'success' },
  pending: { name: 'time-outline', color: 'textSecondary' },
  failed: { name: 'alert-circle', color: 'error' },
};

/** The counts, and whether the note is saved. */
export function EditorFooter({
  draftState,
}: {
  draftState: DraftState;
}): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(notepadStrings);
  const saveStatus = useObservable(useNotesService().saveStatus);
  return (
    <View style={tw`flex-row items-center gap-1 px-5 py-2`}>
      <AppText variant="secondary" style={tw`flex-1`}>
        {strings.counts(draftState.wordCount, draftState.characterCount)}
      </AppText>
      {!draftState.isBlank && (
        <>
          <Icon {...STATUS_ICONS[saveStatus]} size={16} />
          <AppText variant="secondary" style={tw`max-w-2/5`}>
            {strings.saveStatus[saveStatus]}
          </AppText>
        </>
      )}
    </View>
  );
}
