import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useObservable } from '../../hooks/useObservable';
import { notepadStrings } from '../../localization/notepadStrings';
import type { DraftState } from '../../services/notes/noteDraft';
import type { SaveStatus } from '../../services/notes/notesService';
import type { ColorName } from '../../styles/tokens';
import { useNotesService } from './useNotesService';

/** In a narrower window the icon alone shows the save status. */
const MIN_STATUS_LABEL_WINDOW_WIDTH_DP = 360;

const STATUS_ICONS: Record<SaveStatus, { name: IconName; color: ColorName }> = {
  saved: { name: 'checkmark-circle', color: 'success' },
  pending: { name: 'time-outline', color: 'textSecondary' },
  failed: { name: 'alert-circle', color: 'error' },
};

/** The counts, and whether the note is saved. */
export function EditorStatus({
  draftState,
}: {
  draftState: DraftState;
}): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(notepadStrings);
  const saveStatus = useObservable(useNotesService().saveStatus);
  const statusLabel = strings.saveStatus[saveStatus];
  const hasStatusLabel =
    useWindowDimensions().width >= MIN_STATUS_LABEL_WINDOW_WIDTH_DP;
  return (
    <View style={tw`shrink flex-row items-center gap-3 px-5 py-2`}>
      <AppText variant="secondary" style={tw`shrink`}>
        {strings.counts(draftState.wordCount, draftState.characterCount)}
      </AppText>
      {!draftState.isBlank && (
        <View
          accessible
          aria-label={statusLabel}
          style={tw`shrink-[100] flex-row items-center gap-1 min-w-4 ml-auto`}
        >
          <Icon {...STATUS_ICONS[saveStatus]} size={16} />
          {hasStatusLabel && (
            <AppText variant="secondary" numberOfLines={1} style={tw`shrink`}>
              {statusLabel}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
