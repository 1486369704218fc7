import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listCompanies } from '@/repositories/directory';

/** Returns undefined until the company's record has arrived. */
export function useCompanyName(companyId: string): string | undefined {
  return useLiveQuery(['company'], listCompanies).find(({ id }) => id === companyId)?.name;
}
