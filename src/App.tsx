import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { Toasts } from '@/components/shared/Toasts';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Services } from '@/platform/services';
import { ServicesContext } from '@/platform/ServicesContext';
import { SessionProvider } from '@/store/SessionProvider';
import { layout } from '@/theme/layout';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <GestureHandlerRootView style={layout.fill}>
          <KeyboardProvider>
            <LanguageProvider>
              <StatusBar style="dark" />
              <SessionProvider>
                <ErrorBoundary reporter={services.reporter}>
                  <AppNavigation />
                </ErrorBoundary>
              </SessionProvider>
              <Toasts />
            </LanguageProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
