import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { OfflineBannerLayout } from '@/components/OfflineBanner';
import { DialogProvider } from '@/context/DialogContext';
import { ServicesContext, useServices } from '@/context/ServicesContext';
import { ToastProvider } from '@/context/ToastContext';
import { useStartup } from '@/hooks/useStartup';
import { AppNavigation } from '@/navigation/AppNavigation';
import { createAppServices } from '@/services/app-services';

function FeedbackProviders({ children }) {
  const { hasNativeDriver = true } = useServices();

  return (
    <ToastProvider>
      <DialogProvider>
        <ActionSheetProvider useCustomActionSheet useNativeDriver={hasNativeDriver}>
          <OfflineBannerLayout>{children}</OfflineBannerLayout>
        </ActionSheetProvider>
      </DialogProvider>
    </ToastProvider>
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
          // Restored data is shown at once and refreshed at every launch.
          onSuccess={() => services.queryClient.invalidateQueries({ refetchType: 'none' })}
        >
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <StatusBar style="light" />
              <FeedbackProviders>
                <ErrorBoundary>
                  <AppNavigation />
                </ErrorBoundary>
              </FeedbackProviders>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistQueryClientProvider>
      </ServicesContext>
    );
  };
}
