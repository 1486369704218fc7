import { useNavigation } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { PaneFooter } from '@/components/shared/PaneFooter';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { Text } from '@/components/shared/Text';
import type { Part, Project } from '@/domain/entities';
import { canDeletePartOrDrawing } from '@/domain/permissions';
import { isWithinPartLimit, plannedPartSchema, type PlannedPartValues } from '@/domain/plan';
import { useAccount } from '@/hooks/useAccount';
import { useLastDefined } from '@/hooks/useLastDefined';
import { usePartOutlines } from '@/hooks/usePartOutlines';
import { useRecord } from '@/hooks/useRecord';
import { useRecordForm } from '@/hooks/useRecordForm';
import { formatLocation, formatPartRoom, formatPartTitle, parseLocation } from '@/i18n/partLabels';
import { addPart, updatePlannedPart } from '@/repositories/parts';
import { ProjectFooterBar } from '@/screens/Projects/components/ProjectFooterBar';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/theme';

import { useDeleteParts } from '../hooks/useDeleteParts';
import { getPlannedPartDraftKey, type PartTarget } from '../partTarget';
import { PartFields } from './PartFields';

export interface PartFormHandle {
  confirmDiscard(): Promise<boolean>;
}

interface PartFormProps {
  presentation: 'screen' | 'pane';
  project: Project;
  target: PartTarget;
  onTargetChange(target: PartTarget): void;
  ref?: Ref<PartFormHandle>;
}

/** Adds or edits a planned part, as a screen of its own or as the pane beside the plan. */
export function PartForm(props: PartFormProps) {
  const [addedCount, setAddedCount] = useState(0);
  const { partId, floor, room } = props.target;
  return (
    <SinglePartForm
      key={[partId, floor, room, addedCount].join('\n')}
      {...props}
      onTargetChange={(target) => {
        setAddedCount(addedCount + 1);
        props.onTargetChange(target);
      }}
    />
  );
}

function SinglePartForm({ presentation, project, target, onTargetChange, ref }: PartFormProps) {
  const projectId = project.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, context } = useAccount();
  const deleteParts = useDeleteParts(projectId);
  const planParts = usePartOutlines(projectId);
  const livePart = useRecord('part', target.partId);
  const part = useLastDefined(livePart);
  const isPane = presentation === 'pane';

  function getValues(record: Part | undefined): PlannedPartValues {
    return {
      floor: record?.floor ?? target.floor ?? planParts.at(-1)?.floor ?? '',
      room: record?.room ?? target.room ?? planParts.at(-1)?.room ?? '',
      location: formatLocation(t, record?.location ?? ''),
      materialCategory: record?.materialCategory ?? '',
      isSampled: record?.plannedAction === 'sample',
      sampleCount: record?.sampleCount ?? 0,
    };
  }

  const { form, scroller, isDirty, submit, confirmDiscard, discardChanges } = useRecordForm({
    draftKey: getPlannedPartDraftKey(projectId, target),
    record: part,
    schema: plannedPartSchema,
    getValues,
    save(output, opened) {
      const plannedPart = { ...output, location: parseLocation(output.location) };
      return opened
        ? updatePlannedPart(context, opened, plannedPart)
        : addPart(context, projectId, plannedPart);
    },
  });
  useImperativeHandle(ref, () => ({ confirmDiscard }));

  const isPaneObsolete = isPane && target.partId !== undefined && !livePart && !isDirty;
  useEffect(() => {
    if (isPaneObsolete) onTargetChange({});
  }, [isPaneObsolete, onTargetChange]);

  const close = () => (isPane ? onTargetChange({}) : navigation.goBack());

  function finishSave(saved: Part) {
    if (!isPane) return navigation.goBack();
    toast.success(t('form.saved'));
    onTargetChange({ partId: saved.id });
  }

  function startNextPart({ floor, room, partNumber }: Part) {
    toast.success(t('plan.partAdded', { partNumber }));
    onTargetChange({ floor, room });
  }

  function deletePart(deleted: Part) {
    void deleteParts(formatPartTitle(t, deleted), [deleted], () => {
      discardChanges();
      close();
    });
  }

  const title = part ? t('plan.editPart', { partNumber: part.partNumber }) : t('plan.newPart');
  const isFull = !part && !isWithinPartLimit(planParts.length, 1);
  const fields = (
    <>
      {isFull && <Notice title={t('plan.error.partLimit')} />}
      <PartFields form={form} planParts={planParts} />
    </>
  );
  const deleteButton = part && canDeletePartOrDrawing(user, part) && (
    <Button
      variant="dangerLink"
      icon="trash-2"
      label={t('plan.deletePart')}
      onPress={() => deletePart(part)}
    />
  );
  const saveButtons = (
    <>
      <Button
        variant={part ? 'primary' : 'secondary'}
        label={t('action.save')}
        disabled={isFull}
        onPress={() => submit(finishSave)}
        style={part && layout.fill}
      />
      {!part && (
        <Button
          label={t('plan.saveAndAdd')}
          disabled={isFull}
          onPress={() => submit(startNextPart)}
          style={layout.fill}
        />
      )}
    </>
  );

  if (isPane) {
    return (
      <Card isList style={layout.fill}>
        <ScrollColumn scroller={scroller} contentStyle={styles.paneContent}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {fields}
          {deleteButton}
        </ScrollColumn>
        <PaneFooter>{saveButtons}</PaneFooter>
      </Card>
    );
  }
  return (
    <Screen title={title} subtitle={part && formatPartRoom(part)}>
      <ScrollColumn scroller={scroller}>
        <Card>{fields}</Card>
        {deleteButton}
      </ScrollColumn>
      <ProjectFooterBar project={project}>{saveButtons}</ProjectFooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  paneContent: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
