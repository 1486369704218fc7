import type { PartSummary } from '@/domain/findings';

import { buildRecord } from './factories';

/** Builds an unsurveyed gypsum board ceiling that is plotted and has a photo. */
export function buildPartSummary(overrides: Partial<PartSummary> = {}): PartSummary {
  return { ...buildRecord('part'), photoCount: 1, plotCount: 1, ...overrides };
}
