import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isEqualValue } from '@/domain/changes';
import type { RecordMetadata } from '@/domain/entities';
import { useAccount } from '@/hooks/useAccount';

import { PinnedNotice } from './PinnedNotice';

interface RemoteEditNoticeProps {
  title: string;
  record: RecordMetadata | undefined;
  isDirty: boolean;
  onShowTheirs(): unknown;
}

/** Appears when another user has changed `record` since its form became dirty. */
export function RemoteEditNotice({ title, record, isDirty, onShowTheirs }: RemoteEditNoticeProps) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [pristineRecord, setPristineRecord] = useState(record);
  if (!isDirty && record !== pristineRecord) setPristineRecord(record);

  const isByColleague = record !== undefined && record.updatedBy !== user.id;
  if (!isDirty || !isByColleague || isEqualValue(record, pristineRecord)) return null;
  return (
    <PinnedNotice
      icon="users"
      title={title}
      message={t('survey.form.changedMessage')}
      action={{ label: t('survey.form.showTheirs'), onPress: onShowTheirs }}
    />
  );
}
