import { Badge } from '@/components/shared/Badge';
import { ListRow } from '@/components/shared/ListRow';
import { describeSubject, type PendingRecord } from '@/repositories/pendingWork';

import { formatTime } from '../fieldText';
import { useWording } from '../hooks/useWording';
import { ENTITY_ICONS, formatRecordContext, formatRecordTitle } from '../recordLabels';

export function PendingRow({ record }: { record: PendingRecord }) {
  const wording = useWording();
  const { t, context } = wording;
  const { entity, op } = record;
  const subject = describeSubject(context.database, record);
  return (
    <ListRow
      icon={ENTITY_ICONS[entity]}
      title={formatRecordTitle(t, entity, subject)}
      subtitle={[formatRecordContext(t, entity, subject), formatTime(wording, record.editedAt)]
        .filter(Boolean)
        .join('\n')}
      trailing={
        <Badge label={t(`sync.operation.${op}`)} tone={op === 'delete' ? 'danger' : 'neutral'} />
      }
    />
  );
}
