export const colors = {
  background: '#0b0d13',
  surfaceLow: '#12151d',
  surfaceHigh: '#191d28',
  surfaceActive: '#222738',
  divider: '#242a38',
  outline: '#363e50',
  foreground: '#f4f6fb',
  foregroundSecondary: '#aab2c2',
  foregroundTertiary: '#8790a2',
  primary: '#9379ff',
  primaryFill: '#6d51e6',
  primaryContainer: '#221c3d',
  onPrimaryContainer: '#cbbfff',
  onFill: '#ffffff',
  statusSecure: '#48d49c',
  statusOpen: '#66aaff',
  statusWarning: '#f5bf55',
  statusCritical: '#ff707e',
  criticalFill: '#cf3246',
  backdrop: '#000000',
} as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: fonts.semibold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 20},
  bodyStrong: {fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20},
  secondary: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  label: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  labelStrong: {fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  captionStrong: {fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16},
  tabLabel: {fontFamily: fonts.medium, fontSize: 11, lineHeight: 14},
  sectionLabel: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;

export const MAX_FONT_SCALE = 2;

/** Large styles grow less, as the systems' own do, and stay at least as large as body text. */
export const maxFontScaleByVariant: Partial<
  Record<keyof typeof typography, number>
> = {display: 1.2, title: 1.4, heading: 1.7};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {
  input: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  rowIcon: 40,
  sheetMaxWidth: 480,
  contentMaxWidth: 660,
  railWidth: 88,
  listPaneWidth: 400,
} as const;

export const MOTION_DURATION_MS = 200;
export const DISABLED_OPACITY = 0.4;
