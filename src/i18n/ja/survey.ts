import type { survey as source } from '../en/survey';
import type { Translation } from '../translation';

export const survey: Translation<typeof source> = {};
