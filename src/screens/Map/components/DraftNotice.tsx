import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import type { Drawing } from '@/domain/entities';

import { useHasMapDraft } from '../hooks/useMapDraft';

/** Points to shapes that were left unsaved when the app closed. */
export function DraftNotice({ drawing, onOpen }: { drawing: Drawing; onOpen(): void }) {
  const { t } = useTranslation();
  if (!useHasMapDraft(drawing)) return null;
  return (
    <Notice
      icon="edit-3"
      title={t('map.tab.draft')}
      action={{ label: t('action.open'), onPress: onOpen }}
    />
  );
}
