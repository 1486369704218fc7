/** The account's settings on this device. */
import type { Database } from '@/db/database';

import type { RepositoryContext } from './context';
import { getLocalValue, setLocalValue } from './localValues';

export function getPreference<Value>(database: Database, key: string): Value | undefined {
  return getLocalValue<Value>(database, 'preference', key);
}

/** Undefined removes the preference. */
export function setPreference(context: RepositoryContext, key: string, value: unknown): void {
  setLocalValue(context, 'preference', key, value);
}
