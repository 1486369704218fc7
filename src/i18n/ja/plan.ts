import type { plan as source } from '../en/plan';
import type { Translation } from '../translation';

export const plan: Translation<typeof source> = {};
