import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { usePlatform } from '../../context/PlatformContext';
import { useToast } from '../../context/ToastContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useSettingsService } from '../../hooks/useSettings';
import { settingsStrings } from '../../localization/settingsStrings';
import { PreferenceRow } from './PreferenceRow';

/** "Clear learned words", with its confirmation. */
export function ClearWordsRow(): ReactElement {
  const strings = useStrings(settingsStrings);
  const { platform } = usePlatform();
  const showToast = useToast();
  const settingsService = useSettingsService();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearWords(): void {
    setIsConfirming(false);
    try {
      settingsService.clearLearnedWords();
      showToast(strings.wordsCleared[platform]);
    } catch {
      showToast(strings.clearWordsFailed);
    }
  }

  return (
    <>
      <PreferenceRow
        icon="trash"
        label={strings.clearWords}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={strings.clearWordsTitle}
        message={strings.clearWordsMessage[platform]}
        confirmLabel={strings.clear}
        onConfirm={clearWords}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
