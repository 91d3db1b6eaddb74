export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

const { regular, semibold, bold } = fontFamilies;

export const textVariants = {
  display: { fontFamily: bold, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: bold, fontSize: 24, lineHeight: 32 },
  subheading: { fontFamily: bold, fontSize: 20, lineHeight: 28 },
  headline: { fontFamily: semibold, fontSize: 17, lineHeight: 24 },
  reading: { fontFamily: regular, fontSize: 17, lineHeight: 27 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: regular, fontSize: 11, lineHeight: 14 },
} as const;
export type TextVariant = keyof typeof textVariants;

/** How far text follows the system's text size. */
export const fontScaleLimits = { tile: 1.2, control: 1.4, reading: 2 } as const;
