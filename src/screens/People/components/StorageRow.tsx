import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import { LOW_STORAGE_BYTES } from '@/domain/limits';
import { useAccount } from '@/hooks/useAccount';
import { formatByteSize } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { useServices } from '@/platform/ServicesContext';

type StorageUsage = { usedBytes: number; freeBytes: number } | 'loading' | 'failed';

export function StorageRow() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { files, reporter } = useServices();
  const directory = useAccount().fileTransfers.getAccountDirectory();
  const [usage, setUsage] = useState<StorageUsage>('loading');

  useEffect(() => {
    Promise.all([files.getDirectorySize(directory), files.getFreeBytes()]).then(
      ([usedBytes, freeBytes]) => setUsage({ usedBytes, freeBytes }),
      (error: unknown) => {
        reporter.recordError(error, 'account.measureStorage');
        setUsage('failed');
      },
    );
  }, [files, reporter, directory]);

  const title = t('people.account.storage');
  if (usage === 'loading' || usage === 'failed') {
    const subtitle = t(usage === 'loading' ? 'state.loading' : 'people.account.storageFailed');
    return <ListRow icon="hard-drive" title={title} subtitle={subtitle} />;
  }
  const isLow = usage.freeBytes < LOW_STORAGE_BYTES;
  const size = formatByteSize(language, usage.freeBytes);
  return (
    <ListRow
      icon="hard-drive"
      tone={isLow ? 'warning' : 'accent'}
      title={title}
      subtitle={t(isLow ? 'people.account.storageLow' : 'people.account.storageFree', { size })}
      trailing={<Text variant="strong">{formatByteSize(language, usage.usedBytes)}</Text>}
    />
  );
}
