import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { Figtree_900Black } from '@expo-google-fonts/figtree/900Black';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Figtree_500Medium,
  Figtree_600SemiBold,
  Figtree_800ExtraBold,
  Figtree_900Black,
};

// Android selects a bundled font's weight by family name, not by `fontWeight`.
export const fonts = {
  medium: 'Figtree_500Medium',
  semiBold: 'Figtree_600SemiBold',
  extraBold: 'Figtree_800ExtraBold',
  black: 'Figtree_900Black',
} as const satisfies Record<string, keyof typeof fontAssets>;

export const typography = {
  display: { fontFamily: fonts.black, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: fonts.black, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  subtitle: { fontFamily: fonts.black, fontSize: 27, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.black, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  rowTitle: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  support: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.extraBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
