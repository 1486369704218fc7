import { useTranslation } from 'react-i18next';

import type { PartSurveyState } from '../hooks/usePartSurvey';
import { PinnedNotice } from './PinnedNotice';
import { RemoteEditNotice } from './RemoteEditNotice';

export function PartNotices({ survey }: { survey: PartSurveyState }) {
  const { t } = useTranslation();
  const { part, isDirty, isDeleted, isReadOnly, confirmDiscard } = survey;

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
  return (
    <RemoteEditNotice
      title={t('survey.form.changedTitle')}
      record={part}
      isDirty={isDirty}
      onShowTheirs={confirmDiscard}
    />
  );
}
