import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useUploadStatus } from '@/components/files/useUploadStatus';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import type { Part } from '@/domain/entities';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listPartPhotos, listPhotoFileKeys } from '@/repositories/photos';
import { spacing } from '@/theme/theme';

import { ActionTile } from './ActionTile';
import { PhotoTile } from './PhotoTile';

interface PartPhotosProps {
  part: Part;
  isReadOnly: boolean;
  /** A `strip` scrolls its photos and keeps the action tiles in view. A `grid` wraps. */
  layout?: 'strip' | 'grid';
  /** Further `ActionTile`s. */
  children?: ReactNode;
}

/** The photos of a part, followed by the tile that opens the camera. */
export function PartPhotos({ part, isReadOnly, layout = 'strip', children }: PartPhotosProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollView = useRef<ScrollView>(null);
  const partId = part.id;
  const photos = useLiveQuery(['photo'], (database) => listPartPhotos(database, partId), [partId]);
  const upload = useUploadStatus(photos.flatMap(listPhotoFileKeys));

  const photoTiles = photos.map((photo, index) => (
    <PhotoTile
      key={photo.id}
      photo={photo}
      photoNumber={index + 1}
      onPress={() => navigation.navigate('PhotoViewer', { partId, photoId: photo.id })}
    />
  ));

  return (
    <View style={styles.column}>
      <View style={[styles.row, layout === 'grid' && styles.grid]}>
        {layout === 'grid' && photoTiles}
        {layout === 'strip' && photos.length > 0 && (
          <ScrollView
            ref={scrollView}
            horizontal
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
            style={styles.strip}
            contentContainerStyle={styles.row}
          >
            {photoTiles}
          </ScrollView>
        )}
        {isReadOnly && photos.length === 0 && <Text variant="caption">{t('camera.noPhotos')}</Text>}
        {!isReadOnly && (
          <ActionTile
            icon="camera"
            label={t('camera.photoTile')}
            onPress={() => navigation.navigate('Camera', { partId })}
          />
        )}
        {children}
      </View>
      {upload.status === 'failed' && (
        <Notice
          tone="danger"
          title={t('camera.uploadFailedNotice')}
          message={t('camera.uploadFailedMessage')}
          action={{ label: t('action.retry'), onPress: upload.retry }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grid: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 1 },
});
