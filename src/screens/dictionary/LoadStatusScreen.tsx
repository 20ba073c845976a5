import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { commonStrings } from '../../localization/commonStrings';
import { dictionaryStrings } from '../../localization/dictionaryStrings';

interface LoadStatusScreenProps {
  status: 'loading' | 'failed';
  onRetry: () => void;
}

export function LoadStatusScreen({
  status,
  onRetry,
}: LoadStatusScreenProps): ReactElement {
  const { tw, colors } = useTheme();
  const strings = useStrings(dictionaryStrings);
  const { tabs, tryAgain } = useStrings(commonStrings);
  return (
    <Screen>
      <ScreenTitle title={tabs.Dictionary} />
      {status === 'loading' ? (
        <ActivityIndicator
          // Unlike a View, it does not translate `aria-label` for the native side.
          accessible
          accessibilityLabel={strings.loading}
          size="large"
          color={colors.primary}
          style={tw`flex-1`}
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={strings.loadFailedTitle}
          message={strings.loadFailedMessage}
        >
          <Button label={tryAgain} icon="refresh" onPress={onRetry} />
        </EmptyState>
      )}
    </Screen>
  );
}
