import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/DialogProvider';
import { ToastHost } from '@/components/ToastHost';
import { TouchBlocker } from '@/components/TouchBlocker';
import { ServicesContext } from '@/hooks/useServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import type { PlatformServices } from '@/services/platformServices';
import { PAPER_THEMES } from '@/theme/themes';
import { FONT_ASSETS } from '@/theme/typography';

import { startApp, type StartedApp } from './startApp';

type StartupState =
  | { status: 'pending' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; app: StartedApp };

void SplashScreen.preventAutoHideAsync();

function RunningApp({ services, queryClient, hasRoundInProgress }: StartedApp): ReactNode {
  // After a render error the navigator restarts on Home, since Hole Scoring may be what failed.
  const [opensOnScoring, setOpensOnScoring] = useState(hasRoundInProgress);

  function resetToHome(): void {
    setOpensOnScoring(false);
    services.refreshQueries();
  }

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary
          onReset={resetToHome}
          fallbackRender={({ error, resetErrorBoundary }) => (
            <RecoveryScreen phase="render" error={error} onRetry={resetErrorBoundary} />
          )}
        >
          <DialogProvider>
            <RootNavigator opensOnScoring={opensOnScoring} />
          </DialogProvider>
        </ErrorBoundary>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** Keeps the splash screen up until the fonts and the database have loaded or failed. */
function StartupGate({ services }: { services: PlatformServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startup, setStartup] = useState<StartupState>({ status: 'pending' });
  const [attemptCount, setAttemptCount] = useState(1);
  const isLoading = startup.status === 'pending' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    startApp(services).then(
      (app) => setStartup({ status: 'ready', app }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [services, attemptCount]);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  function retryStartup(): void {
    setStartup({ status: 'pending' });
    setAttemptCount(attemptCount + 1);
  }

  if (isLoading) {
    return null;
  }
  if (startup.status === 'failed') {
    return <RecoveryScreen phase="startup" error={startup.error} onRetry={retryStartup} />;
  }
  return <RunningApp {...startup.app} />;
}

export function App({ services }: { services: PlatformServices }): ReactNode {
  const theme = useColorScheme() === 'dark' ? PAPER_THEMES.dark : PAPER_THEMES.light;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <TouchBlocker>
            <PaperProvider theme={theme}>
              <StartupGate services={services} />
              <ToastHost />
            </PaperProvider>
          </TouchBlocker>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
