import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { SnackbarProvider } from '@/components/Snackbar';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/Services';
import { getRuntime } from '@/store/runtime';

import { ErrorBoundary } from './ErrorBoundary';
import { AppNavigation } from './navigation/AppNavigation';
import { AppLockGate } from './screens/appLock/AppLockGate';
import { StartupGate } from './StartupGate';

interface AppProps {
  services: Services;
  /** Rendered beside the screens, inside the same providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement {
  const runtime = getRuntime(services);

  useEffect(() => {
    void runtime.loadStorage();
  }, [runtime]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={runtime.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="light" />
              <ErrorBoundary>
                <StartupGate>
                  <AppLockGate>
                    <SnackbarProvider>
                      <AppNavigation />
                    </SnackbarProvider>
                  </AppLockGate>
                </StartupGate>
              </ErrorBoundary>
              {children}
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
