import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { VirtualList } from '@/components/shared/VirtualList';
import type { PartOutline } from '@/domain/findings';
import { colors, sizes, spacing } from '@/theme/theme';

import { PartOption } from './PartOption';

const FILTERS = ['unplotted', 'plotted'] as const;

type Filter = (typeof FILTERS)[number];

interface PlotLegendProps {
  partsByFilter: Record<Filter, PartOutline[]>;
  currentPartId: string | undefined;
  onSelect(part: PartOutline): void;
}

/** Lists the unplotted parts in red, or the plotted ones. It fills its parent. */
export function PlotLegend({ partsByFilter, currentPartId, onSelect }: PlotLegendProps) {
  const { t } = useTranslation();
  const { unplotted, plotted } = partsByFilter;
  const [filter, setFilter] = useState<Filter>(
    unplotted.length === 0 && plotted.length > 0 ? 'plotted' : 'unplotted',
  );
  const isUnplottedShown = filter === 'unplotted';

  function getEmptyMessage(): string {
    if (unplotted.length + plotted.length === 0) return t('map.legend.noParts');
    return t(isUnplottedShown ? 'map.legend.allPlotted' : 'map.legend.nonePlotted');
  }

  return (
    <>
      <View style={styles.header}>
        <Text variant="heading" role="heading" style={styles.title}>
          {t('map.legend.title')}
        </Text>
        <View role="tablist" style={styles.tabs}>
          {FILTERS.map((name) => (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === filter}
              onPress={() => setFilter(name)}
              style={[styles.tab, name === filter && styles.selectedTab]}
            >
              <Badge
                tone={name === 'unplotted' && unplotted.length > 0 ? 'danger' : 'neutral'}
                label={t(`map.legend.${name}`, { count: partsByFilter[name].length })}
              />
            </Touchable>
          ))}
        </View>
      </View>
      <VirtualList
        key={filter}
        data={partsByFilter[filter]}
        extraData={currentPartId}
        keyExtractor={(part) => part.id}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <PartOption
            part={item}
            isSelected={item.id === currentPartId}
            color={isUnplottedShown ? colors.danger : undefined}
            trailing={isUnplottedShown && <Icon name="map-pin" size={18} color={colors.danger} />}
            onPress={onSelect}
          />
        )}
        ListEmptyComponent={
          <Text color={colors.textSecondary} style={styles.empty}>
            {getEmptyMessage()}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flexGrow: 1 },
  tabs: { flexDirection: 'row', gap: spacing.sm },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.text },
  list: { paddingVertical: spacing.xs },
  empty: { padding: spacing.xl, textAlign: 'center' },
});
