import type { clients as source } from '../en/clients';
import type { Translation } from '../translation';

export const clients: Translation<typeof source> = {};
