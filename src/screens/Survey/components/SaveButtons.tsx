import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';

import type { PartSurveyState } from '../hooks/usePartSurvey';

export function SaveButtons({ survey }: { survey: PartSurveyState }) {
  const { t } = useTranslation();
  return (
    <>
      <Button variant="secondary" label={t('action.save')} onPress={survey.save} />
      <Button
        label={t('survey.form.saveAndNext')}
        trailingIcon="arrow-right"
        onPress={survey.saveAndOpenNext}
        style={styles.main}
      />
    </>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, maxWidth: 320 },
});
