import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import type { PartOutline } from '@/domain/findings';
import type { ChecklistItem } from '@/domain/plan';
import { formatLocation, formatMaterial } from '@/i18n/partLabels';
import { spacing } from '@/theme/theme';

import { MaterialPickerSheet } from './MaterialPickerSheet';

interface RoomChecklistProps {
  planParts: PartOutline[];
  name: string;
  value: ChecklistItem[];
  error?: string;
  onChange(items: ChecklistItem[]): void;
}

export function RoomChecklist({
  planParts,
  name,
  value: items,
  error,
  onChange,
}: RoomChecklistProps) {
  const { t } = useTranslation();
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);

  function changeItem({ location }: ChecklistItem, changes: Partial<ChecklistItem>) {
    onChange(items.map((item) => (item.location === location ? { ...item, ...changes } : item)));
  }

  return (
    <FieldFrame name={name} error={error} label={t('plan.rooms.checklist')}>
      <View style={styles.rows}>
        {items.map((item) => {
          const location = formatLocation(t, item.location);
          return (
            <ListRow
              key={item.location}
              role="checkbox"
              title={location}
              subtitle={formatMaterial(t, item.materialCategory)}
              isSelected={item.isChecked}
              onPress={() => changeItem(item, { isChecked: !item.isChecked })}
              actions={
                <IconButton
                  variant="field"
                  icon="edit-2"
                  label={t('plan.rooms.changeMaterial', { location })}
                  onPress={() => setEditedItem(item)}
                />
              }
            />
          );
        })}
      </View>
      {editedItem && (
        <MaterialPickerSheet
          planParts={planParts}
          value={editedItem.materialCategory}
          onChange={(materialCategory) =>
            changeItem(editedItem, { materialCategory, isChecked: true })
          }
          onClose={() => setEditedItem(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  rows: { marginLeft: -spacing.lg, marginRight: -spacing.sm },
});
