export const fonts = {
  regular: 'Manrope-Regular',
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 41 },
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36 },
  pageTitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  sectionTitle: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 25 },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  helper: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
