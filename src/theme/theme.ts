import type { TextStyle } from 'react-native';

export const colors = {
  backdropGradient: ['#DAE5F3', '#EAECF8', '#F0E4E1'],
  surface: '#FFFFFF',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.72)',
  field: '#F3F4F8',
  divider: '#EEF0F5',
  border: '#D9DCE6',
  track: '#E2E5F0',
  switchOff: '#8D91A1',
  text: '#14141F',
  textSecondary: '#565A6B',
  textInverse: '#FFFFFF',
  accent: '#0369A1',
  accentTint: '#E3F1FA',
  danger: '#B91C1C',
  dangerTint: '#FDE8E8',
  violet: '#6D28D9',
  violetTint: '#EFE9FD',
  success: '#15713A',
  successTint: '#E2F5E9',
  warning: '#92400E',
  warningTint: '#FEF1D6',
  scrim: 'rgba(20, 20, 31, 0.45)',
  darkSurface: '#0B0C10',
  darkControl: '#23252F',
  darkTextSecondary: '#B4B8C7',
  board: '#14532D',
  transparent: 'transparent',
} as const;

/** Pairs of a text colour and a background with at least 4.5:1 contrast. */
export const tones = {
  neutral: { color: colors.textSecondary, tint: colors.divider },
  accent: { color: colors.accent, tint: colors.accentTint },
  danger: { color: colors.danger, tint: colors.dangerTint },
  violet: { color: colors.violet, tint: colors.violetTint },
  success: { color: colors.success, tint: colors.successTint },
  warning: { color: colors.warning, tint: colors.warningTint },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { tile: 12, field: 16, card: 20, sheet: 28, full: 999 } as const;

export const sizes = {
  control: 52,
  touchTarget: 48,
  syncBar: 36,
  narrowBreakpoint: 380,
  tabletBreakpoint: 768,
  wideBreakpoint: 960,
  formColumn: 720,
  dialog: 480,
  tabRail: 96,
} as const;

export const opacity = { pressed: 0.65, disabled: 0.4, impactFill: 0.28 } as const;

export const fontFamily = 'Inter';

/** Text follows the system's text size up to this factor. */
export const MAX_FONT_SCALE = 1.5;

export const typography = {
  display: { fontFamily, fontSize: 30, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontFamily, fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontFamily, fontSize: 16, lineHeight: 22, fontWeight: '600' },
  strong: { fontFamily, fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontFamily, fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: '500' },
  badge: { fontFamily, fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontFamily, fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: -0.2 },
} as const satisfies Record<string, TextStyle>;

export const shadows = {
  card: { boxShadow: '0 4px 14px rgba(20, 20, 31, 0.06)' },
  raised: { boxShadow: '0 1px 4px rgba(20, 20, 31, 0.2)' },
  floating: { boxShadow: '0 6px 18px rgba(20, 20, 31, 0.18)' },
} as const;
