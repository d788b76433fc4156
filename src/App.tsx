import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ModalHost } from '@/components/ModalHost';
import { RecoveryScreen } from '@/components/RecoveryScreen';
import { useRehydratedStore } from '@/hooks/useRehydratedStore';
import { Router } from '@/router';
import { ConfigContext, ServicesContext } from '@/services/context';
import type { AppConfig, Services } from '@/services/types';
import { fontAssets } from '@/styles/fontAssets';
import { paperTheme } from '@/styles/paperTheme';
import { colors } from '@/styles/theme';

// The splash screen stays until the first screen renders with its fonts and stored data.
void preventAutoHideAsync();

function RehydratedApp() {
  const store = useRehydratedStore();
  return (
    store && (
      <StoreProvider store={store}>
        {/* Inside the provider, so that recovering from a render error keeps the store. */}
        <ErrorBoundary FallbackComponent={RecoveryScreen}>
          <ModalHost>
            <Router />
          </ModalHost>
        </ErrorBoundary>
      </StoreProvider>
    )
  );
}

interface AppProps {
  services: Services;
  config: AppConfig;
  /** Dialogs that belong to `services`. */
  children?: ReactNode;
}

export function App({ services, config, children }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ConfigContext value={config}>
        <ServicesContext value={services}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PaperProvider theme={paperTheme}>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  <RehydratedApp />
                </ErrorBoundary>
                {children}
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </ServicesContext>
      </ConfigContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
