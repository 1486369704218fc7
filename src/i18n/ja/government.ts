import type { government as source } from '../en/government';
import type { Translation } from '../translation';

export const government: Translation<typeof source> = {};
