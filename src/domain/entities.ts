/** The synced records as the app sees them. Field names equal those of the HTTP API. */

export const ROLES = ['admin', 'surveyor', 'partner'] as const;
export const STRUCTURES = ['wood', 'steel', 'RC', 'SRC', 'other'] as const;
export const PROJECT_STATUSES = [
  'planning',
  'surveying',
  'reporting',
  'submitted',
  'archived',
] as const;
export const PLANNED_ACTIONS = ['visual', 'sample'] as const;
export const JUDGEMENTS = [
  'unsurveyed',
  'present',
  'absent',
  'deemedPresent',
  'pendingAnalysis',
] as const;
export const EVIDENCE_TYPES = [
  'documents',
  'visual',
  'analysis',
  'certificate',
  'manufactureDate',
] as const;
export const LEVELS = [1, 2, 3] as const;
export const QUANTITY_UNITS = ['m2', 'm', 'm3', 'kg', 'piece'] as const;
export const SHAPE_KINDS = ['line', 'rect', 'polygon', 'arrow', 'text', 'impact'] as const;
export const WORK_TYPES = ['demolition', 'renovation', 'repair'] as const;
export const REPORT_KINDS = [
  'prelim',
  'prelimAlt',
  'analysisRequest',
  'govCsv',
  'exchange',
] as const;
export const SAMPLE_RESULTS = ['detected', 'notDetected'] as const;
export const ASBESTOS_TYPES = [
  'chrysotile',
  'amosite',
  'crocidolite',
  'tremolite',
  'actinolite',
  'anthophyllite',
] as const;

export type Role = (typeof ROLES)[number];
export type Structure = (typeof STRUCTURES)[number];
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
export type PlannedAction = (typeof PLANNED_ACTIONS)[number];
export type Judgement = (typeof JUDGEMENTS)[number];
export type EvidenceType = (typeof EVIDENCE_TYPES)[number];
export type Level = (typeof LEVELS)[number];
export type QuantityUnit = (typeof QUANTITY_UNITS)[number];
export type ShapeKind = (typeof SHAPE_KINDS)[number];
export type WorkType = (typeof WORK_TYPES)[number];
export type ReportKind = (typeof REPORT_KINDS)[number];
export type SampleResult = (typeof SAMPLE_RESULTS)[number];
export type AsbestosType = (typeof ASBESTOS_TYPES)[number];

/** A calendar date as `YYYY-MM-DD`. */
export type CalendarDate = string;
/** An ISO 8601 timestamp in UTC. */
export type Instant = string;
/** `[x, y]` as fractions of a drawing's width and height, from its top left corner. */
export type Point = [number, number];

export interface RecordMetadata {
  id: string;
  /** 0 until the server has accepted the record. */
  version: number;
  createdAt: Instant;
  createdBy: string;
  updatedAt: Instant;
  updatedBy: string;
}

export interface Company {
  id: string;
  name: string;
  type: 'owner' | 'partner';
  parentCompanyId: string | null;
}

export interface User {
  id: string;
  companyId: string;
  role: Role;
  displayName: string;
  qualificationNo: string | null;
  /** Null in the records that a partner receives. */
  email: string | null;
  /** False after removal. The record remains, because reports name who surveyed. */
  isActive: boolean;
}

export interface Client extends RecordMetadata {
  companyId: string;
  name: string;
  contactName: string | null;
  phone: string | null;
  address: string | null;
}

export interface Project extends RecordMetadata {
  companyId: string;
  clientId: string;
  name: string;
  siteAddress: string;
  buildingUse: string;
  structure: Structure;
  floorAreaM2: number;
  yearBuilt: number;
  constructionStart: CalendarDate;
  surveyFrom: CalendarDate;
  surveyTo: CalendarDate | null;
  status: ProjectStatus;
  partnerCompanyIds: string[];
  /** Set by the server while `status` is `archived`. */
  archivedAt: Instant | null;
}

export interface Part extends RecordMetadata {
  projectId: string;
  /** Unique in the project, never reused, and unchanged by reordering. */
  partNumber: number;
  /** A sort key with gaps, so that moving a part changes one record. */
  order: number;
  floor: string;
  room: string;
  /** A catalogue code or free text. */
  location: string;
  /** A catalogue code, or free text that counts as `other`. */
  materialCategory: string;
  plannedAction: PlannedAction;
  sampleCount: number;
  judgement: Judgement;
  evidence: EvidenceType | null;
  level: Level | null;
  materialName: string | null;
  sampleId: string | null;
  notes: string | null;
  /** Non-null when the part could not be inspected. */
  inaccessibleReason: string | null;
  quantity: number | null;
  quantityUnit: QuantityUnit | null;
  surveyedBy: string | null;
  surveyedAt: Instant | null;
}

export interface Drawing extends RecordMetadata {
  projectId: string;
  name: string;
  floor: string;
  /** The imported original. All pages of one PDF share it. */
  fileKey: string;
  mime: string;
  pageIndex: number;
  /** The rasterized page, whose size is `widthPx` by `heightPx`. */
  rasterFileKey: string;
  thumbnailFileKey: string;
  widthPx: number;
  heightPx: number;
}

export interface Plot extends RecordMetadata {
  projectId: string;
  drawingId: string;
  partId: string;
  x: number;
  y: number;
}

export interface Shape extends RecordMetadata {
  projectId: string;
  drawingId: string;
  /** An impact area with a `partId` follows that part's level. */
  partId: string | null;
  kind: ShapeKind;
  /** Two for a line, arrow or rect (opposite corners), one for text, otherwise three or more. */
  points: Point[];
  text: string | null;
  level: Level | null;
  /** `#RRGGBB` */
  stroke: string;
  fill: string | null;
}

export interface BoardText {
  project: string;
  part: string;
  date: string;
  surveyor: string;
  free: string;
}

export interface Photo extends RecordMetadata {
  projectId: string;
  partId: string;
  fileKey: string;
  thumbnailFileKey: string;
  boardShown: boolean;
  boardText: BoardText;
  takenAt: Instant;
}

/** `id` equals `projectId`. The form is saved while incomplete, so text can be empty. */
export interface GovReport extends RecordMetadata {
  projectId: string;
  permitNo: string | null;
  workType: WorkType;
  contractorName: string;
  contractorCorpNo: string;
  workStart: CalendarDate | null;
  workEnd: CalendarDate | null;
  surveyorName: string;
  surveyorQualNo: string;
  extra: Record<string, string>;
}

/** Immutable. `version` counts the project's files of one `fileName`; the server assigns it. */
export interface ReportFile extends RecordMetadata {
  projectId: string;
  kind: ReportKind;
  fileKey: string;
  fileName: string;
  uploadedBy: string;
}

/** A laboratory result. `id` is the UUIDv5 of `sampleId` in the namespace `projectId`. */
export interface Sample extends RecordMetadata {
  projectId: string;
  sampleId: string;
  result: SampleResult;
  asbestosTypes: AsbestosType[];
  method: string | null;
  labName: string | null;
  analysedOn: CalendarDate | null;
}

export interface RecordByEntity {
  client: Client;
  project: Project;
  part: Part;
  drawing: Drawing;
  plot: Plot;
  shape: Shape;
  photo: Photo;
  govReport: GovReport;
  reportFile: ReportFile;
  sample: Sample;
}

export type EntityName = keyof RecordByEntity;

/** The fields of a record that a device writes. */
export type EditableFields<Entity extends EntityName> = Omit<
  RecordByEntity[Entity],
  keyof RecordMetadata | 'companyId' | 'archivedAt' | 'uploadedBy'
>;
