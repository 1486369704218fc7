import type { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { toCalendarDate } from '@/domain/calendarDate';
import type { BoardText, Part, Project } from '@/domain/entities';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { formatLocation, formatPartRoom } from '@/i18n/partLabels';
import { useServices } from '@/platform/ServicesContext';

import { useBoardSettings } from './useBoardSettings';
import { usePhotoDraft } from './usePhotoDraft';
import { usePhotoSaver } from './usePhotoSaver';

type FailureKey = 'camera.captureFailed' | 'camera.unreadable' | 'camera.saveFailed';

/** The state and actions of the camera screen: shoot or pick, then retake or save. */
export function useCameraSession(
  project: Project,
  part: Part,
  camera: RefObject<CameraView | null>,
) {
  const { t } = useTranslation();
  const { clock, pickers, reporter } = useServices();
  const { user } = useAccount();
  const draft = usePhotoDraft(part);
  const [board, updateBoard] = useBoardSettings();
  const { savePhoto, captureHost } = usePhotoSaver(part, draft);
  const { shot } = draft;

  const boardText: BoardText = {
    project: project.name,
    part: t('camera.board.partText', {
      partNumber: part.partNumber,
      room: formatPartRoom(part),
      location: formatLocation(t, part.location),
    }),
    date: toCalendarDate(shot ? new Date(shot.takenAt) : clock.now()),
    surveyor: user.displayName,
    free: draft.freeLine,
  };

  // The steps share one lock, so that Retake cannot remove the shot that Save is reading.
  const step = useAction(
    'camera.step',
    async (failureKey: FailureKey, run: () => Promise<void>) => {
      try {
        await run();
      } catch (error) {
        reporter.recordError(error, failureKey);
        toast.error(t(failureKey));
      }
    },
  );

  async function takePhoto(): Promise<void> {
    const takenAt = clock.now().toISOString();
    const picture = await camera.current?.takePictureAsync({ imageType: 'jpg', quality: 0.95 });
    if (!picture) return;
    await draft.storeShot(picture.uri, { takenAt, source: 'camera' });
  }

  async function pickPhoto(): Promise<void> {
    const [file] = await pickers.pickImages({ allowsMultiple: false });
    if (!file) return;
    const takenAt = file.takenAt ?? clock.now().toISOString();
    await draft.storeShot(file.uri, { takenAt, source: 'library' });
  }

  async function saveShot(): Promise<void> {
    if (shot) await savePhoto(shot, boardText, board);
  }

  const discardShot = () => step.run('camera.captureFailed', draft.discardShot);

  useLeaveGuard({
    isDirty: shot !== undefined,
    hasChanges: () => shot !== undefined,
    discardChanges: discardShot,
  });

  const announceRestoredShot = useEffectEvent(() => shot && toast.info(t('camera.restored')));
  useEffect(() => void announceRestoredShot(), []);

  return {
    draft,
    board,
    updateBoard,
    boardText,
    captureHost,
    isBusy: step.isRunning,
    takePhoto: () => step.run('camera.captureFailed', takePhoto),
    pickPhoto: () => step.run('camera.unreadable', pickPhoto),
    saveShot: () => step.run('camera.saveFailed', saveShot),
    discardShot,
  };
}

export type CameraSession = ReturnType<typeof useCameraSession>;
