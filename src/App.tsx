import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Toaster, type ToasterProps } from 'sonner-native';

import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Services } from '@/platform/services';
import { ServicesContext } from '@/platform/ServicesContext';
import { SessionProvider } from '@/store/SessionProvider';
import { layout } from '@/theme/layout';
import { sizes, spacing, typography } from '@/theme/theme';

const TOAST_OPTIONS: ToasterProps['toastOptions'] = {
  titleStyle: typography.strong,
  descriptionStyle: typography.caption,
  actionButtonStyle: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  actionButtonTextStyle: typography.strong,
};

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
              <Toaster
                theme="light"
                position="top-center"
                visibleToasts={2}
                toastOptions={TOAST_OPTIONS}
              />
            </LanguageProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
