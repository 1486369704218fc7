import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import type { FindingChange, PartSummary } from '@/domain/findings';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/theme';

import type { Selection } from '../hooks/useSelection';
import { BulkEditSheet } from './BulkEditSheet';

interface SelectionBarProps {
  projectId: string;
  parts: PartSummary[];
  /** The parts that match the search and filter. */
  visibleParts: PartSummary[];
  selection: Selection;
  onSave(changes: FindingChange[]): void;
  onStop(): void;
}

/** The actions below the list while parts are being selected. */
export function SelectionBar({
  projectId,
  parts,
  visibleParts,
  selection,
  onSave,
  onStop,
}: SelectionBarProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const selectedParts = parts.filter(selection.includes);
  const count = selectedParts.length;
  const isEverySelected = visibleParts.length > 0 && visibleParts.every(selection.includes);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || isEditing) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onStop();
        return true;
      });
      return () => subscription.remove();
    }, [isEditing, onStop]),
  );

  function startEditing(): void {
    Keyboard.dismiss();
    setIsEditing(true);
  }

  return (
    <View style={styles.bar}>
      <Button
        variant="secondary"
        label={t(isEverySelected ? 'survey.selection.clearAll' : 'survey.selection.selectAll')}
        disabled={visibleParts.length === 0}
        onPress={() => selection.toggle(visibleParts)}
        style={styles.secondary}
      />
      <Button
        label={count > 0 ? t('survey.selection.edit', { count }) : t('action.edit')}
        disabled={count === 0}
        onPress={startEditing}
        style={layout.rowButton}
      />
      {isEditing && (
        <BulkEditSheet
          projectId={projectId}
          parts={selectedParts}
          onSave={onSave}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  secondary: { paddingHorizontal: spacing.md },
});
