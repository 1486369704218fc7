import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Board, getBoardPosition } from '@/components/camera/Board';
import { useViewCapture } from '@/components/capture/useViewCapture';
import { FileBatch } from '@/components/files/FileBatch';
import { removeCacheFiles } from '@/components/files/removeCacheFiles';
import { PHOTO_FORMAT, THUMBNAIL_FORMAT } from '@/config/images';
import type { BoardCorner } from '@/domain/board';
import type { BoardText, Part } from '@/domain/entities';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/platform/ServicesContext';
import { createRecord } from '@/repositories/records';

import type { BoardSettings } from './useBoardSettings';
import type { PhotoDraft, Shot } from './usePhotoDraft';

interface PhotoSaver {
  savePhoto(shot: Shot, boardText: BoardText, board: BoardSettings): Promise<void>;
  captureHost: ReactNode;
}

/** Turns the shot of `draft` into a photo of `part`. After a failure the shot remains. */
export function usePhotoSaver(part: Part, draft: PhotoDraft): PhotoSaver {
  const services = useServices();
  const { files, images } = services;
  const account = useAccount();
  const { captureElement, captureHost } = useViewCapture();

  /** A small photo is enlarged to the full size, so that its board stays legible. */
  async function burnBoard(shot: Shot, text: BoardText, corner: BoardCorner): Promise<string> {
    const scale = PHOTO_FORMAT.maxLongEdge / Math.max(shot.widthPx, shot.heightPx);
    const image = await captureElement({
      imageUri: await files.getUri(shot.path),
      widthPx: Math.round(shot.widthPx * scale),
      heightPx: Math.round(shot.heightPx * scale),
      quality: PHOTO_FORMAT.quality,
      renderOverlay: (photo) => (
        <View style={getBoardPosition({ text, photo }, corner)}>
          <Board text={text} photo={photo} />
        </View>
      ),
    });
    return image.uri;
  }

  async function savePhoto(shot: Shot, boardText: BoardText, board: BoardSettings): Promise<void> {
    const uri = await (board.isShown
      ? burnBoard(shot, boardText, board.corner)
      : files.getUri(shot.path));
    const thumbnail = await images.convertToJpeg(uri, THUMBNAIL_FORMAT);
    const batch = new FileBatch(account, files, part.projectId);
    const fileKey = batch.addFile(uri, `part-${part.partNumber}.jpg`);
    const thumbnailFileKey = batch.addFile(thumbnail.uri, `part-${part.partNumber}-small.jpg`);
    await batch.commit(() => {
      createRecord(account.context, 'photo', {
        projectId: part.projectId,
        partId: part.id,
        fileKey,
        thumbnailFileKey,
        boardShown: board.isShown,
        boardText,
        takenAt: shot.takenAt,
      });
      draft.updateDraft({ shot: undefined });
    });
    removeCacheFiles(services, board.isShown ? [uri, thumbnail.uri] : [thumbnail.uri]);
    await files.remove(shot.path);
  }

  return { savePhoto, captureHost };
}
