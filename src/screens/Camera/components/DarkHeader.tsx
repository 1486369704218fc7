import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { colors, sizes, spacing } from '@/theme/theme';

interface DarkHeaderProps {
  title: string;
  subtitle: string;
  /** One `IconButton` opposite the close button. */
  action?: ReactNode;
  /** Puts the titles below the buttons, for a narrow side panel. */
  isStacked?: boolean;
}

export function DarkHeader({ title, subtitle, action, isStacked }: DarkHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alignment = !isStacked && styles.centered;
  const titles = (
    <View style={!isStacked && styles.fill}>
      <Text
        variant="heading"
        role="heading"
        color={colors.textInverse}
        numberOfLines={isStacked ? 3 : 2}
        style={alignment}
      >
        {title}
      </Text>
      <Text variant="caption" color={colors.darkTextSecondary} numberOfLines={2} style={alignment}>
        {subtitle}
      </Text>
    </View>
  );
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          variant="dark"
          icon="x"
          label={t('action.close')}
          onPress={() => navigation.goBack()}
        />
        {!isStacked && titles}
        <View style={styles.action}>{action}</View>
      </View>
      {isStacked && titles}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  centered: { textAlign: 'center' },
  action: { width: sizes.touchTarget },
});
