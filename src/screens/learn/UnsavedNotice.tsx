import type { ReactElement } from 'react';

import { NoticeStrip } from '../../components/NoticeStrip';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useObservable } from '../../hooks/useObservable';
import { commonStrings } from '../../localization/commonStrings';
import { useProgressService } from './useLessonServices';

/** Shown while the latest scores have not reached the store. */
export function UnsavedNotice(): ReactElement | null {
  const { tw } = useTheme();
  const strings = useStrings(commonStrings);
  const { hasUnsavedChanges, saveProgress } = useProgressService();
  if (!useObservable(hasUnsavedChanges)) {
    return null;
  }
  return (
    <NoticeStrip
      isAnnounced
      tone="error"
      message={strings.saveFailed}
      action={{ label: strings.tryAgain, onPress: saveProgress }}
      style={tw`self-stretch`}
    />
  );
}
