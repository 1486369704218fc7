import { randomUUID } from 'node:crypto';

import type { EditableFields, EntityName, RecordByEntity, User } from '@/domain/entities';
import { ORDER_GAP } from '@/domain/planOrder';

const TIMESTAMP = '2026-04-01T00:00:00.000Z';
const DEFAULT_USER_ID = '00000000-0000-4000-8000-000000000001';
const DEFAULT_COMPANY_ID = '00000000-0000-4000-8000-000000000002';
const DEFAULT_CLIENT_ID = '00000000-0000-4000-8000-000000000003';
const projectId = '00000000-0000-4000-8000-000000000004';
const partId = '00000000-0000-4000-8000-000000000005';
const drawingId = '00000000-0000-4000-8000-000000000006';

const FIELD_FACTORIES: { [Entity in EntityName]: () => EditableFields<Entity> } = {
  client: () => ({ name: 'Aoba Estate', contactName: null, phone: null, address: null }),
  project: () => ({
    clientId: DEFAULT_CLIENT_ID,
    name: 'Minato Office Building',
    siteAddress: '2-4 Kaigan, Minato, Tokyo',
    buildingUse: 'Office',
    structure: 'RC',
    floorAreaM2: 1200,
    yearBuilt: 1978,
    constructionStart: '1977-04-01',
    surveyFrom: '2026-04-01',
    surveyTo: null,
    status: 'planning',
    partnerCompanyIds: [],
  }),
  part: () => ({
    projectId,
    partNumber: 1,
    order: ORDER_GAP,
    floor: '1F',
    room: 'Office',
    location: 'ceiling',
    materialCategory: 'gypsumBoard',
    plannedAction: 'visual',
    sampleCount: 0,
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
  }),
  drawing: () => ({
    projectId,
    name: '1F plan',
    floor: '1F',
    fileKey: randomUUID(),
    mime: 'application/pdf',
    pageIndex: 0,
    rasterFileKey: randomUUID(),
    thumbnailFileKey: randomUUID(),
    widthPx: 2000,
    heightPx: 1414,
  }),
  plot: () => ({ projectId, drawingId, partId, x: 0.5, y: 0.5 }),
  shape: () => ({
    projectId,
    drawingId,
    partId: null,
    kind: 'line',
    points: [
      [0.1, 0.1],
      [0.4, 0.4],
    ],
    text: null,
    level: null,
    stroke: '#14141F',
    fill: null,
  }),
  photo: () => ({
    projectId,
    partId,
    fileKey: randomUUID(),
    thumbnailFileKey: randomUUID(),
    boardShown: false,
    boardText: { project: '', part: '', date: '', surveyor: '', free: '' },
    takenAt: TIMESTAMP,
  }),
  govReport: () => ({
    projectId,
    permitNo: null,
    workType: 'demolition',
    contractorName: '',
    contractorCorpNo: '',
    workStart: null,
    workEnd: null,
    surveyorName: '',
    surveyorQualNo: '',
    extra: {},
  }),
  reportFile: () => ({ projectId, kind: 'exchange', fileKey: randomUUID(), fileName: 'notes.pdf' }),
  sample: () => ({
    projectId,
    sampleId: 'S-001',
    result: 'notDetected',
    asbestosTypes: [],
    method: null,
    labName: null,
    analysedOn: null,
  }),
};

const SERVER_FIELDS: Partial<Record<EntityName, object>> = {
  client: { companyId: DEFAULT_COMPANY_ID },
  project: { companyId: DEFAULT_COMPANY_ID, archivedAt: null },
  reportFile: { uploadedBy: DEFAULT_USER_ID },
};

/** Builds the valid fields that a device writes. Pass the ids of real parents in `overrides`. */
export function buildFields<Entity extends EntityName>(
  entity: Entity,
  overrides: Partial<EditableFields<Entity>> = {},
): EditableFields<Entity> {
  return { ...FIELD_FACTORIES[entity](), ...overrides };
}

/** Builds a record as the server returns it, without storing it. */
export function buildRecord<Entity extends EntityName>(
  entity: Entity,
  overrides: Partial<RecordByEntity[Entity]> = {},
): RecordByEntity[Entity] {
  return {
    id: randomUUID(),
    version: 1,
    createdAt: TIMESTAMP,
    createdBy: DEFAULT_USER_ID,
    updatedAt: TIMESTAMP,
    updatedBy: DEFAULT_USER_ID,
    ...SERVER_FIELDS[entity],
    ...buildFields(entity),
    ...overrides,
  } as RecordByEntity[Entity];
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: DEFAULT_USER_ID,
    companyId: DEFAULT_COMPANY_ID,
    role: 'surveyor',
    displayName: 'Test Surveyor',
    qualificationNo: null,
    email: 'surveyor@sekimap.test',
    isActive: true,
    ...overrides,
  };
}
