import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LevelBadge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { NoResults } from '@/components/shared/EmptyState';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { SearchField } from '@/components/shared/SearchField';
import { VirtualList } from '@/components/shared/VirtualList';
import type { PartOutline } from '@/domain/findings';
import { sortByFloorFirst } from '@/domain/plotting';
import { createSearchMatcher } from '@/domain/text';
import { formatPartRoom, formatPartTitle } from '@/i18n/partLabels';
import { spacing } from '@/theme/theme';

import type { MapEditor } from '../hooks/useMapEditor';
import { PartOption } from './PartOption';

/** Lists the parts of the drawing's floor first, and among them those with a level. */
export function PartLinkSheet({ editor, onClose }: { editor: MapEditor; onClose(): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isMatch = createSearchMatcher(query);
  const matches = editor.parts
    .filter((part) =>
      isMatch([String(part.partNumber), formatPartRoom(part), formatPartTitle(t, part)]),
    )
    .sort((first, second) => Number(first.level === null) - Number(second.level === null));

  function linkPart(part: PartOutline | undefined): void {
    editor.linkPart(part);
    onClose();
  }

  return (
    <Sheet
      title={t('map.editor.link')}
      subtitle={t('map.editor.linkHint')}
      layout="list"
      onClose={onClose}
      footer={
        editor.linkedPart && (
          <Button
            variant="secondary"
            label={t('map.editor.unlink')}
            onPress={() => linkPart(undefined)}
          />
        )
      }
    >
      <SearchField
        isOnSurface
        placeholder={t('map.editor.searchParts')}
        value={query}
        onChange={setQuery}
        style={styles.search}
      />
      <VirtualList
        data={sortByFloorFirst(matches, editor.drawing.floor)}
        scrollResetKey={query}
        keyExtractor={(part) => part.id}
        renderItem={({ item }) => (
          <PartOption
            part={item}
            isSelected={item.id === editor.linkedPart?.id}
            trailing={item.level && <LevelBadge level={item.level} />}
            onPress={linkPart}
          />
        )}
        ListEmptyComponent={<NoResults onClear={() => setQuery('')} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
