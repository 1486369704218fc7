import { useTranslation } from 'react-i18next';

import type { PartSurveyState } from '../hooks/usePartSurvey';
import { OutdatedFormNotice } from './OutdatedFormNotice';
import { PinnedNotice } from './PinnedNotice';

export function PartNotices({ survey }: { survey: PartSurveyState }) {
  const { t } = useTranslation();
  const { part, isOutdated, isDeleted, isReadOnly, confirmDiscard } = survey;

  if (isReadOnly) return <PinnedNotice tone="neutral" icon="lock" title={t('survey.readOnly')} />;
  if (isDeleted) {
    return (
      <PinnedNotice
        icon="trash-2"
        title={t('survey.form.deletedTitle')}
        message={t('survey.form.deletedMessage')}
      />
    );
  }
  if (!isOutdated) return null;
  return (
    <OutdatedFormNotice
      record={part}
      colleagueTitle={t('survey.form.changedTitle')}
      onShowLatest={confirmDiscard}
    />
  );
}
