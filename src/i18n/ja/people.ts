import type { people as source } from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof source> = {};
