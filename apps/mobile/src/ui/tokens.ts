// The only definition of the design tokens. tailwind.config.ts derives its theme from this file.

const THEME_INDEPENDENT_COLORS = {
  'result-danger': '#991B1B',
  'result-danger-foreground': '#FFFFFF',
  'result-danger-muted': '#FFDAD6',
  'tab-bar': '#006D37',
  'tab-inactive': '#CDE8D8',
  brand: '#005228',
  'brand-foreground': '#FFFFFF',
  'brand-muted': '#BFDCCB',
  /** Dividers, tracks and the active tab on green or red. */
  highlight: '#FFFFFF30',
  progress: '#9FE3B8',
  scrim: '#06100CA8',
};

const LIGHT_PALETTE = {
  ...THEME_INDEPENDENT_COLORS,
  background: '#F3F6F3',
  surface: '#FFFFFF',
  'surface-muted': '#F3F6F3',
  foreground: '#122A23',
  'foreground-muted': '#55655E',
  border: '#DDE5E0',
  'input-border': '#7F938A',
  primary: '#005228',
  'primary-foreground': '#FFFFFF',
  'primary-subtle': '#DDEEE3',
  danger: '#991B1B',
  'danger-subtle': '#FFDAD6',
  warning: '#92400E',
  'warning-subtle': '#FEF3C7',
  info: '#075985',
  'info-subtle': '#E0F2FE',
  result: '#005228',
  'result-foreground': '#FFFFFF',
  'result-muted': '#BFDCCB',
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  ...THEME_INDEPENDENT_COLORS,
  background: '#0C1613',
  surface: '#14211C',
  'surface-muted': '#1A2A23',
  foreground: '#E2ECE7',
  'foreground-muted': '#93A59D',
  border: '#2B3C35',
  'input-border': '#647970',
  primary: '#54B683',
  'primary-foreground': '#00261A',
  'primary-subtle': '#1B3A2B',
  danger: '#FFB4AB',
  'danger-subtle': '#4A1D1D',
  warning: '#F0B35A',
  'warning-subtle': '#3A2A12',
  info: '#7DD3FC',
  'info-subtle': '#0C2A3A',
  result: '#1A2A23',
  'result-foreground': '#E2ECE7',
  'result-muted': '#93A59D',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'IBMPlexMono_400Regular',
  'mono-semibold': 'IBMPlexMono_600SemiBold',
};

export const TYPE_SCALE = {
  overline: { fontSize: 12, lineHeight: 16 },
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 16, lineHeight: 22 },
  header: { fontSize: 17, lineHeight: 24 },
  title: { fontSize: 22, lineHeight: 28 },
  display: { fontSize: 40, lineHeight: 46 },
};

export const MAX_FONT_SCALE = 1.3;

export const RADII = { badge: 10, input: 14, card: 20, result: 24, sheet: 28 };

export const SIZES = { margin: 18, card: 16, gap: 14, row: 56, input: 48, button: 52, target: 44, tile: 36 };

export const ICON_SIZES = { tiny: 12, small: 16, medium: 20, large: 24, huge: 48 };

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px #122A2312' },
  raised: { boxShadow: '0 4px 12px #122A2326' },
  footer: { boxShadow: '0 -4px 16px #122A231A' },
};

export const MOTION = { pressScale: 0.97, pressMs: 120, sheetMs: 220 };

export const GRID_SIZES = { sizeColumn: 44, column: 58, wideColumn: 118, row: 44, gap: 2 };
