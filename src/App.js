import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationProvider } from './components/ConfirmationProvider';
import { CrashView } from './components/CrashView';
import { ToastHost } from './components/ToastHost';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { createServices, startServices } from './services/createServices';
import { ServicesContext } from './services/ServicesContext';
import { paperTheme } from './theme/themes';

/** `adapters` holds everything that touches the device or the network; see docs/architecture.md. */
export function App({ adapters }) {
  const [services] = useState(() => createServices(adapters));
  useEffect(() => startServices(services), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar barStyle="dark-content" />
                <ErrorBoundary FallbackComponent={CrashView}>
                  <PaperProvider theme={paperTheme}>
                    <ConfirmationProvider>
                      <RootNavigator />
                    </ConfirmationProvider>
                  </PaperProvider>
                </ErrorBoundary>
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
