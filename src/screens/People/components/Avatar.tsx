import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/shared/Text';
import type { Role, User } from '@/domain/entities';
import { radius, tones, type Tone } from '@/theme/theme';

export const ROLE_TONES: Record<Role, Tone> = {
  admin: 'violet',
  surveyor: 'accent',
  partner: 'success',
};

export function Avatar({ user, isLarge }: { user: User; isLarge?: boolean }) {
  const { color, tint } = tones[ROLE_TONES[user.role]];
  const [initial] = user.displayName.toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large, { backgroundColor: tint }]}>
      <Text variant={isLarge ? 'display' : 'heading'} color={color} allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  large: { width: 68, height: 68 },
});
