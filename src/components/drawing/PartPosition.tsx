import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilePlaceholder } from '@/components/files/FilePlaceholder';
import { useDrawingRaster } from '@/components/files/useDrawingRaster';
import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { Part } from '@/domain/entities';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listPartPlots } from '@/repositories/plots';
import { getRecord } from '@/repositories/records';
import { colors, radius, spacing } from '@/theme/theme';

import { PositionCrop } from './PositionCrop';

const CROP_HEIGHT = 220;

interface PartPositionProps {
  part: Part;
  isReadOnly: boolean;
}

/** Shows where a part is plotted, or invites to plot it. Both open the plot screen. */
export function PartPosition({ part, isReadOnly }: PartPositionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const position = useLiveQuery(
    ['plot', 'drawing'],
    (database) => {
      const [plot] = listPartPlots(database, part.id);
      const drawing = plot && getRecord(database, 'drawing', plot.drawingId);
      return drawing && { plot, drawing };
    },
    [part.id],
  );
  const raster = useDrawingRaster(position?.drawing);

  function openPlotScreen(): void {
    navigation.navigate('DrawingPlot', {
      projectId: part.projectId,
      partId: part.id,
      drawingId: position?.drawing.id,
    });
  }

  if (!position && isReadOnly) {
    return <Text color={colors.textSecondary}>{t('map.position.unplotted')}</Text>;
  }
  if (!position) {
    return (
      <Touchable
        aria-label={t('map.position.plot')}
        onPress={openPlotScreen}
        style={styles.invitation}
      >
        <Icon name="map-pin" size={24} color={colors.accent} />
        <Text variant="strong" color={colors.accent}>
          {t('map.position.plot')}
        </Text>
        <Text variant="caption">{t('map.position.unplotted')}</Text>
      </Touchable>
    );
  }

  const { drawing, plot } = position;
  return (
    <View>
      <Touchable
        aria-label={t('map.position.open', { partNumber: part.partNumber, name: drawing.name })}
        onPress={openPlotScreen}
        style={styles.crop}
      >
        {raster.status === 'ready' ? (
          <PositionCrop drawing={drawing} rasterUri={raster.uri} plot={plot} />
        ) : (
          <FilePlaceholder state={raster} isCompact />
        )}
        <View style={styles.drawingName}>
          <Badge icon="layers" label={drawing.name} />
        </View>
      </Touchable>
      {part.level !== null && !isReadOnly && (
        <Button
          variant="link"
          isCompact
          icon="edit-3"
          label={t('map.position.drawImpactArea')}
          onPress={() =>
            navigation.navigate('MapEditor', { drawingId: drawing.id, partId: part.id })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.accentTint,
  },
  crop: {
    height: CROP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  drawingName: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, maxWidth: '80%' },
});
