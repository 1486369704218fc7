import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { shadows, spacing } from '@/theme/theme';

import type { ViewportControl } from './useViewport';

const ZOOM_STEP = 2;

interface ZoomControlsProps extends Pick<ViewportControl, 'zoomBy' | 'fit'> {
  bottom: number;
  isRow?: boolean;
}

export function ZoomControls({ zoomBy, fit, bottom, isRow }: ZoomControlsProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.controls, isRow && styles.row, { bottom: bottom + spacing.md }]}>
      <IconButton
        icon="plus"
        label={t('map.zoomIn')}
        onPress={() => zoomBy(ZOOM_STEP)}
        style={shadows.raised}
      />
      <IconButton
        icon="minus"
        label={t('map.zoomOut')}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
        style={shadows.raised}
      />
      <IconButton icon="maximize" label={t('map.zoomToFit')} onPress={fit} style={shadows.raised} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.md, gap: spacing.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
});
