import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/form/TextField';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { Text } from '@/components/shared/Text';
import { ARCHIVE_RETENTION_DAYS } from '@/domain/limits';
import { normalizeText } from '@/domain/text';
import { colors } from '@/theme/theme';

interface DeleteProjectSheetProps {
  projectName: string;
  onDelete(): void;
  onClose(): void;
}

export function DeleteProjectSheet({ projectName, onDelete, onClose }: DeleteProjectSheetProps) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const isConfirmed = normalizeText(typedName) === normalizeText(projectName);
  return (
    <Sheet
      title={t('projects.deletion.title')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('projects.deletion.action')}
          disabled={!isConfirmed}
          onPress={onDelete}
        />
      }
    >
      <Text color={colors.textSecondary}>
        {t('projects.deletion.message', { days: ARCHIVE_RETENTION_DAYS })}
      </Text>
      <Notice
        title={t('projects.deletion.retentionTitle')}
        message={t('projects.deletion.retentionMessage')}
      />
      <TextField
        label={t('projects.deletion.nameLabel')}
        hint={projectName}
        autoCorrect={false}
        value={typedName}
        onChange={setTypedName}
      />
    </Sheet>
  );
}
