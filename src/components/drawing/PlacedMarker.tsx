import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Judgement } from '@/domain/entities';

import { toAccessibilityProps, type AssistiveAction } from './assistiveActions';
import { MARKER_SIZE, MarkerSymbol } from './MarkerSymbol';

interface PlacedMarkerProps {
  partNumber: number;
  judgement: Judgement;
  /** The marker's centre, as fractions of its parent's size. */
  x: number;
  y: number;
  isHighlighted: boolean;
  symbolScale: number;
  actions?: AssistiveAction[];
}

export const PlacedMarker = memo(function PlacedMarker({
  x,
  y,
  actions,
  ...symbol
}: PlacedMarkerProps) {
  const { t } = useTranslation();
  const offset = (-MARKER_SIZE * symbol.symbolScale) / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.markerLabel', {
        partNumber: symbol.partNumber,
        judgement: t(`judgement.${symbol.judgement}`),
      })}
      {...toAccessibilityProps(actions)}
      style={[
        styles.marker,
        { left: `${x * 100}%`, top: `${y * 100}%`, marginLeft: offset, marginTop: offset },
      ]}
    >
      <MarkerSymbol {...symbol} />
    </View>
  );
});

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
});
