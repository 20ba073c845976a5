import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useToast } from '../../context/ToastContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useObservable } from '../../hooks/useObservable';
import { commonStrings } from '../../localization/commonStrings';
import { courseStrings } from '../../localization/lessonStrings';
import { useProgressService } from './useLessonServices';

export function ResetButton(): ReactElement {
  const strings = useStrings(courseStrings);
  const { saveFailed } = useStrings(commonStrings);
  const showToast = useToast();
  const progressService = useProgressService();
  const hasNoAttempts = useObservable(progressService.progress).every(
    ({ attempts }) => attempts === 0,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function resetProgress(): void {
    setIsConfirming(false);
    try {
      progressService.resetProgress();
      showToast(strings.resetDone);
    } catch {
      showToast(saveFailed);
    }
  }

  return (
    <>
      {!hasNoAttempts && (
        <Button
          variant="plain"
          icon="refresh"
          label={strings.resetProgress}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={strings.resetTitle}
        message={strings.resetMessage}
        confirmLabel={strings.reset}
        onConfirm={resetProgress}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
