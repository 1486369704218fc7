import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '@/theme/theme';

import { Chip } from '../Chip';

interface SuggestionChipsProps {
  suggestions: string[];
  onSelect(suggestion: string): void;
}

/** One scrolling row of values that fill a `TextField` with a tap. */
export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps) {
  if (suggestions.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={suggestions}
      keyExtractor={(suggestion) => suggestion}
      renderItem={({ item }) => <Chip isOnSurface label={item} onPress={() => onSelect(item)} />}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.xs },
});
