import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import type { Part } from '@/domain/entities';
import { isSurveyed } from '@/domain/findings';
import { spacing } from '@/theme/theme';

import { useBulkEdit } from '../hooks/useBulkEdit';
import type { PartSurveyState } from '../hooks/usePartSurvey';
import { SameMaterialSheet } from './SameMaterialSheet';
import { UndoBar } from './UndoBar';

/** What can be done with a judgement once it is chosen: copy it to other parts, or withdraw it. */
export function FindingActions({
  survey,
  isCompact,
}: {
  survey: PartSurveyState;
  isCompact: boolean;
}) {
  const { t } = useTranslation();
  const { form, control, submit } = survey;
  const judgement = useWatch({ control, name: 'judgement' });
  const [source, setSource] = useState<Part>();
  const bulkEdit = useBulkEdit(() => setSource(undefined));
  if (!isSurveyed({ judgement })) return null;

  function openSameMaterial(saved: Part): void {
    Keyboard.dismiss();
    setSource(saved);
  }

  function resetJudgement(): void {
    form.setValue('judgement', 'unsurveyed');
    form.setValue('level', null);
    form.setValue('evidence', null);
  }

  return (
    <View style={styles.actions}>
      <UndoBar bulkEdit={bulkEdit} />
      <Button
        variant="tinted"
        icon="copy"
        isCompact={isCompact}
        label={t('survey.sameMaterial.title')}
        onPress={() => void submit(openSameMaterial)}
      />
      <Text variant="caption" style={styles.hint}>
        {t('survey.sameMaterial.hint')}
      </Text>
      <Button
        variant="link"
        icon="rotate-ccw"
        isCompact
        label={t('survey.form.resetJudgement')}
        onPress={resetJudgement}
      />
      {source && (
        <SameMaterialSheet
          source={source}
          onSave={bulkEdit.save}
          onClose={() => setSource(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  hint: { textAlign: 'center' },
});
