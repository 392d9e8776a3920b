import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ThemeProvider } from './src/components/ThemeProvider';
import { RuntimeContext } from './src/hooks/useRuntime';
import { i18n } from './src/locales/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Runtime } from './src/runtime/createRuntime';
import { ErrorBoundary } from './src/screens/Failure/ErrorBoundary';
import { StorageGate } from './src/screens/Failure/StorageGate';

interface AppProps {
  readonly runtime: Runtime;
}

export function App({ runtime }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <ErrorBoundary
                  onError={error =>
                    runtime.services.logError('Rendering failed', error)
                  }
                >
                  <StorageGate>
                    <AppNavigation />
                  </StorageGate>
                </ErrorBoundary>
              </ThemeProvider>
            </I18nextProvider>
          </StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
