import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartSummary } from '@/domain/findings';
import { SURVEY_FILTERS, type SurveyFilter } from '@/domain/partFilters';
import type { ProjectTabParamList } from '@/navigation/ProjectTabs';

import { usePartSearch } from './usePartSearch';

const FILTERS = Object.keys(SURVEY_FILTERS) as SurveyFilter[];
const PERMANENT_FILTERS: SurveyFilter[] = ['all', 'unsurveyed', 'unplotted'];

/** The Survey tab's search and filter. Other screens set the filter through the tab's params. */
export function useSurveyFilter(parts: PartSummary[]) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ProjectTabParamList, 'Survey'>>();
  const requestedFilter = useRoute<RouteProp<ProjectTabParamList, 'Survey'>>().params?.filter;
  const [filter, setFilter] = useState<SurveyFilter>('all');
  const [query, setQuery] = useState('');

  if (requestedFilter && (filter !== requestedFilter || query !== '')) {
    setFilter(requestedFilter);
    setQuery('');
  }
  useEffect(() => {
    if (requestedFilter) navigation.setParams({ filter: undefined });
  }, [navigation, requestedFilter]);

  const matchingParts = usePartSearch(parts, query);
  const visibleParts = useMemo(
    () => matchingParts.filter(SURVEY_FILTERS[filter]),
    [matchingParts, filter],
  );
  const filterOptions = FILTERS.map((value) => ({
    value,
    total: matchingParts.filter(SURVEY_FILTERS[value]).length,
  }))
    .filter(
      ({ value, total }) => total > 0 || value === filter || PERMANENT_FILTERS.includes(value),
    )
    .map(({ value, total }) => ({ value, label: t(`survey.filter.${value}`, { total }) }));

  function clear(): void {
    setFilter('all');
    setQuery('');
  }

  return { query, setQuery, filter, setFilter, filterOptions, visibleParts, clear };
}
