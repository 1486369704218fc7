import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import type { Part } from '@/domain/entities';

export function PlannedActionBadge({
  part,
}: {
  part: Pick<Part, 'plannedAction' | 'sampleCount'>;
}) {
  const { t } = useTranslation();
  return part.plannedAction === 'sample' ? (
    <Badge
      tone="accent"
      icon="droplet"
      label={t('plan.sampleCount', { count: part.sampleCount })}
    />
  ) : (
    <Badge icon="eye" label={t('evidence.visual')} />
  );
}
