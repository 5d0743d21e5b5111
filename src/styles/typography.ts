import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  serif: 'SourceSerif4_600SemiBold',
};

export const TEXT_PRESETS = {
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 20, lineHeight: 26 },
  metric: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 26,
    lineHeight: 30,
    fontVariant: ['tabular-nums'],
  },
  headerTitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof TEXT_PRESETS;
