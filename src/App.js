import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/feedback/DialogProvider';
import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { OfflineBannerLayout } from '@/components/feedback/OfflineBanner';
import { ToastProvider } from '@/components/feedback/ToastProvider';
import { COLORS, SIZES } from '@/constants/theme';
import { ServicesContext } from '@/context/ServicesContext';
import { useStartup } from '@/hooks/useStartup';
import { AppNavigation } from '@/navigation/AppNavigation';

import { createAppServices } from './app-services';

function FeedbackProviders({ children }) {
  return (
    <DialogProvider>
      <OfflineBannerLayout>
        <ToastProvider>{children}</ToastProvider>
      </OfflineBannerLayout>
    </DialogProvider>
  );
}

/** The composition root. `platformServices` holds `apiUrl` and the entry point's services. */
export function createApp(platformServices) {
  SplashScreen.preventAutoHideAsync();

  return function App() {
    const [services] = useState(() => createAppServices(platformServices));
    const isReady = useStartup(services.session);
    if (!isReady) return null;

    return (
      <ServicesContext value={services}>
        <PersistQueryClientProvider
          client={services.queryClient}
          persistOptions={services.persistOptions}
          onSuccess={services.handleQueriesRestored}
        >
          <GestureHandlerRootView style={styles.window}>
            <SafeAreaProvider>
              <StatusBar style="light" />
              {/* Tablets and foldables ignore the portrait lock. */}
              <View testID="content-column" style={styles.column}>
                <FeedbackProviders>
                  <ErrorBoundary>
                    <AppNavigation />
                  </ErrorBoundary>
                </FeedbackProviders>
              </View>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistQueryClientProvider>
      </ServicesContext>
    );
  };
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: COLORS.background },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
