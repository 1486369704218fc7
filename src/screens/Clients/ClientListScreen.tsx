import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { CardSegment } from '@/components/shared/CardSegment';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FloatingButton, useFloatingButtonClearance } from '@/components/shared/FloatingButton';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { SearchField } from '@/components/shared/SearchField';
import { VirtualList } from '@/components/shared/VirtualList';
import { createSearchMatcher } from '@/domain/text';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ScreenProps } from '@/navigation/stack';
import { listClients } from '@/repositories/clients';
import { layout } from '@/theme/layout';

export function ClientListScreen({ navigation }: ScreenProps<'ClientList'>) {
  const { t } = useTranslation();
  const paddingBottom = useFloatingButtonClearance();
  const clients = useLiveQuery(['client', 'project'], listClients, []);
  const [query, setQuery] = useState('');
  const matches = createSearchMatcher(query);
  const shownClients = clients.filter(({ name, contactName, phone, address }) =>
    matches([name, contactName, phone, address]),
  );
  const createClient = () => navigation.navigate('ClientEditor', {});

  if (clients.length === 0) {
    return (
      <Screen title={t('clients.title')}>
        <ScrollColumn>
          <EmptyState
            icon="briefcase"
            title={t('clients.emptyTitle')}
            message={t('clients.emptyMessage')}
          >
            <Button icon="plus" label={t('clients.new')} onPress={createClient} />
          </EmptyState>
        </ScrollColumn>
      </Screen>
    );
  }

  return (
    <Screen title={t('clients.title')} subtitle={t('clients.count', { count: clients.length })}>
      <View style={layout.column}>
        <SearchField placeholder={t('clients.search')} value={query} onChange={setQuery} />
        <VirtualList
          data={shownClients}
          scrollResetKey={query}
          keyExtractor={(client) => client.id}
          contentContainerStyle={{ paddingBottom }}
          ListEmptyComponent={<NoResults onClear={() => setQuery('')} />}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === shownClients.length - 1}>
              <ListRow
                icon="briefcase"
                title={item.name}
                subtitle={[item.contactName, item.phone].filter(Boolean).join('\n')}
                trailing={<Badge label={t('clients.projectCount', { count: item.projectCount })} />}
                onPress={() => navigation.navigate('ClientEditor', { clientId: item.id })}
              />
            </CardSegment>
          )}
        />
      </View>
      <FloatingButton label={t('clients.new')} onPress={createClient} />
    </Screen>
  );
}
