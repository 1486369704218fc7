import { differenceInDays } from 'date-fns/differenceInDays';
import { z } from 'zod';

import {
  PROJECT_STATUSES,
  STRUCTURES,
  type CalendarDate,
  type Instant,
  type Project,
} from './entities';
import { optionalDate, requiredDate, requiredName, requiredNumber } from './fieldSchemas';
import { ARCHIVE_RETENTION_DAYS } from './limits';

/** The statuses that a user can choose. Only deleting a project archives it. */
export const ACTIVE_PROJECT_STATUSES = PROJECT_STATUSES.filter((status) => status !== 'archived');

const MIN_YEAR_BUILT = 1800;
const MAX_YEAR_BUILT = 2100;
const MAX_FLOOR_AREA_M2 = 10_000_000;

export const projectSchema = z
  .object({
    name: requiredName,
    clientId: z.string().nullable().pipe(z.string('projects.error.client')),
    siteAddress: requiredName,
    buildingUse: requiredName,
    structure: z.enum(STRUCTURES).nullable().pipe(z.enum(STRUCTURES, 'validation.choiceRequired')),
    floorAreaM2: requiredNumber.refine(
      (area) => area > 0 && area <= MAX_FLOOR_AREA_M2,
      'projects.error.floorArea',
    ),
    yearBuilt: requiredNumber.refine(
      (year) => Number.isInteger(year) && year >= MIN_YEAR_BUILT && year <= MAX_YEAR_BUILT,
      'projects.error.yearBuilt',
    ),
    constructionStart: requiredDate,
    surveyFrom: requiredDate,
    surveyTo: optionalDate,
    status: z.enum(PROJECT_STATUSES),
    partnerCompanyIds: z.array(z.string()),
  })
  .refine(({ surveyFrom, surveyTo }) => surveyTo === null || surveyTo >= surveyFrom, {
    path: ['surveyTo'],
    message: 'projects.error.surveyTo',
  });

export type ProjectValues = z.input<typeof projectSchema>;

export function getProjectValues(project: Project | undefined, today: CalendarDate): ProjectValues {
  return {
    name: project?.name ?? '',
    clientId: project?.clientId ?? null,
    siteAddress: project?.siteAddress ?? '',
    buildingUse: project?.buildingUse ?? '',
    structure: project?.structure ?? null,
    floorAreaM2: project ? String(project.floorAreaM2) : '',
    yearBuilt: project ? String(project.yearBuilt) : '',
    constructionStart: project?.constructionStart ?? null,
    surveyFrom: project?.surveyFrom ?? today,
    surveyTo: project?.surveyTo ?? null,
    status: project?.status ?? 'planning',
    partnerCompanyIds: project?.partnerCompanyIds ?? [],
  };
}

/** `archivedAt` is null until the server has received the deletion, which starts the period. */
export function getDaysUntilRemoval(archivedAt: Instant | null, now: Date): number {
  const elapsedDays = archivedAt === null ? 0 : Math.max(0, differenceInDays(now, archivedAt));
  return Math.max(0, ARCHIVE_RETENTION_DAYS - elapsedDays);
}
