import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Backdrop } from '@/components/shared/Backdrop';
import { Button } from '@/components/shared/Button';
import { EmptyState, LoadingState } from '@/components/shared/EmptyState';
import { ConfirmOutlet, ConfirmProvider } from '@/components/shared/overlay/ConfirmProvider';
import { OverlayHost } from '@/components/shared/overlay/OverlayHost';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { SyncNotices } from '@/screens/Sync/SyncNotices';
import { useSession } from '@/store/useSession';
import { colors } from '@/theme/theme';

import { SignedInNavigator, SignedOutNavigator } from './RootNavigator';
import { authLinkPaths } from './routes/authRoutes';
import type { RootStackParamList } from './stack';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.transparent },
};

/** Chooses the screens by the state of the session. */
export function AppNavigation() {
  const { t } = useTranslation();
  const status = useSession((session) => session.status);
  const restore = useSession((session) => session.restore);
  const userId = useSession((session) => session.account?.context.user.id);
  const [hasLaunched, setHasLaunched] = useState(false);

  if (status === 'restoring') {
    return (
      <Backdrop>
        <LoadingState />
      </Backdrop>
    );
  }
  if (status === 'failed') {
    return (
      <Backdrop>
        <ScrollColumn>
          <EmptyState
            icon="hard-drive"
            tone="danger"
            title={t('state.startFailedTitle')}
            message={t('state.startFailedMessage')}
          >
            <Button label={t('action.retry')} onPress={restore} />
          </EmptyState>
        </ScrollColumn>
      </Backdrop>
    );
  }

  const rootName = status === 'signedIn' ? 'ProjectList' : 'SignIn';
  const linking: LinkingOptions<RootStackParamList> = {
    prefixes: ['sekimap://'],
    config: { initialRouteName: rootName, screens: authLinkPaths },
  };
  return (
    <NavigationContainer
      key={userId}
      theme={THEME}
      linking={linking}
      // The link that launched the app opens once, and not again after signing in or out.
      initialState={hasLaunched ? { routes: [{ name: rootName }] } : undefined}
      onReady={() => setHasLaunched(true)}
      documentTitle={{ enabled: false }}
    >
      <ConfirmProvider>
        <OverlayHost>
          {status === 'signedIn' ? (
            <>
              <SignedInNavigator />
              <SyncNotices />
            </>
          ) : (
            <SignedOutNavigator />
          )}
          <ConfirmOutlet />
        </OverlayHost>
      </ConfirmProvider>
    </NavigationContainer>
  );
}
