import type { TextStyle } from 'react-native';

// The only place with raw colours and sizes. Everything else names a role from here.

export const colors = {
  canvas: '#F6F7FB',
  card: '#FFFFFF',
  sunken: '#F1F5F9',
  hairline: '#E2E8F0',
  /** The edge of a control, at 3:1 or more on a card and on the canvas. */
  outline: '#7A879B',
  ink: '#0F1F33',
  secondary: '#475569',
  placeholder: '#64748B',
  primary: '#2E3191',
  primaryTint: '#E5E6F4',
  onPrimary: '#FFFFFF',
  money: '#166534',
  danger: '#991B1B',
  /** An area on a map, through which the map still shows. */
  zone: 'rgba(34, 197, 94, 0.18)',
  scrim: 'rgba(15, 31, 51, 0.5)',
  clear: 'transparent',
} as const;
export type ColorRole = keyof typeof colors;

/** Text on its tint. */
export const tones = {
  primary: { ink: colors.primary, tint: colors.primaryTint },
  success: { ink: colors.money, tint: '#DCFCE7' },
  warning: { ink: '#92400E', tint: '#FEF3C7' },
  danger: { ink: colors.danger, tint: '#FEE2E2' },
  offer: { ink: '#5B21B6', tint: '#EDE9FE' },
  service: { ink: '#115E59', tint: '#CCFBF1' },
  neutral: { ink: colors.secondary, tint: colors.sunken },
} as const;
export type Tone = keyof typeof tones;

export const textStyles = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
  /** Phone browsers zoom in on a field whose text is under 16. */
  input: { fontSize: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;
export type TextRole = keyof typeof textStyles;

export const gaps = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 18,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 40,
} as const;
export type Gap = keyof typeof gaps;

export const radii = { sm: 10, md: 14, lg: 18, xl: 22, pill: 999 } as const;

export const sizes = {
  /** The smallest thing that a gloved thumb can hit. */
  target: 48,
  mainTarget: 56,
  tabBar: 56,
  iconSmall: 14,
  icon: 18,
  iconLarge: 22,
  disc: 32,
  discLarge: 64,
  checkbox: 26,
  numberBox: 76,
  thumbnail: 88,
  textArea: 96,
  /** The narrowest that a column of text gets before its row wraps. */
  textColumn: 120,
  figure: 180,
  map: 220,
  phoneColumn: 480,
  hairline: 1,
  outline: 2,
  edge: 4,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.5 } as const;

export const shadows = {
  card: { boxShadow: '0 4px 16px rgba(15, 31, 51, 0.06)' },
  floating: { boxShadow: '0 8px 24px rgba(15, 31, 51, 0.2)' },
} as const;
