import type { EditableFields, EntityName, RecordByEntity } from '@/domain/entities';

import type { RepositoryContext } from './context';
import { createRecord, updateRecord } from './records';

/** Updates `openedRecord`, or creates a record when a form opened without one. */
export function saveRecord<Entity extends EntityName>(
  context: RepositoryContext,
  entity: Entity,
  openedRecord: RecordByEntity[Entity] | undefined,
  fields: EditableFields<Entity>,
): RecordByEntity[Entity] {
  return openedRecord
    ? updateRecord(context, entity, openedRecord, fields)
    : createRecord(context, entity, fields);
}
