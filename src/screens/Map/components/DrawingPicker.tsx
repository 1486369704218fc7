import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { Drawing } from '@/domain/entities';
import { isSameFloor } from '@/domain/floors';
import type { PlotLink } from '@/domain/plotting';
import { useIsTablet } from '@/hooks/useIsTablet';
import { colors, radius, sizes, spacing } from '@/theme/theme';

interface DrawingPickerProps {
  drawings: Drawing[];
  plots: PlotLink[];
  value: Drawing;
  onChange(drawing: Drawing): void;
}

export function DrawingPicker({ drawings, plots, value, onChange }: DrawingPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  // A phone's header has room for a floor, but seldom for a name.
  const isNamedByFloor =
    !useIsTablet() &&
    value.floor !== '' &&
    drawings.filter(({ floor }) => isSameFloor(floor, value.floor)).length === 1;

  function describeDrawing({ id, floor }: Drawing): string {
    const count = plots.filter(({ drawingId }) => drawingId === id).length;
    return [floor, t('map.markerCount', { count })].filter(Boolean).join(' · ');
  }

  return (
    <>
      <Touchable
        aria-label={t('map.drawingButton', { name: value.name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {isNamedByFloor ? value.floor : value.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <Sheet title={t('map.chooseDrawing')} layout="rows" onClose={() => setIsOpen(false)}>
          {drawings.map((drawing) => (
            <ListRow
              key={drawing.id}
              role="radio"
              icon="layers"
              title={drawing.name}
              subtitle={describeDrawing(drawing)}
              isSelected={drawing.id === value.id}
              onPress={() => {
                setIsOpen(false);
                onChange(drawing);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '36%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
});
