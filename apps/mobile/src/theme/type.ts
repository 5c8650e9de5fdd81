import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, because Android picks no weight within a loaded font. */
export const fonts = {
  regular: 'Nunito_400Regular',
  bold: 'Nunito_700Bold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const textStyles = {
  tabTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  row: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  excerpt: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  meta: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
