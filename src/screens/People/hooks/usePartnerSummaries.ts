import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listPartnerSummaries, type PartnerSummary } from '@/repositories/people';

export function usePartnerSummaries(): PartnerSummary[] {
  return useLiveQuery(['company', 'user', 'project'], listPartnerSummaries);
}
