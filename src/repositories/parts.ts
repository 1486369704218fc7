/** The plan of a project: which parts exist, and in what order. */
import type { Database } from '@/db/database';
import type { Part } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import { isWithinPartLimit, toPlannedPart, unifyRoomNames, type PlannedPart } from '@/domain/plan';
import { getLastOrder, getOrdersAfterMove, ORDER_GAP, sortByPlanOrder } from '@/domain/planOrder';
import { getRoomKey } from '@/domain/rooms';

import type { RepositoryContext } from './context';
import { getExistingPart } from './findings';
import { getNextPartNumber } from './partNumbers';
import {
  createRecord,
  deleteRecord,
  listProjectRecords,
  runTransaction,
  updateRecord,
} from './records';
import { listCachedOutlines } from './replica/partCache';

const NO_FINDING = {
  judgement: 'unsurveyed',
  evidence: null,
  level: null,
  materialName: null,
  sampleId: null,
  notes: null,
  inaccessibleReason: null,
  quantity: null,
  quantityUnit: null,
  surveyedBy: null,
  surveyedAt: null,
} as const;

/** Lists the parts in plan order: by floor, then room. */
export function listParts(database: Database, projectId: string): Part[] {
  return sortByPlanOrder(listProjectRecords(database, 'part', projectId));
}

/** Lists the outlines in plan order. They are cached, so a repeated call reads no unchanged part. */
export function listPartOutlines(database: Database, projectId: string): PartOutline[] {
  return sortByPlanOrder(listCachedOutlines(database, projectId));
}

/** Appends unsurveyed parts to the plan, all or none. */
export function addParts(
  context: RepositoryContext,
  projectId: string,
  plannedParts: PlannedPart[],
): Part[] {
  return runTransaction(context, () => {
    const existingParts = listCachedOutlines(context.database, projectId);
    if (!isWithinPartLimit(existingParts.length, plannedParts.length)) {
      throw new RangeError(`Adding ${plannedParts.length} parts exceeds MAX_PROJECT_PART_COUNT`);
    }
    const firstPartNumber = getNextPartNumber(context.database, projectId);
    const lastOrder = getLastOrder(existingParts);
    return unifyRoomNames(existingParts, plannedParts).map((plannedPart, index) =>
      createRecord(context, 'part', {
        ...toPlannedPart(plannedPart),
        ...NO_FINDING,
        projectId,
        partNumber: firstPartNumber + index,
        order: lastOrder + ORDER_GAP * (index + 1),
      }),
    );
  });
}

export function addPart(
  context: RepositoryContext,
  projectId: string,
  plannedPart: PlannedPart,
): Part {
  return addParts(context, projectId, [plannedPart])[0] as Part;
}

/** A part that changes rooms goes to the end of its new room. */
export function updatePlannedPart(
  context: RepositoryContext,
  part: Part,
  plannedPart: PlannedPart,
): Part {
  if (getRoomKey(part) === getRoomKey(plannedPart))
    return updateRecord(context, 'part', part, plannedPart);
  const otherParts = listCachedOutlines(context.database, part.projectId).filter(
    ({ id }) => id !== part.id,
  );
  const [movedPart] = unifyRoomNames(otherParts, [plannedPart]);
  const order = getLastOrder(otherParts) + ORDER_GAP;
  return updateRecord(context, 'part', part, { ...movedPart, order });
}

/** Moves `movedParts` (one part, a room or a floor) directly before `anchor`. */
export function movePartsBefore(
  context: RepositoryContext,
  movedParts: PartOutline[],
  anchor: PartOutline,
): void {
  const { database } = context;
  const { projectId } = getExistingPart(database, anchor.id);
  const orders = getOrdersAfterMove(listCachedOutlines(database, projectId), movedParts, anchor);
  runTransaction(context, () => {
    for (const [partId, order] of orders) {
      updateRecord(context, 'part', getExistingPart(database, partId), { order });
    }
  });
}

export function renameParts(
  context: RepositoryContext,
  parts: Part[],
  names: Partial<Pick<Part, 'floor' | 'room'>>,
): void {
  runTransaction(context, () =>
    parts.forEach((part) => updateRecord(context, 'part', part, names)),
  );
}

export function deleteParts(context: RepositoryContext, parts: Part[]): void {
  runTransaction(context, () => parts.forEach((part) => deleteRecord(context, 'part', part)));
}

/** Counts what deleting `parts`, all of one project, would remove with them. */
export function countPartAttachments(
  database: Database,
  projectId: string,
  parts: Part[],
): { photoCount: number; plotCount: number } {
  const partIds = new Set(parts.map((part) => part.id));
  const countOf = (entity: 'photo' | 'plot') =>
    listProjectRecords(database, entity, projectId).filter((record) => partIds.has(record.partId))
      .length;
  return { photoCount: countOf('photo'), plotCount: countOf('plot') };
}
