import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/overlay/Sheet';
import type { PartOutline } from '@/domain/findings';
import { canDeletePartOrDrawing } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';

import { useDeleteParts } from '../hooks/useDeleteParts';
import type { PartTarget } from '../partTarget';
import type { PartGroup } from '../planRows';
import { CopyGroupSheet } from './CopyGroupSheet';
import { RenameGroupSheet } from './RenameGroupSheet';

interface GroupMenuProps {
  projectId: string;
  group: PartGroup;
  planParts: PartOutline[];
  onAddPart(target: PartTarget): void;
  onAddRooms(floor: string): void;
  onClose(): void;
}

/** The actions on a whole room or floor. */
export function GroupMenu({
  projectId,
  group,
  planParts,
  onAddPart,
  onAddRooms,
  onClose,
}: GroupMenuProps) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const deleteParts = useDeleteParts(projectId);
  const [step, setStep] = useState<'menu' | 'copy' | 'rename'>('menu');
  const { kind, floor, name, parts } = group;

  if (step === 'copy')
    return (
      <CopyGroupSheet projectId={projectId} group={group} planParts={planParts} onClose={onClose} />
    );
  if (step === 'rename')
    return <RenameGroupSheet group={group} planParts={planParts} onClose={onClose} />;

  function addToGroup() {
    onClose();
    if (kind === 'room') onAddPart({ floor, room: name });
    else onAddRooms(floor);
  }

  const title = kind === 'room' ? `${floor} ${name}` : floor;
  return (
    <Sheet
      layout="rows"
      title={title}
      subtitle={t('plan.partCount', { count: parts.length })}
      onClose={onClose}
    >
      <ListRow
        icon="plus"
        title={t(kind === 'room' ? 'plan.addPartHere' : 'plan.addRoomHere')}
        onPress={addToGroup}
      />
      <ListRow icon="copy" title={t(`plan.${kind}.copy`)} onPress={() => setStep('copy')} />
      <ListRow icon="edit-2" title={t(`plan.${kind}.rename`)} onPress={() => setStep('rename')} />
      {parts.every((part) => canDeletePartOrDrawing(user, part)) && (
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t(`plan.${kind}.delete`)}
          onPress={() => deleteParts(title, parts, onClose)}
        />
      )}
    </Sheet>
  );
}
