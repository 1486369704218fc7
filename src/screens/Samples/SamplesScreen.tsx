import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '@/components/shared/CardSegment';
import { FilterChips } from '@/components/shared/Chip';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { SearchField } from '@/components/shared/SearchField';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import { VirtualList } from '@/components/shared/VirtualList';
import type { PartOutline } from '@/domain/findings';
import { countOutdatedParts } from '@/domain/labResults';
import { listMaterials, type SampleGroup } from '@/domain/samples';
import { createSearchMatcher } from '@/domain/text';
import { usePartOutlines } from '@/hooks/usePartOutlines';
import { useRecord } from '@/hooks/useRecord';
import { formatMaterial, formatPartRoom } from '@/i18n/partLabels';
import type { ScreenProps } from '@/navigation/stack';
import { useSampleGroups } from '@/screens/Survey/hooks/useSampleGroups';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/theme';

import { SampleRow } from './components/SampleRow';

const SAMPLE_FILTERS = {
  all: () => true,
  waiting: (group) => !group.sample || countOutdatedParts(group) > 0,
  detected: (group) => group.sample?.result === 'detected',
  notDetected: (group) => group.sample?.result === 'notDetected',
} satisfies Record<string, (group: SampleGroup<PartOutline>) => boolean>;

type SampleFilter = keyof typeof SAMPLE_FILTERS;

export function SamplesScreen({ route, navigation }: ScreenProps<'Samples'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const project = useRecord('project', projectId);
  const groups = useSampleGroups(projectId);
  const unlinkedCount = usePartOutlines(projectId).filter(
    (part) => part.judgement === 'pendingAnalysis' && part.sampleId === null,
  ).length;

  if (!project) return <UnavailableScreen />;
  return (
    <Screen title={t('samples.title')} subtitle={project.name}>
      <View style={layout.column}>
        {unlinkedCount > 0 && (
          <Notice
            title={t('samples.unlinkedParts', { count: unlinkedCount })}
            action={{
              label: t('action.show'),
              onPress: () => navigation.navigate('OpenItems', { projectId, filter: 'noSampleId' }),
            }}
          />
        )}
        {groups.length > 0 ? (
          <SampleList
            groups={groups}
            onOpen={(sampleId) => navigation.navigate('LabResult', { projectId, sampleId })}
          />
        ) : (
          <ScrollView>
            <EmptyState
              icon="package"
              title={t('samples.emptyTitle')}
              message={t('samples.emptyMessage')}
            />
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

interface SampleListProps {
  groups: SampleGroup<PartOutline>[];
  onOpen(sampleId: string): void;
}

function SampleList({ groups, onOpen }: SampleListProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SampleFilter>('all');

  const isMatch = createSearchMatcher(query);
  const matchingGroups = groups.filter(({ sampleId, parts }) =>
    isMatch([
      sampleId,
      ...listMaterials(parts).map((category) => formatMaterial(t, category)),
      ...parts.map(formatPartRoom),
    ]),
  );
  const visibleGroups = matchingGroups.filter(SAMPLE_FILTERS[filter]);
  const filterOptions = (Object.keys(SAMPLE_FILTERS) as SampleFilter[]).map((value) => ({
    value,
    label: t(`samples.filter.${value}`, {
      total: matchingGroups.filter(SAMPLE_FILTERS[value]).length,
    }),
  }));

  function clearFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <>
      <SearchField placeholder={t('samples.searchPlaceholder')} value={query} onChange={setQuery} />
      <FilterChips<SampleFilter>
        label={t('samples.filterLabel')}
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
      <VirtualList
        key={filter}
        data={visibleGroups}
        scrollResetKey={query}
        keyExtractor={(group) => group.sampleId}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === visibleGroups.length - 1}>
            <SampleRow group={item} onPress={() => onOpen(item.sampleId)} />
          </CardSegment>
        )}
        ListEmptyComponent={<NoResults onClear={clearFilters} />}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
      />
    </>
  );
}
