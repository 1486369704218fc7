import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { FormField, FormTextField } from '@/components/shared/form/FormField';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import type { Part } from '@/domain/entities';
import {
  buildRoomParts,
  DEFAULT_ROOM_CHECKLIST,
  isWithinPartLimit,
  newRoomsSchema,
  splitNames,
  type ChecklistItem,
} from '@/domain/plan';
import { useAccount } from '@/hooks/useAccount';
import { usePartOutlines } from '@/hooks/usePartOutlines';
import { useRecord } from '@/hooks/useRecord';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { ScreenProps } from '@/navigation/stack';
import { formatProjectKey } from '@/repositories/localValues';
import { addParts } from '@/repositories/parts';
import { getPreference, setPreference } from '@/repositories/preferences';
import { ProjectFooterBar } from '@/screens/Projects/components/ProjectFooterBar';
import { layout } from '@/theme/layout';

import { FloorField } from './components/FloorField';
import { RoomChecklist } from './components/RoomChecklist';
import { filterUsedNames, listGroupNames } from './groupNames';

export function AddRoomsScreen({ navigation, route }: ScreenProps<'AddRooms'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { context } = useAccount();
  const project = useRecord('project', projectId);
  const planParts = usePartOutlines(projectId);
  const checklistKey = formatProjectKey(projectId, 'roomChecklist');

  const { control, scroller, submit } = useRecordForm({
    draftKey: formatProjectKey(projectId, 'rooms'),
    record: undefined as Part[] | undefined,
    schema: newRoomsSchema,
    getValues: () => ({
      floor: route.params.floor ?? planParts.at(-1)?.floor ?? '1F',
      rooms: '',
      checklist:
        getPreference<ChecklistItem[]>(context.database, checklistKey) ?? DEFAULT_ROOM_CHECKLIST,
    }),
    save(output) {
      setPreference(context, checklistKey, output.checklist);
      return addParts(context, projectId, buildRoomParts(output));
    },
  });
  const [floor, roomsText, checklist] = useWatch({
    control,
    name: ['floor', 'rooms', 'checklist'],
  });
  if (!project) return <UnavailableScreen />;

  const rooms = splitNames(roomsText);
  const partCount = buildRoomParts({ floor, rooms, checklist }).length;
  const existingRooms = filterUsedNames(rooms, listGroupNames(planParts, 'room', floor));
  const isWithinLimit = isWithinPartLimit(planParts.length, partCount);

  function finishSave(addedParts: Part[]) {
    toast.success(t('plan.partsAdded', { count: addedParts.length }));
    navigation.goBack();
  }

  return (
    <Screen title={t('plan.addRoom')} subtitle={project.name}>
      <ScrollColumn scroller={scroller}>
        <Card>
          <FormField
            control={control}
            name="floor"
            render={(field) => <FloorField {...field} planParts={planParts} />}
          />
          <FormTextField
            control={control}
            name="rooms"
            label={t('plan.rooms.names')}
            hint={t('plan.rooms.namesHint')}
            placeholder={t('plan.rooms.namesPlaceholder')}
            multiline
          />
          {existingRooms.length > 0 && (
            <Notice
              title={t('plan.rooms.existing', { names: existingRooms.join(t('listSeparator')) })}
            />
          )}
          {!isWithinLimit && <Notice tone="danger" title={t('plan.error.partLimit')} />}
        </Card>
        <Card>
          <FormField
            control={control}
            name="checklist"
            render={(field) => <RoomChecklist {...field} planParts={planParts} />}
          />
        </Card>
      </ScrollColumn>
      <ProjectFooterBar project={project}>
        <Button
          label={partCount > 0 ? t('plan.addCount', { count: partCount }) : t('action.add')}
          disabled={!isWithinLimit}
          onPress={() => submit(finishSave)}
          style={layout.fill}
        />
      </ProjectFooterBar>
    </Screen>
  );
}
