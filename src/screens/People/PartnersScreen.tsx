import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState } from '@/components/shared/EmptyState';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import type { Company } from '@/domain/entities';
import type { ScreenProps } from '@/navigation/stack';
import { useSyncStatus } from '@/store/useSyncStatus';

import { AdminFooter } from './components/AdminFooter';
import { ListCard } from './components/ListCard';
import { PartnerNameSheet } from './components/PartnerNameSheet';
import { ReadOnlyNotice } from './components/ReadOnlyNotice';
import { usePartnerSummaries } from './hooks/usePartnerSummaries';

export function PartnersScreen({ navigation }: ScreenProps<'Partners'>) {
  const { t } = useTranslation();
  const partners = usePartnerSummaries();
  const isLoading = useSyncStatus((status) => status.isOnline && status.lastSyncedAt === null);
  const [isAdding, setIsAdding] = useState(false);

  function openPartner(company: Company): void {
    navigation.navigate('PartnerDetail', { companyId: company.id });
  }

  return (
    <Screen title={t('people.partners.title')} subtitle={t('people.partners.subtitle')}>
      <ScrollColumn>
        <ReadOnlyNotice />
        {partners.length === 0 && isLoading && <LoadingState />}
        {partners.length === 0 && !isLoading && (
          <EmptyState
            icon="briefcase"
            title={t('people.partners.emptyTitle')}
            message={t('people.partners.emptyMessage')}
          />
        )}
        {partners.length > 0 && (
          <ListCard>
            {partners.map(({ company, users, projects }) => (
              <ListRow
                key={company.id}
                icon="briefcase"
                title={company.name}
                subtitle={[
                  t('people.partners.userCount', { count: users.length }),
                  t('people.partners.projectCount', { count: projects.length }),
                ].join(' · ')}
                onPress={() => openPartner(company)}
              />
            ))}
          </ListCard>
        )}
      </ScrollColumn>
      <AdminFooter icon="plus" label={t('people.partners.add')} onPress={() => setIsAdding(true)} />
      {isAdding && <PartnerNameSheet onSaved={openPartner} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
