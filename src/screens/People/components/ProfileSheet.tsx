import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { updateProfile } from '@/api/people';
import { DisplayNameField, QualificationField } from '@/components/account/AccountFields';
import { useRequestForm } from '@/components/account/useRequestForm';
import { profileSchema } from '@/domain/accountSchemas';
import { useAccount } from '@/hooks/useAccount';
import { storeUser } from '@/repositories/directory';

import { FormSheet } from './FormSheet';

export function ProfileSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { user, api, context } = useAccount();
  const form = useRequestForm({
    operation: 'account.updateProfile',
    schema: profileSchema,
    defaultValues: { displayName: user.displayName, qualificationNo: user.qualificationNo ?? '' },
    async send(profile) {
      storeUser(context, await updateProfile(api.http, profile));
      toast.success(t('form.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('people.account.profile')}
      submitLabel={t('action.save')}
      form={form}
      onClose={onClose}
    >
      <DisplayNameField control={form.control} name="displayName" />
      <QualificationField control={form.control} name="qualificationNo" />
    </FormSheet>
  );
}
