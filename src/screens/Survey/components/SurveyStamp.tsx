import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/shared/Text';
import type { Part } from '@/domain/entities';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { formatDateTime } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { useServices } from '@/platform/ServicesContext';
import { getUser } from '@/repositories/directory';

/** Who surveyed `part` and when. A partner does not receive the names of other partners' users. */
export function SurveyStamp({ part: { surveyedBy, surveyedAt } }: { part: Part }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { clock } = useServices();
  const name = useLiveQuery(
    ['user'],
    (database) => surveyedBy && getUser(database, surveyedBy)?.displayName,
    [surveyedBy],
  );
  if (!surveyedAt) return null;
  const date = formatDateTime(language, surveyedAt, clock.now());
  return (
    <Text variant="caption" style={styles.stamp}>
      {name ? t('survey.form.surveyedBy', { name, date }) : t('survey.form.surveyedAt', { date })}
    </Text>
  );
}

const styles = StyleSheet.create({
  stamp: { textAlign: 'center' },
});
