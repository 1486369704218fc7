import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '@/hooks/useIsTablet';
import { colors, radius, sizes, spacing } from '@/theme/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Overlay } from './OverlayHost';

const OPEN_DURATION_MS = 160;
const OPEN_DISTANCE = 40;
const TABLET_LIST_MAX_HEIGHT = 680;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, the scrim and the Android back button. Omit it to block closing. */
  onClose?(): void;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  /** `rows` has no side padding. `list` fills the height and leaves scrolling to its child. */
  layout?: 'padded' | 'rows' | 'list';
  children?: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a tablet. It is open while mounted. */
export function Sheet(props: SheetProps) {
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, subtitle, onClose, footer, layout = 'padded', children }: SheetProps) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * OPEN_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: OPEN_DURATION_MS }));
  }, [progress]);

  const handleBackPress = useEffectEvent(() => {
    onClose?.();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <View
        style={[
          styles.frame,
          isTablet && styles.tabletFrame,
          { marginTop: insets.top + spacing.xl },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.panel,
            isTablet ? styles.tabletPanel : { paddingBottom: insets.bottom + spacing.lg },
            layout === 'list' && (isTablet ? styles.tabletList : styles.fill),
            panelStyle,
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text variant="title" role="heading" numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
            </View>
            {onClose && (
              <IconButton variant="field" icon="x" label={t('action.close')} onPress={onClose} />
            )}
          </View>
          {layout === 'list' ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={layout === 'padded' && styles.padded}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  tabletFrame: { justifyContent: 'center', alignItems: 'center', marginBottom: spacing.xl },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tabletPanel: {
    width: sizes.dialog + spacing.xxxl,
    borderRadius: radius.sheet,
    paddingBottom: spacing.lg,
  },
  tabletList: { flex: 1, maxHeight: TABLET_LIST_MAX_HEIGHT },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
