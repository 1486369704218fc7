import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadStatus } from '@/components/files/useUploadStatus';
import { ActionSheet } from '@/components/shared/overlay/ActionSheet';
import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import type { Drawing } from '@/domain/entities';
import { canDeletePartOrDrawing } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import {
  countDrawingContents,
  listDrawingFileKeys,
  listMissingFileKeys,
} from '@/repositories/drawings';
import { deleteRecord } from '@/repositories/records';

import { describeDrawing } from './DrawingCard';

interface DrawingActionsProps {
  drawing: Drawing;
  isReadOnly: boolean;
  onOpen(): void;
  onDownload(): void;
  onRename(): void;
  onClose(): void;
}

/** The menu of one drawing. */
export function DrawingActions({
  drawing,
  isReadOnly,
  onOpen,
  onDownload,
  onRename,
  onClose,
}: DrawingActionsProps) {
  const { t } = useTranslation();
  const { context, user } = useAccount();
  const confirm = useConfirm();
  const upload = useUploadStatus(listDrawingFileKeys(drawing));
  const [isAvailable] = useState(
    () => listMissingFileKeys(context.database, [drawing]).length === 0,
  );
  const canDelete = canDeletePartOrDrawing(user, drawing);

  const deleteDrawing = useAction('drawing.delete', async () => {
    const { plotCount, shapeCount } = countDrawingContents(context.database, drawing);
    const counts = {
      plots: t('drawings.plotCount', { count: plotCount }),
      shapes: t('drawings.shapeCount', { count: shapeCount }),
    };
    const isConfirmed = await confirm({
      title: t('drawings.deleteTitle', { name: drawing.name }),
      message:
        plotCount + shapeCount > 0
          ? t('drawings.deleteMessage', counts)
          : t('drawings.deleteUnusedMessage'),
      confirmLabel: t('action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteRecord(context, 'drawing', drawing);
  });

  return (
    <ActionSheet
      title={drawing.name}
      subtitle={describeDrawing(t, drawing)}
      onClose={onClose}
      actions={[
        { icon: 'maximize-2', label: t('action.open'), onPress: onOpen },
        !isAvailable && {
          icon: 'download-cloud',
          label: t('drawings.download'),
          onPress: onDownload,
        },
        upload.status === 'failed' && {
          icon: 'upload-cloud',
          label: t('drawings.retryUpload'),
          onPress: upload.retry,
        },
        !isReadOnly && {
          icon: 'edit-2',
          label: t('drawings.rename'),
          description: t('drawings.renameDescription'),
          onPress: onRename,
        },
        !isReadOnly && {
          icon: 'trash-2',
          label: t('action.delete'),
          description: canDelete ? undefined : t('drawings.deleteForbidden'),
          isDestructive: true,
          disabled: !canDelete,
          onPress: deleteDrawing.run,
        },
      ]}
    />
  );
}
