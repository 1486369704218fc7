import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/camera/ActionTile';
import { PartPhotos } from '@/components/camera/PartPhotos';
import { PartPosition } from '@/components/drawing/PartPosition';
import { Card } from '@/components/shared/Card';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { FormTextField } from '@/components/shared/form/FormField';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/theme';

import type { PartSurveyState } from '../hooks/usePartSurvey';
import { FindingActions } from './FindingActions';
import { InspectionSection } from './InspectionSection';
import { JudgementSection } from './JudgementSection';
import { MaterialSection } from './MaterialSection';
import { PartNotices } from './PartNotices';
import { SurveyStamp } from './SurveyStamp';

interface PartSurveyFormProps {
  survey: PartSurveyState;
  hasTwoColumns: boolean;
  /** True inside a card, where the form needs no cards of its own. */
  isOnSurface?: boolean;
}

export function PartSurveyForm({ survey, hasTwoColumns, isOnSurface }: PartSurveyFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { part, form, control, scroller, isReadOnly, isDeleted } = survey;
  const isMediaReadOnly = isReadOnly || isDeleted;
  const Section = isOnSurface ? View : Card;

  const { projectId, materialCategory } = part;
  const sectionProps = { form, projectId, materialCategory, isReadOnly };
  const positionField = (
    <FieldFrame label={t('map.position.title')}>
      <PartPosition part={part} isReadOnly={isMediaReadOnly} />
    </FieldFrame>
  );

  // Both layouts share one tree, so that a field keeps the focus when the device is rotated.
  return (
    <>
      <PartNotices survey={survey} />
      <ScrollColumn scroller={scroller} contentStyle={isOnSurface && layout.fullWidth}>
        {!hasTwoColumns && (
          <Section style={!isOnSurface && styles.photoCard}>
            <PartPhotos part={part} isReadOnly={isMediaReadOnly}>
              {!isMediaReadOnly && (
                <ActionTile
                  icon="map-pin"
                  label={t('survey.form.plot')}
                  onPress={() => navigation.navigate('DrawingPlot', { projectId, partId: part.id })}
                />
              )}
            </PartPhotos>
          </Section>
        )}
        <Section style={hasTwoColumns ? styles.columns : styles.stack}>
          <View style={[styles.stack, hasTwoColumns && styles.mainColumn]}>
            <JudgementSection {...sectionProps} />
            <MaterialSection {...sectionProps} />
            <InspectionSection {...sectionProps} />
          </View>
          <View style={[styles.stack, hasTwoColumns && styles.sideColumn]}>
            {hasTwoColumns && (
              <FieldFrame label={t('survey.form.photos')}>
                <PartPhotos part={part} isReadOnly={isMediaReadOnly} layout="grid" />
              </FieldFrame>
            )}
            {hasTwoColumns && positionField}
            <FormTextField
              control={control}
              name="notes"
              label={t('partField.notes')}
              multiline
              disabled={isReadOnly}
            />
            {!hasTwoColumns && positionField}
            {!isMediaReadOnly && <FindingActions survey={survey} isCompact={hasTwoColumns} />}
          </View>
        </Section>
        <SurveyStamp part={part} />
      </ScrollColumn>
    </>
  );
}

const styles = StyleSheet.create({
  photoCard: { padding: spacing.md },
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.lg + spacing.xs },
  mainColumn: { flex: 3 },
  sideColumn: { flex: 2 },
});
