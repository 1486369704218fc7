import type { IconName } from '@/components/shared/Icon';
import type { Judgement, Level, ProjectStatus } from '@/domain/entities';

import { colors, type Tone } from './theme';

export type MarkerShape = 'triangle' | 'diamond' | 'square' | 'circle' | 'ring';

/** The labels are the i18n keys `judgement.<value>` and `judgementShort.<value>`. */
export const JUDGEMENT_APPEARANCE: Record<
  Judgement,
  { tone: Tone; icon: IconName; markerShape: MarkerShape }
> = {
  present: { tone: 'danger', icon: 'alert-triangle', markerShape: 'triangle' },
  deemedPresent: { tone: 'violet', icon: 'alert-circle', markerShape: 'diamond' },
  pendingAnalysis: { tone: 'accent', icon: 'clock', markerShape: 'square' },
  absent: { tone: 'success', icon: 'check', markerShape: 'circle' },
  unsurveyed: { tone: 'neutral', icon: 'circle', markerShape: 'ring' },
};

export const LEVEL_APPEARANCE: Record<Level, { color: string; textColor: string }> = {
  1: { color: '#DC2626', textColor: colors.textInverse },
  2: { color: '#F97316', textColor: colors.text },
  3: { color: '#FACC15', textColor: colors.text },
};

/** The labels are the i18n keys `projectStatus.<value>`. */
export const PROJECT_STATUS_APPEARANCE: Record<ProjectStatus, { tone: Tone; icon: IconName }> = {
  planning: { tone: 'neutral', icon: 'list' },
  surveying: { tone: 'accent', icon: 'clipboard' },
  reporting: { tone: 'violet', icon: 'file-text' },
  submitted: { tone: 'success', icon: 'send' },
  archived: { tone: 'warning', icon: 'archive' },
};

/** The judgements in the order of a map's key, the most hazardous first. */
export const KEY_JUDGEMENTS = Object.keys(JUDGEMENT_APPEARANCE) as Judgement[];

/** The characters that stand for the marker shapes in a printed legend. */
export const MARKER_SYMBOLS: Record<MarkerShape, string> = {
  triangle: '▲',
  diamond: '◆',
  square: '■',
  circle: '●',
  ring: '○',
};

/** The colours of drawn shapes. Orange and yellow are left to the impact levels. */
export const STROKE_COLORS = {
  black: colors.text,
  red: colors.danger,
  blue: colors.accent,
  green: colors.success,
} as const;
