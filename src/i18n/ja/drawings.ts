import type { drawings as source } from '../en/drawings';
import type { Translation } from '../translation';

export const drawings: Translation<typeof source> = {};
