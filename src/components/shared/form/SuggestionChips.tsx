import { ScrollView, StyleSheet } from 'react-native';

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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          isOnSurface
          label={suggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.xs },
});
