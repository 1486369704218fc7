/** Unsaved form input, kept on the device so that it survives the app being killed. */
import type { Database } from '@/db/database';

import type { RepositoryContext } from './context';
import { getLocalValue, setLocalValue } from './localValues';

export function getDraft<Value>(database: Database, key: string): Value | undefined {
  return getLocalValue<Value>(database, 'draft', key);
}

export function saveDraft(context: RepositoryContext, key: string, value: unknown): void {
  setLocalValue(context, 'draft', key, value);
}

export function deleteDraft(context: RepositoryContext, key: string): void {
  setLocalValue(context, 'draft', key, undefined);
}
