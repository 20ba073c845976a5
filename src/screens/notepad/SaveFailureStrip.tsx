import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { NoticeStrip } from '../../components/NoticeStrip';
import { useStrings } from '../../context/UiLanguageContext';
import { useObservable } from '../../hooks/useObservable';
import { notepadStrings } from '../../localization/notepadStrings';
import { useNotesService } from './useNotesService';

/** Shows from a failed write until one succeeds. */
export function SaveFailureStrip({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const strings = useStrings(notepadStrings);
  const notesService = useNotesService();
  if (useObservable(notesService.saveStatus) !== 'failed') {
    return null;
  }
  return (
    <NoticeStrip
      isAnnounced
      tone="error"
      message={strings.saveFailed}
      action={{ label: strings.retry, onPress: notesService.saveChanges }}
      style={style}
    />
  );
}
