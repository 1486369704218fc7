import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { FooterBar } from '@/components/shared/FooterBar';
import { FormTextField } from '@/components/shared/form/FormField';
import { Notice } from '@/components/shared/Notice';
import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import { clientSchema, getClientValues } from '@/domain/client';
import type { Client } from '@/domain/entities';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRecord } from '@/hooks/useRecord';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { ScreenProps } from '@/navigation/stack';
import { listClients } from '@/repositories/clients';
import { deleteRecord } from '@/repositories/records';
import { saveRecord } from '@/repositories/saveRecord';
import { layout } from '@/theme/layout';

export function ClientEditorScreen({ navigation, route }: ScreenProps<'ClientEditor'>) {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const { context } = useAccount();
  const confirm = useConfirm();
  const client = useLastDefined(useRecord('client', clientId));
  const projectCount =
    useLiveQuery(['client', 'project'], listClients, []).find(({ id }) => id === clientId)
      ?.projectCount ?? 0;
  const { control, scroller, submit, discardChanges } = useRecordForm({
    draftKey: `client:${clientId ?? 'new'}`,
    record: client,
    schema: clientSchema,
    getValues: getClientValues,
    save: (fields, opened) => saveRecord(context, 'client', opened, fields),
  });

  const deleteClient = useAction('client.delete', async (current: Client) => {
    const isConfirmed = await confirm({
      title: t('clients.deleteTitle', { name: current.name }),
      message: t('clients.deleteMessage'),
      confirmLabel: t('action.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteRecord(context, 'client', current);
    discardChanges();
    navigation.goBack();
  });
  if (clientId && !client) return <UnavailableScreen />;

  return (
    <Screen title={t(clientId ? 'clients.edit' : 'clients.new')} subtitle={client?.name}>
      <ScrollColumn scroller={scroller}>
        <Card>
          <FormTextField control={control} name="name" label={t('clientField.name')} />
          <FormTextField
            control={control}
            name="contactName"
            label={t('clientField.contactName')}
            isOptional
          />
          <FormTextField
            control={control}
            name="phone"
            label={t('clientField.phone')}
            isOptional
            inputMode="tel"
          />
          <FormTextField
            control={control}
            name="address"
            label={t('clientField.address')}
            isOptional
          />
        </Card>
        {projectCount > 0 && (
          <Notice tone="accent" icon="info" title={t('clients.inUse', { count: projectCount })} />
        )}
        {client && projectCount === 0 && (
          <Button
            variant="dangerLink"
            icon="trash-2"
            label={t('clients.delete')}
            onPress={() => deleteClient.run(client)}
          />
        )}
      </ScrollColumn>
      <FooterBar>
        <Button
          label={t('clients.save')}
          onPress={() => submit(() => navigation.goBack())}
          style={layout.fill}
        />
      </FooterBar>
    </Screen>
  );
}
