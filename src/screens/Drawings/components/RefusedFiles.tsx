import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';

import type { RefusedFile } from '../import/stageFiles';

export function RefusedFiles({ files }: { files: RefusedFile[] }) {
  const { t } = useTranslation();
  return files.map(({ name, reason }, index) => (
    <Notice
      key={index}
      tone="danger"
      icon={reason === 'passwordProtected' ? 'lock' : 'alert-triangle'}
      title={name}
      message={t(`drawings.import.error.${reason}`)}
    />
  ));
}
