import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterChips } from '@/components/shared/Chip';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import { hasOpenItem, OPEN_ITEM_KINDS, OPEN_ITEMS, type OpenItem } from '@/domain/partFilters';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/navigation/stack';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/theme';

import { OpenItemRow } from './components/OpenItemRow';
import { PartList } from './components/PartList';
import { usePartSummaries } from './hooks/usePartSummaries';

type Filter = OpenItem | 'all';

const FILTERS: Filter[] = ['all', ...OPEN_ITEM_KINDS];

/** What is still open, room by room, so that one walk through the building settles it. */
export function OpenItemsScreen({ route, navigation }: ScreenProps<'OpenItems'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const project = useRecord('project', route.params.projectId);
  const parts = usePartSummaries(route.params.projectId);
  const [chosenFilter, setChosenFilter] = useState<Filter>(route.params.filter ?? 'all');
  const groups = useMemo(
    () =>
      FILTERS.map((filter) => ({
        filter,
        parts: parts.filter(filter === 'all' ? hasOpenItem : OPEN_ITEMS[filter]),
      })).filter((group) => group.parts.length > 0),
    [parts],
  );
  const shownGroup = groups.find((group) => group.filter === chosenFilter) ?? groups[0];

  if (!project) return <UnavailableScreen />;
  return (
    <Screen title={t('survey.openItems.title')} subtitle={project.name}>
      {shownGroup ? (
        <View style={layout.column}>
          <FilterChips<Filter>
            label={t('survey.filterLabel')}
            options={groups.map((group) => ({
              value: group.filter,
              label: t('survey.openItems.filter', {
                label: t(`survey.openItems.kind.${group.filter}`),
                total: group.parts.length,
              }),
            }))}
            value={shownGroup.filter}
            onChange={setChosenFilter}
          />
          <PartList
            parts={shownGroup.parts}
            renderPart={(part) => (
              <OpenItemRow
                part={part}
                onPress={() => navigation.navigate('PartSurvey', { partId: part.id })}
              />
            )}
            scrollResetKey={shownGroup.filter}
            contentStyle={{ paddingBottom: bottom + spacing.lg }}
          />
        </View>
      ) : (
        <ScrollColumn>
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t('survey.openItems.doneTitle')}
            message={t('survey.openItems.doneMessage')}
          />
        </ScrollColumn>
      )}
    </Screen>
  );
}
