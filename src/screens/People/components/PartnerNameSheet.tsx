import { useTranslation } from 'react-i18next';

import { createPartnerCompany, renamePartnerCompany } from '@/api/people';
import { useRequestForm } from '@/components/account/useRequestForm';
import { FormTextField } from '@/components/shared/form/FormField';
import { partnerCompanySchema } from '@/domain/accountSchemas';
import type { Company } from '@/domain/entities';
import { useAccount } from '@/hooks/useAccount';
import { storeCompany } from '@/repositories/directory';

import { FormSheet } from './FormSheet';

interface PartnerNameSheetProps {
  /** The company to rename. Without one, the sheet adds a company. */
  company?: Company;
  onSaved?(company: Company): void;
  onClose(): void;
}

export function PartnerNameSheet({ company, onSaved, onClose }: PartnerNameSheetProps) {
  const { t } = useTranslation();
  const { api, context } = useAccount();
  const form = useRequestForm({
    operation: 'people.savePartner',
    schema: partnerCompanySchema,
    defaultValues: { name: company?.name ?? '' },
    async send({ name }) {
      const savedCompany = company
        ? await renamePartnerCompany(api.http, company.id, name)
        : await createPartnerCompany(api.http, name);
      storeCompany(context, savedCompany);
      onClose();
      onSaved?.(savedCompany);
    },
  });

  return (
    <FormSheet
      title={t(company ? 'people.partners.rename' : 'people.partners.add')}
      submitLabel={t(company ? 'action.save' : 'action.add')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('people.partners.name')}
        icon="truck"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
