import type { samples as source } from '../en/samples';
import type { Translation } from '../translation';

export const samples: Translation<typeof source> = {};
