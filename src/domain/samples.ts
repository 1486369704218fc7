/** Rules for sample IDs, which link the parts that share one laboratory result. */
import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

import type { Part, Sample } from './entities';
import { optionalName } from './fieldSchemas';
import { isSameMaterial } from './findings';
import { compareNaturally } from './floors';

const FIRST_SAMPLE_ID = 'S-001';
const NUMBERED_ID_PATTERN = /^(.*?)(\d{1,9})$/;

type SampledPart = Pick<Part, 'sampleId' | 'materialCategory'>;

export interface SampleGroup<Member extends SampledPart = SampledPart> {
  sampleId: string;
  parts: Member[];
  /** Undefined until the laboratory's result is entered. */
  sample: Sample | undefined;
}

/** Folds character width, so that `Ｓ－００１` from a Japanese keyboard links to `S-001`. */
export function normalizeSampleId(text: string): string {
  return text.normalize('NFKC').trim();
}

export const optionalSampleId = z.string().transform(normalizeSampleId).pipe(optionalName);

/** Every device derives the same id, so two results for one sample meet as a conflict. */
export function getSampleRecordId(projectId: string, sampleId: string): string {
  return createNameBasedUuid(sampleId, projectId);
}

/** Lists each sample ID that a part or a result uses, with `S-2` before `S-10`. */
export function groupBySample<Member extends SampledPart>(
  parts: Member[],
  samples: Sample[],
): SampleGroup<Member>[] {
  const groups = new Map<string, SampleGroup<Member>>(
    samples.map((sample) => [sample.sampleId, { sampleId: sample.sampleId, parts: [], sample }]),
  );
  for (const part of parts) {
    const { sampleId } = part;
    if (sampleId === null) continue;
    const group = groups.get(sampleId) ?? { sampleId, parts: [], sample: undefined };
    group.parts.push(part);
    groups.set(sampleId, group);
  }
  return [...groups.values()].sort((a, b) => compareNaturally(a.sampleId, b.sampleId));
}

/** Continues from the highest number in `usedIds`, with the prefix and width of that ID. */
export function getNextSampleId(usedIds: string[]): string {
  const [highest] = usedIds
    .map((sampleId) => NUMBERED_ID_PATTERN.exec(sampleId))
    .filter((match) => match !== null)
    .map(([, prefix = '', digits = '']) => ({ prefix, digits }))
    .sort((a, b) => Number(b.digits) - Number(a.digits));
  if (!highest) return FIRST_SAMPLE_ID;
  const nextNumber = String(Number(highest.digits) + 1);
  return highest.prefix + nextNumber.padStart(highest.digits.length, '0');
}

export function hasMaterial(group: SampleGroup, materialCategory: string): boolean {
  return group.parts.some((part) => isSameMaterial(part.materialCategory, materialCategory));
}

export function listMaterials(parts: Pick<Part, 'materialCategory'>[]): string[] {
  return [...new Set(parts.map((part) => part.materialCategory))];
}
