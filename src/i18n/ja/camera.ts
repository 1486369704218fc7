import type { camera as source } from '../en/camera';
import type { Translation } from '../translation';

export const camera: Translation<typeof source> = {};
