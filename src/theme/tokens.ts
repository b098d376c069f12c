import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { iconSquare: 12, input: 14, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const typography = {
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: -0.2 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Colours of the stage illustrations, equal in both colour schemes. */
export const stageColors = {
  beams: ['#FFB454', '#5BB2FF', '#FF7FB0', '#9A7BFF'],
  logoGradient: ['#1583D8', '#0A3C78'],
  lens: '#FFFFFF',
  lightPool: '#FFC163',
} as const;
