import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { ActionSheet } from '@/components/shared/overlay/ActionSheet';
import type { OpenPartCounts } from '@/repositories/reportData';

/** Returns undefined when every part is surveyed and plotted. */
export function formatOpenParts(
  t: TFunction,
  { unsurveyedCount, unplottedCount }: OpenPartCounts,
): string | undefined {
  if (unsurveyedCount > 0 && unplottedCount > 0)
    return t('reports.warning.both', { unsurveyedCount, count: unplottedCount });
  if (unsurveyedCount > 0) return t('reports.warning.unsurveyed', { count: unsurveyedCount });
  return unplottedCount > 0 ? t('reports.warning.unplotted', { count: unplottedCount }) : undefined;
}

interface OpenPartsNoticeProps {
  projectId: string;
  counts: OpenPartCounts;
}

/** Warns of unsurveyed and unplotted parts and links to them. */
export function OpenPartsNotice({ projectId, counts }: OpenPartsNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { unsurveyedCount, unplottedCount } = counts;
  const title = formatOpenParts(t, counts);
  if (!title) return null;

  function showParts(filter: 'unsurveyed' | 'unplotted'): void {
    navigation.navigate('ProjectDetail', { projectId, screen: 'Survey', params: { filter } });
  }

  function handleShow(): void {
    if (unsurveyedCount === 0) showParts('unplotted');
    else if (unplottedCount === 0) showParts('unsurveyed');
    else setIsMenuOpen(true);
  }

  return (
    <>
      <Notice
        title={title}
        message={t('reports.warning.message')}
        action={{ label: t('action.show'), onPress: handleShow }}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('reports.warning.menuTitle')}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: 'clipboard',
              label: t('reports.warning.unsurveyed', { count: unsurveyedCount }),
              onPress: () => showParts('unsurveyed'),
            },
            {
              icon: 'map-pin',
              label: t('reports.warning.unplotted', { count: unplottedCount }),
              onPress: () => showParts('unplotted'),
            },
          ]}
        />
      )}
    </>
  );
}
