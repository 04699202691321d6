import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components/overlays/ToastHost';
import { ClockProvider } from './hooks/useCurrentDate';
import { OpenOverlayProvider } from './hooks/useOpenOverlay';
import { ServicesContext } from './hooks/useServices';
import { UnsavedInputProvider } from './hooks/useUnsavedInput';
import { AppNavigator } from './navigation/AppNavigator';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { startApp } from './startApp';
import { paperTheme } from './theme/libraryThemes';
import { colors } from './theme/tokens';

function StartedApp({ services, queryClient }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ClockProvider>
          <UnsavedInputProvider>
            <OpenOverlayProvider>
              <AppNavigator />
            </OpenOverlayProvider>
          </UnsavedInputProvider>
        </ClockProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** Renders nothing, under the splash screen, until the fonts and the database are ready. */
function Startup({ services }) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ runtime, error }, setOutcome] = useState({});
  const { hideSplashScreen } = services.system;

  useEffect(() => {
    startApp(services).then(
      (startedRuntime) => setOutcome({ runtime: startedRuntime }),
      (startupError) => setOutcome({ error: startupError }),
    );
  }, [services, attemptCount]);

  useEffect(() => {
    if (runtime || error) {
      hideSplashScreen();
    }
  }, [runtime, error, hideSplashScreen]);

  if (error) {
    const retryStartup = () => {
      setOutcome({});
      setAttemptCount(attemptCount + 1);
    };
    return <RecoveryScreen startupError={error} onRetry={retryStartup} />;
  }
  return (
    runtime && (
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => <RecoveryScreen onRetry={resetErrorBoundary} />}
      >
        <StartedApp {...runtime} />
      </ErrorBoundary>
    )
  );
}

/** `services` holds everything that touches the device; see docs/architecture.md. */
export function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            <Startup services={services} />
            <ToastHost />
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
