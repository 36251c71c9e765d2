// Two weights of one typeface. A weight is a family of its own, so `fontWeight` is never set.
const fonts = { regular: 'Nunito_500Medium', bold: 'Nunito_700Bold' } as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 54 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 35 },
  figure: { fontFamily: fonts.bold, fontSize: 23, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 25 },
  lead: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 27 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
