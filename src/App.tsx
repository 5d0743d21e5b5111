import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { Provider as JotaiProvider } from 'jotai';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ui/ToastHost';
import { useAlertMonitoring } from './hooks/alerts/useAlertMonitoring';
import { createAppStore } from './hooks/atoms/createAppStore';
import { DependencyContext, useServices, type AppDependencies } from './hooks/DependencyContext';
import { createPersistOptions, createQueryClient } from './hooks/queries/queryClient';
import { useEntitlementSync } from './hooks/queries/useEntitlementSync';
import { useFeedPolling } from './hooks/queries/useFeedPolling';
import { useDeviceState } from './hooks/useDeviceState';
import { useFeedbackDelivery } from './hooks/useFeedbackDelivery';
import { useHistoricAccess } from './hooks/useHistoricAccess';
import { useStartup } from './hooks/useStartup';
import { ThemeContext, usePreferredTheme } from './hooks/useTheme';
import { CrashScreen } from './screens/crash/CrashScreen';
import { RootNavigator } from './screens/navigation/RootNavigator';

/** Runs the work that belongs to no screen. It is a leaf, so that its updates render nothing. */
function AppEffects(): null {
  useFeedPolling();
  useFeedbackDelivery();
  useAlertMonitoring();
  useEntitlementSync();
  useHistoricAccess();
  return null;
}

function ThemedApp(): ReactElement | null {
  const { hideSplashScreen } = useServices();
  const theme = usePreferredTheme();
  const isReady = useStartup();
  useDeviceState();
  if (!isReady) return null;

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={CrashScreen} onError={hideSplashScreen}>
        <AppEffects />
        <RootNavigator />
        <ToastHost />
      </ErrorBoundary>
    </ThemeContext>
  );
}

export function App(dependencies: AppDependencies): ReactElement {
  const [store] = useState(() => createAppStore(dependencies.services));
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(dependencies.services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DependencyContext value={dependencies}>
          <JotaiProvider store={store}>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
              <ThemedApp />
            </PersistQueryClientProvider>
          </JotaiProvider>
        </DependencyContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
