import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing, tones, type Tone } from '@/theme/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <View style={[styles.icon, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={30} color={tones[tone].color} />
      </View>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color={colors.textSecondary} style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

export function NoResults({ onClear }: { onClear(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('state.noResultsTitle')}
      message={t('state.noResultsMessage')}
    >
      <Button variant="secondary" label={t('state.clearSearch')} onPress={onClear} />
    </EmptyState>
  );
}

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('state.loading')} />
      {message && (
        <Text color={colors.textSecondary} style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  icon: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  title: { fontSize: 18, lineHeight: 24, textAlign: 'center' },
  message: { textAlign: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.xs, maxWidth: '100%' },
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
