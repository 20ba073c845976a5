import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from './components/ErrorBoundary';
import { PlatformContext } from './context/PlatformContext';
import { ThemeProvider, useTheme } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import { UiLanguageProvider } from './context/UiLanguageContext';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/error/ErrorScreen';
import type { PlatformServices } from './services/platform';

function renderErrorScreen(retryRender: () => void): ReactElement {
  return <ErrorScreen onRetry={retryRender} />;
}

/** Edge-to-edge windows do not resize for the system keyboard, so the whole app avoids it here. */
function AppWindow(): ReactElement {
  const { tw } = useTheme();
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-background`}>
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
        <ToastProvider>
          <ErrorBoundary renderFallback={renderErrorScreen}>
            <RootNavigator />
          </ErrorBoundary>
        </ToastProvider>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

/** The app. The entry point supplies `services` and the safe-area context. */
export function App({
  services,
}: {
  services: PlatformServices;
}): ReactElement {
  return (
    <PlatformContext.Provider value={services}>
      <UiLanguageProvider>
        <ThemeProvider>
          <AppWindow />
        </ThemeProvider>
      </UiLanguageProvider>
    </PlatformContext.Provider>
  );
}
