import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useElementSize } from '@/components/drawing/useElementSize';
import { fitDrawing, type Size } from '@/domain/viewport';
import { useServices } from '@/platform/ServicesContext';
import { colors } from '@/theme/theme';

import type { CameraSession } from '../hooks/useCameraSession';
import { DraggableBoard } from './DraggableBoard';

const LANDSCAPE_SENSOR = { widthPx: 4, heightPx: 3 };
const PORTRAIT_SENSOR = { widthPx: 3, heightPx: 4 };

interface ViewfinderProps {
  session: CameraSession;
  isLandscape: boolean;
  /** The live preview. It stays mounted below a shot, so that the next one needs no restart. */
  children: ReactNode;
}

/** Frames the live preview at the sensor's aspect ratio, or the shot under review, with the board. */
export function Viewfinder({ session, isLandscape, children }: ViewfinderProps) {
  const [area, handleLayout] = useElementSize();
  const { board, boardText, draft } = session;
  const liveSize = area && fitDrawing(isLandscape ? LANDSCAPE_SENSOR : PORTRAIT_SENSOR, area);
  const shotSize = area && draft.shot && fitDrawing(draft.shot, area);

  function renderBoard(photo: Size): ReactNode {
    if (!board.isShown) return null;
    return (
      <DraggableBoard
        text={boardText}
        photo={photo}
        corner={board.corner}
        onMove={(corner) => session.updateBoard({ corner })}
      />
    );
  }

  return (
    <View testID="viewfinder" onLayout={handleLayout} style={[styles.area, styles.centered]}>
      {liveSize && (
        <View style={liveSize}>
          {children}
          {!draft.shot && renderBoard(liveSize)}
        </View>
      )}
      {draft.shot && shotSize && (
        <View style={[styles.review, styles.centered]}>
          <View style={shotSize}>
            <ShotImage key={draft.shot.path} path={draft.shot.path} />
            {renderBoard(shotSize)}
          </View>
        </View>
      )}
    </View>
  );
}

function ShotImage({ path }: { path: string }) {
  const { t } = useTranslation();
  const { files, reporter } = useServices();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    files
      .getUri(path)
      .then(setUri, (error: unknown) => reporter.recordError(error, 'camera.preview'));
  }, [files, reporter, path]);
  if (!uri) return null;
  return (
    <View accessible role="img" aria-label={t('camera.preview')} style={StyleSheet.absoluteFill}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  review: { position: 'absolute', inset: 0, backgroundColor: colors.darkSurface },
});
