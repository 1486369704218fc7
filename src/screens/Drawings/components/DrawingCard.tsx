import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FileImage } from '@/components/files/FileImage';
import { useUploadStatus } from '@/components/files/useUploadStatus';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { Drawing } from '@/domain/entities';
import { listDrawingFileKeys } from '@/repositories/drawings';
import { colors, radius, sizes, spacing } from '@/theme/theme';

import { PDF_MIME } from '../import/stageFiles';

interface DrawingCardProps {
  drawing: Drawing;
  isAvailable: boolean;
  /** Puts a large thumbnail above the text, for a grid. */
  isTile: boolean;
  onOpen(): void;
  onShowActions(): void;
}

/** Returns text such as `1F · PDF page 2`. */
export function describeDrawing(t: TFunction, { floor, mime, pageIndex }: Drawing): string {
  const source =
    mime === PDF_MIME ? t('drawings.pdfPage', { pageNumber: pageIndex + 1 }) : t('drawings.image');
  return `${floor || t('drawings.noFloor')} · ${source}`;
}

export function DrawingCard({
  drawing,
  isAvailable,
  isTile,
  onOpen,
  onShowActions,
}: DrawingCardProps) {
  const { t } = useTranslation();
  const upload = useUploadStatus(listDrawingFileKeys(drawing));
  return (
    <Card isList style={isTile && styles.fill}>
      <Touchable onPress={() => onOpen()} style={[styles.content, !isTile && styles.row]}>
        <FileImage
          file={{ fileKey: drawing.thumbnailFileKey, projectId: drawing.projectId }}
          contentFit="contain"
          style={[styles.thumbnail, isTile ? styles.tileThumbnail : styles.rowThumbnail]}
        />
        <View style={[styles.details, !isTile && styles.fill]}>
          <View style={!isTile && styles.besideActions}>
            <Text variant="heading" numberOfLines={2}>
              {drawing.name}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {describeDrawing(t, drawing)}
            </Text>
          </View>
          <View style={styles.badges}>
            {isAvailable ? (
              <Badge tone="success" icon="check" label={t('drawings.availableOffline')} />
            ) : (
              <Badge icon="download-cloud" label={t('drawings.notDownloaded')} />
            )}
            {upload.status !== 'uploaded' && (
              <Badge
                tone={upload.tone}
                icon={upload.icon}
                label={t(`camera.upload.${upload.status}`)}
              />
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        variant={isTile ? 'field' : 'plain'}
        icon="more-vertical"
        label={t('drawings.actionsFor', { name: drawing.name })}
        onPress={onShowActions}
        style={isTile ? styles.tileActions : styles.rowActions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { borderRadius: radius.tile, borderWidth: 1, borderColor: colors.divider },
  rowThumbnail: { width: 112, height: 84 },
  tileThumbnail: { aspectRatio: Math.SQRT2 },
  details: { gap: spacing.sm },
  besideActions: { paddingRight: sizes.touchTarget - spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  rowActions: { position: 'absolute', top: spacing.xs, right: 0 },
  tileActions: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
