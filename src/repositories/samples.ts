import type { Database } from '@/db/database';
import type { Sample } from '@/domain/entities';
import type { FindingChange, PartOutline } from '@/domain/findings';
import { planLabResult, planResultRemoval, type LabResult } from '@/domain/labResults';
import { getSampleRecordId, groupBySample, type SampleGroup } from '@/domain/samples';

import type { RepositoryContext } from './context';
import { getExistingPart } from './findings';
import { listPartOutlines } from './parts';
import {
  createRecord,
  deleteRecord,
  listProjectRecords,
  runTransaction,
  updateRecord,
} from './records';

export function listSampleGroups(
  database: Database,
  projectId: string,
): SampleGroup<PartOutline>[] {
  const samples = listProjectRecords(database, 'sample', projectId);
  return groupBySample(listPartOutlines(database, projectId), samples);
}

interface LabResultTarget {
  projectId: string;
  group: SampleGroup<PartOutline>;
  /** The stored result that the form was filled from, if there was one. */
  openedSample: Sample | undefined;
}

/** Saves the result and the findings that follow from it in one transaction. */
export function saveLabResult(
  context: RepositoryContext,
  { projectId, group, openedSample }: LabResultTarget,
  { levelChoices, ...fields }: LabResult,
): Sample {
  const { sampleId } = group;
  return runTransaction(context, () => {
    saveAnalysedFindings(context, planLabResult(group, fields.result, levelChoices));
    if (openedSample) return updateRecord(context, 'sample', openedSample, fields);
    const id = getSampleRecordId(projectId, sampleId);
    return createRecord(context, 'sample', { projectId, sampleId, ...fields }, id);
  });
}

/** Deletes the result and returns its parts to pending analysis, in one transaction. */
export function removeLabResult(context: RepositoryContext, group: SampleGroup<PartOutline>): void {
  const { sample, sampleId } = group;
  if (!sample) throw new Error(`Sample ${sampleId} has no result`);
  runTransaction(context, () => {
    saveAnalysedFindings(context, planResultRemoval(group));
    deleteRecord(context, 'sample', sample);
  });
}

/** Keeps `surveyedBy` and `surveyedAt`, which name who took the sample and when. */
function saveAnalysedFindings(context: RepositoryContext, changes: FindingChange[]): void {
  for (const { part, finding } of changes) {
    updateRecord(context, 'part', getExistingPart(context.database, part.id), finding);
  }
}
