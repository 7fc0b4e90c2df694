export const colors = {
  navy: '#002D72',
  navyDark: '#001A48',
  navySoft: '#DAE2FF',
  navyMuted: '#B1C5FF',
  page: '#F8F9FF',
  white: '#FFFFFF',
  inset: '#F8FAFC',
  tintPale: '#EFF4FF',
  tintMid: '#E5EEFF',
  tintStrong: '#DCE9FF',
  text: '#0F172A',
  darkGrey: '#444651',
  grey: '#566479',
  hairline: '#E2E8F0',
  outline: '#C4C6D2',
  outlineStrong: '#747782',
  sky: '#38BDF8',
  teal: '#0D9488',
  cyan: '#00668A',
  violet: '#7C5CD6',
  amber: '#C77700',
  success: '#046D40',
  warning: '#8A5C00',
  warningDark: '#4F3400',
  error: '#BA1A1A',
  scrim: 'rgba(15, 23, 42, 0.42)',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  info: { text: 'navy', fill: colors.tintPale, border: colors.tintStrong },
  success: { text: 'success', fill: '#F0FDF4', border: '#BBF7D0' },
  warning: { text: 'warning', fill: '#FFF6DA', border: '#FFE29A' },
  error: { text: 'error', fill: '#FFDAD6', border: '#FFB4AB' },
} as const;

export type Tone = keyof typeof tones;

/** Green is kept for a real saving, so that a cost never looks like one. */
export function getSavingTone(saving: number | null): Tone {
  if (saving === null || saving === 0) return 'info';
  return saving > 0 ? 'success' : 'warning';
}

const SERIES_COLORS = [
  colors.navy,
  colors.sky,
  colors.teal,
  colors.amber,
  colors.violet,
  colors.outlineStrong,
];

export function getSeriesColor(index: number): string {
  return SERIES_COLORS[index % SERIES_COLORS.length] ?? colors.navy;
}
