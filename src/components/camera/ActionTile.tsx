import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { colors, radius, spacing } from '@/theme/theme';

export const TILE_SIZE = 72;

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** A button of the size of a photo in `PartPhotos`. */
export function ActionTile({ icon, label, onPress }: ActionTileProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} size={22} color={colors.accent} />
      <Text variant="badge" color={colors.accent} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.accentTint,
  },
});
