const darkColors = {
  background: '#14181c',
  card: '#1e2328',
  muted: '#2c3440',
  segmentTrack: '#21272e',
  selectedSegment: '#3d4856',
  border: 'rgba(255,255,255,0.08)',
  text: '#e8ebf0',
  textSecondary: '#9aa4b3',
  textDisabled: '#4d555f',
  primary: '#00e054',
  onPrimary: '#06210f',
  inversePrimary: '#00702f',
  primarySurface: '#12321f',
  warning: '#f5b040',
  warningSurface: '#2f2a20',
  warningBadge: '#423827',
  error: '#ff7b8a',
  errorSurface: '#3d272d',
  star: '#facc15',
  scrim: 'rgba(0,0,0,0.65)',
  shadow: 'rgba(0,0,0,0.35)',
  mapFailure: '#343a41',
};

export type ThemeColors = typeof darkColors;

const lightColors: ThemeColors = {
  background: '#f5f4f1',
  card: '#ffffff',
  muted: '#e5e3de',
  segmentTrack: '#e5e3de',
  selectedSegment: '#ffffff',
  border: 'rgba(0,0,0,0.1)',
  text: '#14181c',
  textSecondary: '#596066',
  textDisabled: '#b9b8b3',
  primary: '#007a33',
  onPrimary: '#ffffff',
  inversePrimary: '#00e054',
  primarySurface: '#e0f1e4',
  warning: '#8a5200',
  warningSurface: '#faeed6',
  warningBadge: '#f5e3c2',
  error: '#c0153a',
  errorSurface: '#fbe3e7',
  star: '#a86f00',
  scrim: 'rgba(0,0,0,0.45)',
  shadow: 'rgba(0,0,0,0.12)',
  mapFailure: '#d5d5d3',
};

/** Colours over photos, club colours and illustrations; the same in both themes. */
export const artworkColors = {
  light: '#ffffff',
  dark: '#14181c',
  controlBackground: 'rgba(0,0,0,0.5)',
  defaultClub: '#56657a',
  pitch: '#1f8a45',
  pitchShadow: '#136b33',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 6, card: 12, control: 16, sheet: 20, full: 999 };

export const TOUCH_TARGET_SIZE = 44;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

export const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};
