import { removeCacheFiles } from '@/components/files/removeCacheFiles';
import { PHOTO_FORMAT } from '@/config/images';
import type { Instant, Part } from '@/domain/entities';
import { useAccount } from '@/hooks/useAccount';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/platform/ServicesContext';
import { deleteDraft, getDraft, saveDraft } from '@/repositories/drafts';
import { formatProjectKey } from '@/repositories/localValues';

/** An upright, reduced photo without a board, which awaits Retake or Save. */
export interface Shot {
  /** A `FileStore` path. */
  path: string;
  widthPx: number;
  heightPx: number;
  takenAt: Instant;
  source: 'camera' | 'library';
}

interface StoredDraft {
  freeLine: string;
  shot?: Shot;
}

export interface PhotoDraft extends StoredDraft {
  updateDraft(changes: Partial<StoredDraft>): void;
  /** Stores the cache file at `uri` as the shot. That file is removed even if it cannot be decoded. */
  storeShot(uri: string, origin: Pick<Shot, 'takenAt' | 'source'>): Promise<void>;
  /** Removes the shot and its file. */
  discardShot(): Promise<void>;
}

/** The free line and the unsaved shot of a part. Both survive a cleared cache and a restart. */
export function usePhotoDraft({ id: partId, projectId }: Part): PhotoDraft {
  const services = useServices();
  const { files, images, createId } = services;
  const { context, fileTransfers } = useAccount();
  const key = formatProjectKey(projectId, `camera:${partId}`);
  const directory = `${fileTransfers.getDraftDirectory(projectId)}/camera/${partId}`;
  const readDraft = () => getDraft<StoredDraft>(context.database, key) ?? { freeLine: '' };
  const draft = useLiveQuery(['draft'], readDraft, [key]);

  function updateDraft(changes: Partial<StoredDraft>): void {
    const updated = { ...readDraft(), ...changes };
    if (updated.shot || updated.freeLine) saveDraft(context, key, updated);
    else deleteDraft(context, key);
  }

  return {
    ...draft,
    updateDraft,
    async storeShot(uri, origin) {
      const image = await images
        .convertToJpeg(uri, PHOTO_FORMAT)
        .finally(() => removeCacheFiles(services, [uri]));
      const path = `${directory}/${createId()}.jpg`;
      await files.copyFromUri(image.uri, path);
      updateDraft({ shot: { ...origin, path, widthPx: image.width, heightPx: image.height } });
      removeCacheFiles(services, [image.uri]);
    },
    async discardShot() {
      updateDraft({ shot: undefined });
      await files.remove(directory);
    },
  };
}
