import type { TextStyle } from 'react-native';

/** PostScript names of the files in assets/fonts. Each weight is its own family, so no style sets fontWeight. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  condensedBold: 'BarlowCondensed-Bold',
  condensedExtraBold: 'BarlowCondensed-ExtraBold',
} as const;

/** The most that Dynamic Type enlarges text and inputs. */
export const MAX_FONT_SIZE_MULTIPLIER = 1.6;

export const textVariants = {
  hero: { fontFamily: fonts.condensedExtraBold, fontSize: 60, lineHeight: 68, textTransform: 'uppercase' },
  displayLarge: {
    fontFamily: fonts.condensedExtraBold,
    fontSize: 44,
    lineHeight: 50,
    textTransform: 'uppercase',
  },
  display: { fontFamily: fonts.condensedExtraBold, fontSize: 34, lineHeight: 40, textTransform: 'uppercase' },
  score: { fontFamily: fonts.condensedBold, fontSize: 28, lineHeight: 32 },
  section: { fontFamily: fonts.condensedBold, fontSize: 20, lineHeight: 24, textTransform: 'uppercase' },
  scoreSmall: { fontFamily: fonts.condensedBold, fontSize: 20, lineHeight: 24 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 29 },
  subtitle: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 25 },
  headline: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  reading: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 26 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  option: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  segment: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15 },
  tabLabel: { fontFamily: fonts.medium, fontSize: 10, lineHeight: 13 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
