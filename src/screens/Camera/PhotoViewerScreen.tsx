import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useElementSize } from '@/components/drawing/useElementSize';
import { FilePlaceholder } from '@/components/files/FilePlaceholder';
import { useFileUri } from '@/components/files/useFileUri';
import { useUploadStatus } from '@/components/files/useUploadStatus';
import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import type { Photo } from '@/domain/entities';
import { isProjectReadOnly } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRecord } from '@/hooks/useRecord';
import { formatDateTime } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import type { ScreenProps } from '@/navigation/stack';
import { listPartPhotos, listPhotoFileKeys } from '@/repositories/photos';
import { deleteRecord } from '@/repositories/records';
import { colors, sizes, spacing } from '@/theme/theme';

import { DarkHeader } from './components/DarkHeader';
import { DarkScreen } from './components/DarkScreen';
import { ZoomablePhoto } from './components/ZoomablePhoto';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { partId, photoId } = route.params;
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { context } = useAccount();
  const confirm = useConfirm();
  const photos = useLiveQuery(['photo'], (database) => listPartPhotos(database, partId), [partId]);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const project = useRecord('project', photo?.projectId);

  function showNeighbour(step: number): void {
    const neighbour = photos[index + step];
    if (neighbour) navigation.setParams({ photoId: neighbour.id });
  }

  const deletePhoto = useAction('photo.delete', async (deletedPhoto: Photo) => {
    const isConfirmed = await confirm({
      title: t('camera.viewer.deleteTitle'),
      message: t('camera.viewer.deleteMessage'),
      confirmLabel: t('action.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteRecord(context, 'photo', deletedPhoto);
    if (photos.length === 1) navigation.goBack();
    else showNeighbour(index === 0 ? 1 : -1);
  });

  if (!photo || !project)
    return deletePhoto.isRunning ? <DarkScreen>{null}</DarkScreen> : <UnavailableScreen />;

  const title = t('camera.viewer.title', { photoNumber: index + 1, photoCount: photos.length });
  return (
    <DarkScreen>
      <DarkHeader
        title={title}
        subtitle={formatDateTime(language, photo.takenAt, context.clock.now())}
        action={
          !isProjectReadOnly(project) && (
            <IconButton
              variant="dark"
              icon="trash-2"
              label={t('camera.viewer.delete')}
              onPress={() => deletePhoto.run(photo)}
            />
          )
        }
      />
      <PhotoCanvas key={photo.id} photo={photo} label={title} onSwipe={showNeighbour} />
      <View style={styles.footer}>
        <IconButton
          variant="dark"
          icon="chevron-left"
          label={t('camera.viewer.previous')}
          disabled={index === 0}
          onPress={() => showNeighbour(-1)}
        />
        <UploadBadge photo={photo} />
        <IconButton
          variant="dark"
          icon="chevron-right"
          label={t('camera.viewer.next')}
          disabled={index === photos.length - 1}
          onPress={() => showNeighbour(1)}
        />
      </View>
    </DarkScreen>
  );
}

interface PhotoCanvasProps {
  photo: Photo;
  label: string;
  onSwipe(step: number): void;
}

/** Shows the 800 px copy until the full photo is on the device. */
function PhotoCanvas({ photo, label, onSwipe }: PhotoCanvasProps) {
  const { t } = useTranslation();
  const [canvas, handleLayout] = useElementSize();
  const full = useFileUri({ fileKey: photo.fileKey, projectId: photo.projectId });
  const reduced = useFileUri({ fileKey: photo.thumbnailFileKey, projectId: photo.projectId });
  const file = full.status === 'ready' ? full : reduced;
  return (
    <View testID="photo-canvas" onLayout={handleLayout} style={styles.canvas}>
      {file.status === 'loading' ? (
        <ActivityIndicator color={colors.textInverse} aria-label={t('state.loading')} />
      ) : (
        <FilePlaceholder state={file} />
      )}
      {file.status === 'ready' && canvas && (
        <ZoomablePhoto uri={file.uri} label={label} canvas={canvas} onSwipe={onSwipe} />
      )}
    </View>
  );
}

function UploadBadge({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const { status, tone, icon, retry } = useUploadStatus(listPhotoFileKeys(photo));
  return (
    <View style={styles.upload}>
      <Badge label={t(`camera.upload.${status}`)} tone={tone} icon={icon} />
      {status === 'failed' && (
        <Button isCompact variant="secondary" label={t('action.retry')} onPress={retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  footer: {
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  upload: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
