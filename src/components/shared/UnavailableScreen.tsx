import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollColumn } from './ScrollColumn';

/** Replaces a screen whose record was deleted or purged while it was open. */
export function UnavailableScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('appName')}>
      <ScrollColumn>
        <EmptyState
          icon="slash"
          tone="neutral"
          title={t('state.unavailableTitle')}
          message={t('state.unavailableMessage')}
        >
          <Button label={t('action.close')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}
