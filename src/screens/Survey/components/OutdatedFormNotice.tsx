import { useTranslation } from 'react-i18next';

import type { RecordMetadata } from '@/domain/entities';
import { useAccount } from '@/hooks/useAccount';

import { PinnedNotice } from './PinnedNotice';

interface OutdatedFormNoticeProps {
  record: RecordMetadata;
  /** The title for an edit by another user. */
  colleagueTitle: string;
  onShowLatest(): unknown;
}

/** Says that `record` changed under unsaved input, by a colleague or by the user's own bulk edit. */
export function OutdatedFormNotice({
  record,
  colleagueTitle,
  onShowLatest,
}: OutdatedFormNoticeProps) {
  const { t } = useTranslation();
  const isByColleague = record.updatedBy !== useAccount().user.id;
  return (
    <PinnedNotice
      icon={isByColleague ? 'users' : 'refresh-cw'}
      title={isByColleague ? colleagueTitle : t('survey.form.outdatedTitle')}
      message={t(isByColleague ? 'survey.form.changedMessage' : 'survey.form.outdatedMessage')}
      action={{ label: t('survey.form.showLatest'), onPress: onShowLatest }}
    />
  );
}
