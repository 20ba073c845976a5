import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useObservable } from '../../hooks/useObservable';
import { commonStrings } from '../../localization/commonStrings';
import { SaveFailureStrip } from '../notepad/SaveFailureStrip';
import { useNotesService } from '../notepad/useNotesService';

/** Follows a rendering failure. It calls the notes safe only while no write has failed. */
export function ErrorScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(commonStrings);
  const saveStatus = useObservable(useNotesService().saveStatus);
  return (
    <Screen hasBottomInset>
      <EmptyState
        icon="construct"
        tone="warning"
        title={strings.errorTitle}
        message={saveStatus === 'failed' ? undefined : strings.errorMessage}
      >
        <SaveFailureStrip style={tw`self-stretch`} />
        <Button icon="refresh" label={strings.tryAgain} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
