/** One family per weight, because Android ignores `fontWeight` on a font loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

const { regular, medium, semibold } = fontFamilies;

export const typography = {
  hero: { fontFamily: medium, fontSize: 52, lineHeight: 60, letterSpacing: -2.2 },
  display: { fontFamily: semibold, fontSize: 38, lineHeight: 44, letterSpacing: -1.4 },
  largeField: { fontFamily: medium, fontSize: 38, lineHeight: 46, letterSpacing: -1.2 },
  title: { fontFamily: semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  figure: { fontFamily: medium, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  field: { fontFamily: medium, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof typography;

/** The layouts hold to 200%, and iOS goes above 350%. Hero-size variants are already large. */
export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize > typography.title.fontSize ? 1.4 : 2;
}
