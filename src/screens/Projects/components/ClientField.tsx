import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/shared/form/PickerField';
import { SearchPickerSheet } from '@/components/shared/overlay/SearchPickerSheet';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listClients } from '@/repositories/clients';
import { createRecord } from '@/repositories/records';

interface ClientFieldProps {
  name: string;
  value: string | null;
  error?: string;
  onChange(clientId: string): void;
}

export function ClientField({ name, value, error, onChange }: ClientFieldProps) {
  const { t } = useTranslation();
  const { context } = useAccount();
  const clients = useLiveQuery(['client'], listClients, []);
  const [isOpen, setIsOpen] = useState(false);
  const createClient = useAction('client.create', (clientName: string) => {
    onChange(
      createRecord(context, 'client', {
        name: clientName,
        contactName: null,
        phone: null,
        address: null,
      }).id,
    );
  });
  const label = t('projectField.clientId');
  return (
    <>
      <PickerField
        name={name}
        label={label}
        error={error}
        text={clients.find(({ id }) => id === value)?.name ?? null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchPickerSheet
          title={label}
          placeholder={t('clients.searchOrCreate')}
          emptyMessage={t('clients.pickerEmpty')}
          options={clients.map((client) => ({
            value: client.id,
            label: client.name,
            description: client.contactName,
          }))}
          value={value}
          getCreateLabel={(text) => t('clients.createNamed', { name: text })}
          onSelect={onChange}
          onCreate={createClient.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
