import { AppErrorBoundary, ToastProvider } from '@components';
import type { Device } from '@device/types';
import { RuntimeContext, useRuntime } from '@hooks/common/useRuntime';
import { AppNavigator } from '@navigation/AppNavigator';
import type { InitialState } from '@react-navigation/native';
import type { BuildSettings } from '@runtime/buildSettings';
import { Runtime } from '@runtime/Runtime';
import { QueryClientProvider } from '@tanstack/react-query';
import { colors } from '@theme';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

interface AppProps {
  device: Device;
  settings: BuildSettings;
  /** The screen to open on, in place of the user's first. */
  initialState?: InitialState;
}

/** Shows the screens once what the phone stored has been read. */
function OnceStarted({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const [outcome, setOutcome] = useState<'starting' | 'started' | Error>(
    'starting',
  );

  useEffect(() => {
    const starting = runtime.start();
    starting.then(() => setOutcome('started'), setOutcome);
    return () => {
      starting.then(
        stop => stop(),
        () => {},
      );
    };
  }, [runtime]);

  if (typeof outcome === 'object') {
    throw outcome;
  }
  return outcome === 'started' && children;
}

export function App({ device, settings, initialState }: AppProps): ReactNode {
  const [runtime] = useState(() => new Runtime(device, settings));
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <QueryClientProvider client={runtime.queryClient}>
              <I18nextProvider i18n={runtime.translator}>
                <AppErrorBoundary>
                  <ToastProvider>
                    <OnceStarted>
                      <AppNavigator initialState={initialState} />
                    </OnceStarted>
                  </ToastProvider>
                </AppErrorBoundary>
              </I18nextProvider>
            </QueryClientProvider>
          </StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.brand },
});
