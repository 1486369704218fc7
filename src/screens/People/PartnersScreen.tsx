import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/components/shared/CardGrid';
import { EmptyState, LoadingState } from '@/components/shared/EmptyState';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import type { Company } from '@/domain/entities';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useIsWide } from '@/hooks/useIsWide';
import type { ScreenProps } from '@/navigation/stack';
import { useSyncStatus } from '@/store/useSyncStatus';

import { AdminAction } from './components/AdminAction';
import { ListCard } from './components/ListCard';
import { PartnerCard } from './components/PartnerCard';
import { PartnerNameSheet } from './components/PartnerNameSheet';
import { PeopleColumn } from './components/PeopleColumn';
import { usePartnerSummaries } from './hooks/usePartnerSummaries';

export function PartnersScreen({ navigation }: ScreenProps<'Partners'>) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const isWide = useIsWide();
  const partners = usePartnerSummaries();
  const isLoading = useSyncStatus((status) => status.isOnline && status.lastSyncedAt === null);
  const [isAdding, setIsAdding] = useState(false);

  function openPartner(company: Company): void {
    navigation.navigate('PartnerDetail', { companyId: company.id });
  }

  return (
    <Screen title={t('people.partners.title')} subtitle={t('people.partners.subtitle')}>
      <PeopleColumn>
        {partners.length === 0 && isLoading && <LoadingState />}
        {partners.length === 0 && !isLoading && (
          <EmptyState
            icon="truck"
            title={t('people.partners.emptyTitle')}
            message={t('people.partners.emptyMessage')}
          />
        )}
        {partners.length > 0 && isTablet && (
          <CardGrid columnCount={isWide && partners.length > 2 ? 3 : 2}>
            {partners.map((partner) => (
              <PartnerCard
                key={partner.company.id}
                partner={partner}
                onPress={() => openPartner(partner.company)}
              />
            ))}
          </CardGrid>
        )}
        {partners.length > 0 && !isTablet && (
          <ListCard>
            {partners.map(({ company, users, projects }) => (
              <ListRow
                key={company.id}
                icon="truck"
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
      </PeopleColumn>
      <AdminAction icon="plus" label={t('people.partners.add')} onPress={() => setIsAdding(true)} />
      {isAdding && <PartnerNameSheet onSaved={openPartner} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
