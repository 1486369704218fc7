import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { FooterBar } from '@/components/shared/FooterBar';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import type { Project } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import {
  createLabResultSchema,
  getLabResultValues,
  getNewLabResultValues,
  planLabResult,
} from '@/domain/labResults';
import { isProjectReadOnly } from '@/domain/permissions';
import { listMaterials, type SampleGroup } from '@/domain/samples';
import { useAccount } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecord';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { ScreenProps } from '@/navigation/stack';
import { formatProjectKey } from '@/repositories/localValues';
import { listProjectRecords } from '@/repositories/records';
import { saveLabResult } from '@/repositories/samples';
import { OutdatedFormNotice } from '@/screens/Survey/components/OutdatedFormNotice';
import { PinnedNotice } from '@/screens/Survey/components/PinnedNotice';
import { useSampleGroups } from '@/screens/Survey/hooks/useSampleGroups';
import { layout } from '@/theme/layout';

import { LabResultFields } from './components/LabResultFields';
import { LinkedParts } from './components/LinkedParts';
import { RemoveResultButton } from './components/RemoveResultButton';
import { describeSample } from './describeSample';

export function LabResultScreen({ route }: ScreenProps<'LabResult'>) {
  const { projectId, sampleId } = route.params;
  const project = useRecord('project', projectId);
  const group = useSampleGroups(projectId).find((candidate) => candidate.sampleId === sampleId);
  if (!project) return <UnavailableScreen />;
  return (
    <LabResultEditor
      key={sampleId}
      project={project}
      group={group ?? { sampleId, parts: [], sample: undefined }}
    />
  );
}

function LabResultEditor({
  project,
  group,
}: {
  project: Project;
  group: SampleGroup<PartOutline>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { context } = useAccount();
  const { sampleId, sample, parts } = group;
  const projectId = project.id;
  const isReadOnly = isProjectReadOnly(project);

  const { control, scroller, isOutdated, submit, confirmDiscard, discardChanges } = useRecordForm({
    draftKey: formatProjectKey(projectId, `labResult:${sampleId}`),
    record: sample,
    getValues: (record) =>
      record
        ? getLabResultValues(record)
        : getNewLabResultValues(
            listProjectRecords(context.database, 'sample', projectId),
            context.clock.now(),
          ),
    schema: createLabResultSchema(group),
    save: (labResult, openedSample) =>
      saveLabResult(context, { projectId, group, openedSample }, labResult),
  });

  const [result, levelChoices] = useWatch({ control, name: ['result', 'levelChoices'] });
  const changes = result && !isReadOnly ? planLabResult(group, result, levelChoices) : [];
  const changingIds = new Set(changes.map(({ part }) => part.id));
  const unchangedParts = parts.filter((part) => !changingIds.has(part.id));
  const openPart = (partId: string) => navigation.navigate('PartSurvey', { partId });

  function handleSaved(): void {
    toast.success(t('samples.form.saved', { sampleId }));
    navigation.goBack();
  }

  function handleRemoved(): void {
    discardChanges();
    navigation.goBack();
  }

  return (
    <Screen title={t('samples.form.title', { sampleId })} subtitle={describeSample(t, group)}>
      {isReadOnly && <PinnedNotice tone="neutral" icon="lock" title={t('survey.readOnly')} />}
      {sample && isOutdated && (
        <OutdatedFormNotice
          record={sample}
          colleagueTitle={t('samples.form.changedTitle')}
          onShowLatest={confirmDiscard}
        />
      )}
      <ScrollColumn scroller={scroller}>
        {listMaterials(parts).length > 1 && (
          <Notice
            title={t('samples.form.mixedMaterialsTitle')}
            message={t('samples.form.mixedMaterialsMessage')}
          />
        )}
        <LabResultFields
          control={control}
          group={group}
          changeCount={changes.length}
          disabled={isReadOnly}
        />
        <LinkedParts
          title={t('samples.form.changingParts')}
          entries={changes}
          onOpenPart={openPart}
        />
        <LinkedParts
          title={t(changes.length > 0 ? 'samples.form.unchangedParts' : 'samples.form.linkedParts')}
          entries={unchangedParts.map((part) => ({ part }))}
          onOpenPart={openPart}
        />
        {sample && !isReadOnly && <RemoveResultButton group={group} onRemoved={handleRemoved} />}
      </ScrollColumn>
      {!isReadOnly && (
        <FooterBar>
          <Button
            label={
              changes.length > 0
                ? t('samples.form.saveAndUpdate', { count: changes.length })
                : t('action.save')
            }
            onPress={() => void submit(handleSaved)}
            style={layout.fill}
          />
        </FooterBar>
      )}
    </Screen>
  );
}
