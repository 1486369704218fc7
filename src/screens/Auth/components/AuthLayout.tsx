import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/shared/Backdrop';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { useIsTablet } from '@/hooks/useIsTablet';
import { colors, radius, shadows, sizes, spacing } from '@/theme/theme';

/** Leaves room for the next field and the submit button above the keyboard. */
const KEYBOARD_OFFSET = 160;
const LOGO_SIZE = 88;
const SMALL_LOGO_SIZE = 56;

interface AuthLayoutProps {
  title: string;
  description?: string;
  /** Adds a back button and, on a phone, shrinks the logo to leave room for the form. */
  onBack?(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The logo with a white form panel: a bottom sheet on a phone, a centred card on a tablet. */
export function AuthLayout({ title, description, onBack, footer, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isSideBySide = isTablet && width > height;

  return (
    <Backdrop>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.fill}
      >
        <View style={[styles.fill, isTablet && styles.tablet, isSideBySide && styles.sideBySide]}>
          <Brand isCompact={onBack !== undefined && !isTablet} />
          <View
            style={[
              styles.panel,
              isTablet ? styles.card : [styles.sheet, { paddingBottom: bottom + spacing.lg }],
            ]}
          >
            <View style={styles.header}>
              {onBack && (
                <IconButton
                  variant="field"
                  icon="chevron-left"
                  label={t('action.back')}
                  onPress={onBack}
                />
              )}
              <Text variant="title" role="heading" style={styles.title}>
                {title}
              </Text>
            </View>
            {description && <Text color={colors.textSecondary}>{description}</Text>}
            {children}
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </Backdrop>
  );
}

function Brand({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.brand, isCompact && styles.compactBrand]}>
      <Image
        source={require('../../../../assets/icon.png')}
        accessibilityLabel=""
        style={isCompact ? styles.smallLogo : styles.logo}
      />
      <Text variant="display">{t('appName')}</Text>
      {!isCompact && (
        <Text color={colors.textSecondary} style={styles.tagline}>
          {t('auth.tagline')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tablet: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  sideBySide: { flexDirection: 'row', gap: spacing.xxxl },
  brand: {
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxxl + spacing.lg,
    paddingBottom: spacing.xxl,
  },
  compactBrand: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.xxl,
  },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    marginBottom: spacing.md,
    borderRadius: radius.card + spacing.xs,
  },
  smallLogo: { width: SMALL_LOGO_SIZE, height: SMALL_LOGO_SIZE, borderRadius: radius.field },
  tagline: { textAlign: 'center' },
  panel: { gap: spacing.lg, backgroundColor: colors.surface },
  sheet: {
    flexGrow: 1,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  card: { width: sizes.dialog, padding: spacing.xxl, borderRadius: radius.sheet, ...shadows.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  footer: { marginTop: 'auto' },
});
