import { useTranslation } from 'react-i18next';

import type { MemberRole } from '@/api/people';
import { SegmentedField } from '@/components/shared/form/SegmentedField';

const MEMBER_ROLES: MemberRole[] = ['surveyor', 'admin'];

interface RoleFieldProps {
  value: MemberRole;
  onChange(role: MemberRole): void;
  /** Disables the field and replaces the description of the role. */
  disabledReason?: string;
}

export function RoleField({ value, onChange, disabledReason }: RoleFieldProps) {
  const { t } = useTranslation();
  return (
    <SegmentedField
      label={t('people.role')}
      options={MEMBER_ROLES.map((role) => ({ value: role, label: t(`role.${role}`) }))}
      value={value}
      hint={disabledReason ?? t(`people.roleDescription.${value}`)}
      disabled={disabledReason !== undefined}
      onChange={onChange}
    />
  );
}
