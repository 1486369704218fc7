import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { isReplacement } from '@/domain/bulkEdit';
import type { FindingChange } from '@/domain/findings';

interface BulkSaveFooterProps {
  changes: FindingChange[];
  disabled?: boolean;
  onSave(): void;
}

/** The button of a bulk action, with a warning when the action would replace existing findings. */
export function BulkSaveFooter({ changes, disabled, onSave }: BulkSaveFooterProps) {
  const { t } = useTranslation();
  const count = changes.length;
  const replacedCount = changes.filter(isReplacement).length;
  return (
    <>
      {replacedCount > 0 && <Notice title={t('survey.bulk.replaces', { count: replacedCount })} />}
      <Button
        label={count > 0 ? t('survey.bulk.update', { count }) : t('survey.bulk.nothingToChange')}
        disabled={disabled || count === 0}
        onPress={onSave}
      />
    </>
  );
}
