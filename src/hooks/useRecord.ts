import type { EntityName, RecordByEntity } from '@/domain/entities';
import { getRecord } from '@/repositories/records';

import { useLiveQuery } from './useLiveQuery';

/** Returns the live record, or undefined when there is no `id` or no such record. */
export function useRecord<Entity extends EntityName>(
  entity: Entity,
  id: string | null | undefined,
): RecordByEntity[Entity] | undefined {
  return useLiveQuery([entity], (database) => (id ? getRecord(database, entity, id) : undefined), [
    entity,
    id,
  ]);
}
