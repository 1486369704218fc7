import { useTranslation } from 'react-i18next';

import { TileField } from '@/components/shared/form/TileField';
import type { ProjectStatus } from '@/domain/entities';
import { ACTIVE_PROJECT_STATUSES } from '@/domain/project';
import { PROJECT_STATUS_APPEARANCE } from '@/theme/appearance';

interface StatusFieldProps {
  value: ProjectStatus;
  onChange(status: ProjectStatus): void;
}

export function StatusField({ value, onChange }: StatusFieldProps) {
  const { t } = useTranslation();
  return (
    <TileField<ProjectStatus>
      label={t('projectField.status')}
      columnCount={2}
      value={value}
      onChange={onChange}
      options={ACTIVE_PROJECT_STATUSES.map((status) => ({
        ...PROJECT_STATUS_APPEARANCE[status],
        value: status,
        label: t(`projectStatus.${status}`),
      }))}
    />
  );
}
