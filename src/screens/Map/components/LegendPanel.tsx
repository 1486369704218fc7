import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsTablet } from '@/hooks/useIsTablet';
import { colors, radius, shadows, spacing } from '@/theme/theme';

import { MapKey } from './MapKey';

const SIDE_PANEL_WIDTH = 310;
/** The height of the bottom panel, as fractions of the window's. */
const COLLAPSED_HEIGHT = 0.25;
const EXPANDED_HEIGHT = 0.5;

/** Holds the legend: beside the drawing on a tablet, and below it on a phone. */
export function LegendPanel({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const [isExpanded, setIsExpanded] = useState(false);

  if (isTablet) {
    return (
      <Card isList style={[styles.sidePanel, { width: SIDE_PANEL_WIDTH * fontScale }]}>
        {children}
        <MapKey />
      </Card>
    );
  }
  const panelHeight = height * (isExpanded ? EXPANDED_HEIGHT : COLLAPSED_HEIGHT);
  return (
    <View style={[styles.bottomPanel, { height: panelHeight + bottom, paddingBottom: bottom }]}>
      <Touchable
        aria-label={t(isExpanded ? 'map.legend.collapse' : 'map.legend.expand')}
        hitSlop={{ top: spacing.xl, bottom: spacing.xs }}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.handle}
      >
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color={colors.textSecondary} />
      </Touchable>
      {children}
      {isExpanded && <MapKey />}
    </View>
  );
}

const styles = StyleSheet.create({
  sidePanel: { maxWidth: '45%', paddingTop: spacing.xs },
  bottomPanel: {
    marginTop: -radius.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  handle: { alignSelf: 'center', paddingHorizontal: spacing.xxl, paddingTop: spacing.xs },
});
