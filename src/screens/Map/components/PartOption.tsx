import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/shared/Touchable';
import type { PartOutline } from '@/domain/findings';
import { formatPartRoom, formatPartTitle } from '@/i18n/partLabels';
import { colors, radius, sizes, spacing } from '@/theme/theme';

import { PartSummary } from './PartSummary';

interface PartOptionProps {
  part: PartOutline;
  isSelected: boolean;
  color?: string;
  trailing?: ReactNode;
  onPress(part: PartOutline): void;
}

/** One row of a list in which a part is chosen. */
export function PartOption({ part, isSelected, color, trailing, onPress }: PartOptionProps) {
  const { t } = useTranslation();
  const labels = [
    t('map.partLabel', { partNumber: part.partNumber }),
    formatPartTitle(t, part),
    formatPartRoom(part),
  ];
  return (
    <Touchable
      role="radio"
      aria-label={labels.join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress(part)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <PartSummary part={part} color={color} />
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.accentTint },
});
