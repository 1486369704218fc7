import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { nameText } from '@/domain/fieldSchemas';
import { createSearchMatcher, normalizeText } from '@/domain/text';
import { colors, spacing } from '@/theme/theme';

import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { VirtualList } from '../VirtualList';
import { Sheet } from './Sheet';

export interface PickerOption {
  value: string;
  label: string;
  description?: string | null;
  trailing?: ReactNode;
}

interface SearchPickerSheetProps {
  title: string;
  placeholder: string;
  options: PickerOption[];
  value: string | null;
  /** Shown while there is neither an option nor a query. */
  emptyMessage?: string;
  getCreateLabel(text: string): string;
  onSelect(value: string): void;
  /** Called with a typed name that equals no option's label. */
  onCreate(text: string): void;
  onClose(): void;
}

/** A searchable list of options that also accepts a new name. It closes after a choice. */
export function SearchPickerSheet({
  title,
  placeholder,
  options,
  value,
  emptyMessage,
  getCreateLabel,
  onSelect,
  onCreate,
  onClose,
}: SearchPickerSheetProps) {
  const [query, setQuery] = useState('');
  const matches = createSearchMatcher(query);
  const newName = nameText.safeParse(query).data ?? '';
  const canCreate =
    newName !== '' &&
    !options.some((option) => normalizeText(option.label) === normalizeText(newName));

  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      <SearchField
        isOnSurface
        autoFocus={options.length === 0}
        placeholder={placeholder}
        value={query}
        onChange={setQuery}
        style={styles.search}
      />
      {canCreate && (
        <ListRow
          icon="plus"
          title={getCreateLabel(newName)}
          onPress={() => {
            onClose();
            onCreate(newName);
          }}
        />
      )}
      {options.length === 0 && !canCreate && (
        <Text color={colors.textSecondary} style={styles.message}>
          {emptyMessage}
        </Text>
      )}
      <VirtualList
        data={options.filter((option) => matches([option.label, option.description ?? null]))}
        scrollResetKey={query}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => (
          <ListRow
            role="radio"
            title={item.label}
            subtitle={item.description}
            trailing={item.trailing}
            isSelected={item.value === value}
            onPress={() => {
              onClose();
              onSelect(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  message: { padding: spacing.lg },
});
