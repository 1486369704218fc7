import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PhotoTile } from '@/components/camera/PhotoTile';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listPartPhotos } from '@/repositories/photos';
import { colors, radius, sizes, spacing } from '@/theme/theme';

import type { CameraSession } from '../hooks/useCameraSession';

const SHUTTER_SIZE = 78;
const SIDE_SIZE = 56;
const PANEL_WIDTH = 148;

interface ShutterControlsProps {
  session: CameraSession;
  partId: string;
  isCameraReady: boolean;
  isStacked: boolean;
}

/** The shutter, or Retake and Save while a shot is under review. Both have the same size. */
export function ShutterControls({
  session,
  partId,
  isCameraReady,
  isStacked,
}: ShutterControlsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useLiveQuery(['photo'], (database) => listPartPhotos(database, partId), [partId]);
  const lastPhoto = photos.at(-1);
  const { shot } = session.draft;
  const panelStyle = [styles.panel, isStacked ? styles.column : styles.row];

  if (shot) {
    return (
      <View style={[panelStyle, styles.review]}>
        <Button
          variant="secondary"
          label={t(shot.source === 'camera' ? 'camera.retake' : 'action.discard')}
          onPress={session.discardShot}
          style={isStacked ? styles.stackedButton : styles.rowButton}
        />
        <Button
          icon="check"
          label={t('action.save')}
          isLoading={session.isBusy}
          onPress={session.saveShot}
          style={isStacked ? styles.stackedButton : styles.rowButton}
        />
      </View>
    );
  }

  return (
    <View style={panelStyle}>
      <View style={styles.side}>
        {lastPhoto && (
          <PhotoTile
            photo={lastPhoto}
            photoNumber={photos.length}
            size={SIDE_SIZE}
            onPress={() => navigation.navigate('PhotoViewer', { partId, photoId: lastPhoto.id })}
          />
        )}
      </View>
      <Touchable
        aria-label={t('camera.shutter')}
        aria-busy={session.isBusy}
        disabled={!isCameraReady}
        onPress={session.takePhoto}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>
          {session.isBusy && <ActivityIndicator color={colors.text} aria-hidden />}
        </View>
      </Touchable>
      <View style={styles.side}>
        <IconButton
          variant="dark"
          icon="image"
          label={t('camera.pickFromLibrary')}
          onPress={session.pickPhoto}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'space-around', gap: spacing.md },
  row: {
    width: '100%',
    maxWidth: sizes.dialog,
    minHeight: SHUTTER_SIZE + spacing.xl,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  column: {
    width: PANEL_WIDTH,
    height: '100%',
    maxHeight: sizes.dialog,
    alignSelf: 'center',
    padding: spacing.md,
  },
  review: { justifyContent: 'center' },
  rowButton: { flex: 1 },
  stackedButton: { alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  side: { width: SIDE_SIZE, height: SIDE_SIZE, alignItems: 'center', justifyContent: 'center' },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 4,
    borderColor: colors.surface,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
});
