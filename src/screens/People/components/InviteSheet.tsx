import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { createInvitation, type MemberRole } from '@/api/people';
import { EmailField } from '@/components/account/AccountFields';
import { useRequestForm } from '@/components/account/useRequestForm';
import { SegmentedField } from '@/components/shared/form/SegmentedField';
import { emailSchema } from '@/domain/accountSchemas';
import { useAccount } from '@/hooks/useAccount';
import { LANGUAGES } from '@/i18n/i18n';
import { useLanguage } from '@/i18n/LanguageProvider';

import { useCompanyName } from '../hooks/useCompanyName';
import { FormSheet } from './FormSheet';
import { RoleField } from './RoleField';

interface InviteSheetProps {
  companyId: string;
  onInvited(): void;
  onClose(): void;
}

export function InviteSheet({ companyId, onInvited, onClose }: InviteSheetProps) {
  const { t } = useTranslation();
  const { user, api } = useAccount();
  const companyName = useCompanyName(companyId);
  const [language, setLanguage] = useState(useLanguage().language);
  const [memberRole, setMemberRole] = useState<MemberRole>('surveyor');
  const isOwnCompany = companyId === user.companyId;

  const form = useRequestForm({
    operation: 'people.invite',
    schema: emailSchema,
    defaultValues: { email: '' },
    async send({ email }) {
      const role = isOwnCompany ? memberRole : 'partner';
      await createInvitation(api.http, { email, role, companyId, language });
      toast.success(t('people.invite.created', { email }));
      onInvited();
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(isOwnCompany ? 'people.members.invite' : 'people.partners.invite')}
      subtitle={companyName}
      submitLabel={t('people.invite.submit')}
      form={form}
      onClose={onClose}
    >
      <EmailField
        control={form.control}
        name="email"
        hint={t('people.invite.emailHint')}
        autoComplete="off"
        autoFocus
      />
      {isOwnCompany && <RoleField value={memberRole} onChange={setMemberRole} />}
      <SegmentedField
        label={t('people.invite.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`people.languageName.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
    </FormSheet>
  );
}
