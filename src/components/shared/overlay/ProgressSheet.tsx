import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ProgressSheetProps {
  title: string;
  message: string;
  fraction: number;
  onCancel(): void;
}

/** Shows the progress of long work. Only its Cancel button closes it. */
export function ProgressSheet({ title, message, fraction, onCancel }: ProgressSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      footer={<Button variant="secondary" label={t('action.cancel')} onPress={onCancel} />}
    >
      <ProgressBar fraction={fraction} label={title} />
      <Text variant="caption">{message}</Text>
    </Sheet>
  );
}
