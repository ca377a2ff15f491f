const sharedColors = {
  accent: '#F4B942',
  accentLight: '#FFE39B',
  onAccent: '#2A1D00',
  hero: '#0D475C',
  heroGlow: '#2AA5C9',
  heroGradientEnd: '#072634',
  heroFill: '#FFFFFF1F',
  heroDivider: '#FFFFFF29',
  heroTrack: '#FFFFFF33',
  onHero: '#FFFFFF',
  onHeroSecondary: '#BBD6E0',
  confettiBlue: '#7CCBE3',
  confettiPink: '#F9A8D4',
  scrim: '#04141C99',
  photoBackdrop: '#000000',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#F3F5F7',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EEF1',
  border: '#DFE6EA',
  borderStrong: '#788B96',
  text: '#0F1F29',
  textSecondary: '#52646F',
  primary: '#0D475C',
  onPrimary: '#FFFFFF',
  primarySoft: '#E2F0F4',
  progress: '#14779A',
  progressHigh: '#C96200',
  accentSoft: '#FEF3D9',
  accentText: '#7A4E00',
  success: '#12703F',
  successSoft: '#E2F5EA',
  danger: '#B8291F',
  dangerSoft: '#FDEAE8',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#08151C',
  surface: '#11232D',
  surfaceMuted: '#1B323E',
  border: '#27414E',
  borderStrong: '#6C8896',
  text: '#F1F6F8',
  textSecondary: '#A5B8C2',
  primary: '#7CCBE3',
  onPrimary: '#06222E',
  primarySoft: '#14394A',
  progress: '#7CCBE3',
  progressHigh: '#F4B942',
  accentSoft: '#382C0F',
  accentText: '#F8D283',
  success: '#6FD9A0',
  successSoft: '#123526',
  danger: '#FF9C92',
  dangerSoft: '#431D1B',
};

/** Pairs of fill and content colours that meet WCAG AA in both themes. */
export const tones = {
  primary: { fill: 'primarySoft', content: 'primary' },
  accent: { fill: 'accentSoft', content: 'accentText' },
  success: { fill: 'successSoft', content: 'success' },
  danger: { fill: 'dangerSoft', content: 'danger' },
  neutral: { fill: 'surfaceMuted', content: 'text' },
  surface: { fill: 'surface', content: 'text' },
  gold: { fill: 'accent', content: 'onAccent' },
  urgent: { fill: 'danger', content: 'onPrimary' },
  hero: { fill: 'hero', content: 'onHero' },
  onHero: { fill: 'heroFill', content: 'onHero' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;

export type Spacing = 0 | 2 | 4 | 6 | 8 | 12 | 16 | 20 | 24;

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 48;

export const radii = { stepper: 8, field: 12, button: 14, card: 16, sheet: 20, full: 999 } as const;

export const shadows = {
  card: '0 0 0 1px #0726340A, 0 2px 10px #07263412',
  button: '0 4px 12px #07263433',
  heroCard: '0 6px 16px #07263433',
  actionBar: '0 -6px 20px #0726340F',
  sellButton: '0 -2px 14px #07263440',
  focusRing: '0 0 0 3px #14779A29',
  artwork: '0 8px 20px #04141C80',
} as const;

// Each font's file name equals its PostScript name, so one fontFamily works on iOS and Android.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 44, letterSpacing: -1.2 },
  title1: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title2: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.5 },
  title3: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.35 },
  headline: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  input: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.05 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20, letterSpacing: -0.15 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof typography;
