import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { useIsTablet } from '@/hooks/useIsTablet';
import { colors, sizes, spacing } from '@/theme/theme';

import { Backdrop } from './Backdrop';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SyncBar } from './SyncBar';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHeaderMeasurement } from './useHeaderMeasurement';

const TABLET_SYNC_BAR_WIDTH = 340;

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows a large title and no back button. */
  isRoot?: boolean;
  onTitlePress?(): void;
  /** Controls at the right edge of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a signed-in screen: backdrop, sync bar and header. `children` fill the rest. */
export function Screen({ title, subtitle, isRoot, onTitlePress, actions, children }: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const syncBarWidth = TABLET_SYNC_BAR_WIDTH * useFontScale();
  const titleVariant = useWindowDimensions().width < sizes.narrowBreakpoint ? 'heading' : 'title';
  const { headerRef, syncBarRef, measureHeader } = useHeaderMeasurement();

  const syncBar = (
    <View
      ref={syncBarRef}
      onLayout={measureHeader}
      style={isTablet && [styles.tabletSyncBar, { width: syncBarWidth }]}
    >
      <SyncBar />
    </View>
  );

  const titles = (
    <>
      <View style={styles.titleRow}>
        <Text
          variant={isRoot ? 'display' : titleVariant}
          role="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" size={16} color={colors.textSecondary} />}
      </View>
      {subtitle ? (
        <Text variant="caption" numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );

  return (
    <Backdrop>
      <View
        ref={headerRef}
        onLayout={measureHeader}
        style={[styles.header, isTablet && styles.tabletHeader]}
      >
        {!isTablet && syncBar}
        <View style={styles.row}>
          {!isRoot && (
            <IconButton
              icon="chevron-left"
              label={t('action.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          {onTitlePress ? (
            <Touchable onPress={onTitlePress} style={styles.titles}>
              {titles}
            </Touchable>
          ) : (
            <View style={styles.titles}>{titles}</View>
          )}
          {isTablet && syncBar}
          {actions}
        </View>
      </View>
      <View style={styles.body}>{children}</View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tabletHeader: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  tabletSyncBar: { maxWidth: '42%' },
  body: { flex: 1 },
});
