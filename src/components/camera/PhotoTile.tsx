import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FileImage } from '@/components/files/FileImage';
import { useUploadStatus } from '@/components/files/useUploadStatus';
import { Icon } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Touchable } from '@/components/shared/Touchable';
import type { Photo } from '@/domain/entities';
import { listPhotoFileKeys } from '@/repositories/photos';
import { radius, spacing, tones } from '@/theme/theme';

import { TILE_SIZE } from './ActionTile';

interface PhotoTileProps {
  photo: Photo;
  photoNumber: number;
  size?: number;
  onPress(): void;
}

/** A thumbnail with its upload state. */
export function PhotoTile({ photo, photoNumber, size = TILE_SIZE, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const { status, tone, icon, fraction } = useUploadStatus(listPhotoFileKeys(photo));
  const statusLabel = t(`camera.upload.${status}`);
  return (
    <Touchable
      aria-label={t('camera.photoLabel', { photoNumber, status: statusLabel })}
      onPress={() => onPress()}
    >
      <FileImage
        file={{ fileKey: photo.thumbnailFileKey, projectId: photo.projectId }}
        style={[styles.image, { width: size, height: size }]}
      />
      <View style={[styles.status, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={13} color={tones[tone].color} />
      </View>
      {status === 'uploading' && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} label={statusLabel} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radius.tile },
  status: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.full,
  },
  progress: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
});
