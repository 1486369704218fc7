import type { SampleResult } from '@/domain/entities';
import { JUDGEMENT_APPEARANCE } from '@/theme/appearance';

/** A result looks like the judgement that it gives its parts. */
export const RESULT_APPEARANCE: Record<
  SampleResult | 'waiting',
  (typeof JUDGEMENT_APPEARANCE)['present']
> = {
  detected: JUDGEMENT_APPEARANCE.present,
  notDetected: JUDGEMENT_APPEARANCE.absent,
  waiting: JUDGEMENT_APPEARANCE.pendingAnalysis,
};
