import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FilterChips } from '@/components/shared/Chip';
import { NoResults } from '@/components/shared/EmptyState';
import { FloatingButton, useFloatingButtonClearance } from '@/components/shared/FloatingButton';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { SearchField } from '@/components/shared/SearchField';
import { VirtualList } from '@/components/shared/VirtualList';
import { PROJECT_STATUSES, type ProjectStatus } from '@/domain/entities';
import { isCompanyMember } from '@/domain/permissions';
import { ACTIVE_PROJECT_STATUSES } from '@/domain/project';
import { createSearchMatcher } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ScreenProps } from '@/navigation/stack';
import {
  countConflictsByProject,
  countPendingByProject,
  PENDING_TABLES,
} from '@/repositories/pendingCounts';
import { listProjectSummaries } from '@/repositories/projects';
import { spacing } from '@/theme/theme';

import { AccountMenuButton } from './components/AccountMenuButton';
import { NoProjects } from './components/NoProjects';
import { ProjectCard } from './components/ProjectCard';

/** `all` leaves out archived projects. */
type StatusFilter = ProjectStatus | 'all';

const MIN_CARD_WIDTH = 360;

export function ProjectListScreen({ navigation }: ScreenProps<'ProjectList'>) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isTablet = useIsTablet();
  const { width } = useWindowDimensions();
  const paddingBottom = useFloatingButtonClearance();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StatusFilter>('all');
  const projects = useLiveQuery(['project', 'client'], listProjectSummaries, []);
  const pendingCounts = useLiveQuery(PENDING_TABLES, countPendingByProject, []);
  const conflictCounts = useLiveQuery(PENDING_TABLES, countConflictsByProject, []);

  const shownProjects = useMemo(() => {
    const matches = createSearchMatcher(query);
    return projects.filter(
      ({ status, name, clientName, siteAddress }) =>
        (filter === 'all' ? status !== 'archived' : status === filter) &&
        matches([name, clientName, siteAddress]),
    );
  }, [projects, query, filter]);

  const activeCount = projects.filter((project) => project.status !== 'archived').length;
  const statuses =
    activeCount < projects.length || filter === 'archived'
      ? PROJECT_STATUSES
      : ACTIVE_PROJECT_STATUSES;
  const isFiltered = query !== '' || filter !== 'all';
  const createProject = () => navigation.navigate('ProjectEditor', {});

  function clearFilters() {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen isRoot title={t('projects.title')} actions={<AccountMenuButton />}>
      {projects.length > 0 && (
        <View style={styles.filters}>
          <SearchField placeholder={t('projects.search')} value={query} onChange={setQuery} />
          <FilterChips<StatusFilter>
            label={t('projects.statusFilter')}
            value={filter}
            onChange={setFilter}
            options={[
              { value: 'all', label: t('projects.all', { count: activeCount }) },
              ...statuses.map((status) => ({ value: status, label: t(`projectStatus.${status}`) })),
            ]}
          />
        </View>
      )}
      {shownProjects.length === 0 ? (
        <ScrollColumn>
          {isFiltered ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <NoProjects onCreate={createProject} />
          )}
        </ScrollColumn>
      ) : (
        <VirtualList
          data={shownProjects}
          scrollResetKey={`${filter}:${query}`}
          numColumns={isTablet ? Math.floor(width / MIN_CARD_WIDTH) : 1}
          keyExtractor={(project) => project.id}
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ ...styles.list, paddingBottom }}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <ProjectCard
                project={item}
                pendingCount={pendingCounts.get(item.id) ?? 0}
                conflictCount={conflictCounts.get(item.id) ?? 0}
              />
            </View>
          )}
        />
      )}
      {isCompanyMember(user) && (activeCount > 0 || isFiltered) && (
        <FloatingButton label={t('projects.new')} onPress={createProject} />
      )}
    </Screen>
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: 2 },
  list: { paddingHorizontal: spacing.lg - CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
