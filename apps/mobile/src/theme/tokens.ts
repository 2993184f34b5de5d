export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { field: 14, banner: 18, button: 20, card: 24, hero: 28, pill: 999 } as const;

export const size = {
  touchTarget: 44,
  button: 56,
  tabBar: 66,
  /** Width from which screens use two columns. */
  wideLayout: 680,
  singleColumnMax: 600,
  twoColumnMax: 1080,
} as const;

export const durationMs = { short: 200, medium: 280, long: 360 } as const;

export const fontFamily = {
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
  extraBold: 'Pretendard-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamily.extraBold, fontSize: 58, lineHeight: 66, letterSpacing: -1.5 },
  figure: { fontFamily: fontFamily.extraBold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: fontFamily.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamily.extraBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fontFamily.bold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamily.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamily.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamily.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamily.medium, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamily.bold, fontSize: 11, lineHeight: 15 },
} as const;

export type TextVariant = keyof typeof typography;
