import type { sync as source } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof source> = {};
