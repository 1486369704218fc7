import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import { Text } from '@/components/shared/Text';
import type { FieldValues, NotSentEntry } from '@/domain/changes';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { canResend, discardEntry, resendEntry } from '@/repositories/notSent';
import { getEntryFile } from '@/repositories/pendingWork';
import { spacing } from '@/theme/theme';

import { describeEnteredValues, formatTime } from '../fieldText';
import { listFixableFields } from '../fixableFields';
import { useShareEntries } from '../hooks/useShareEntries';
import { useWording } from '../hooks/useWording';
import { formatReason } from '../notSentText';
import { formatRecordTitle, joinLabels } from '../recordLabels';
import { FixEntrySheet } from './FixEntrySheet';
import { RecordHeading } from './RecordHeading';
import { ValueList } from './ValueList';

export function NotSentCard({ entry }: { entry: NotSentEntry }) {
  const wording = useWording();
  const { t, context } = wording;
  const confirm = useConfirm();
  const { shareValues, shareFile } = useShareEntries();
  const [isFixing, setIsFixing] = useState(false);
  const { entity, subject, payload } = entry;
  const isResendable = useLiveQuery(
    [entity, 'project', 'part', 'drawing'],
    (database) => canResend(database, entry),
    [entry],
  );
  const fixableFields = listFixableFields(wording, entry);
  const isFixable = fixableFields.length > 0;
  const file = getEntryFile(context.database, entry);

  const resend = useAction('notSent.resend', (fixedValues?: FieldValues) => {
    resendEntry(context, entry, fixedValues);
    toast.success(t('sync.notSent.resent'));
  });

  const discard = useAction('notSent.discard', async () => {
    const isConfirmed = await confirm({
      title: t('sync.notSent.discardTitle'),
      message: t('sync.notSent.discardMessage', { title: formatRecordTitle(t, entity, subject) }),
      confirmLabel: t('action.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardEntry(context, entry);
  });

  return (
    <Card style={styles.card}>
      <RecordHeading entity={entity} subject={subject} values={payload} />
      <Notice title={formatReason(t, entry)} />
      <Text variant="label">
        {joinLabels([t(`sync.operation.${entry.op}`), formatTime(wording, entry.editedAt)])}
      </Text>
      <ValueList fields={describeEnteredValues(wording, entity, payload)} />
      <View style={styles.buttons}>
        {isResendable && (
          <Button
            isCompact
            label={t(isFixable ? 'sync.notSent.fix' : 'sync.notSent.resend')}
            onPress={() => (isFixable ? setIsFixing(true) : void resend.run())}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          icon="share"
          label={t('action.share')}
          onPress={() => void (file ? shareFile(file) : shareValues([entry]))}
        />
        <Button isCompact variant="dangerLink" label={t('action.discard')} onPress={discard.run} />
      </View>
      {isFixing && (
        <FixEntrySheet
          entry={entry}
          fields={fixableFields}
          onSubmit={resend.run}
          onClose={() => setIsFixing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
