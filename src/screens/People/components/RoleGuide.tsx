import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { SectionHeader } from '@/components/shared/SectionHeader';
import type { Role } from '@/domain/entities';

import { ROLE_TONES } from './Avatar';
import { ListCard } from './ListCard';

const ROLE_ICONS: Record<Role, IconName> = {
  admin: 'shield',
  surveyor: 'clipboard',
  partner: 'truck',
};

/** Says what each of `roles` may do. */
export function RoleGuide({ roles }: { roles: readonly Role[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('people.roleGuide')} />
      <ListCard>
        {roles.map((role) => (
          <ListRow
            key={role}
            icon={ROLE_ICONS[role]}
            tone={ROLE_TONES[role]}
            title={t(`role.${role}`)}
            subtitle={t(`people.roleDescription.${role}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
