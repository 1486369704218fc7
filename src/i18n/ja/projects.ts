import type { projects as source } from '../en/projects';
import type { Translation } from '../translation';

export const projects: Translation<typeof source> = {};
