import type { exchange as source } from '../en/exchange';
import type { Translation } from '../translation';

export const exchange: Translation<typeof source> = {};
