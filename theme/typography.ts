import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { StyleSheet } from 'react-native';

/** One family name per weight, because Android does not select a loaded font by `fontWeight`. */
export const fontAssets = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_800ExtraBold,
};

export const typography = StyleSheet.create({
  display: { fontFamily: 'PlusJakartaSans_800ExtraBold', fontSize: 56, lineHeight: 66 },
  title: { fontFamily: 'PlusJakartaSans_800ExtraBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  subtitle: { fontFamily: 'PlusJakartaSans_800ExtraBold', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'PlusJakartaSans_800ExtraBold', fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: 'PlusJakartaSans_600SemiBold', fontSize: 16, lineHeight: 21 },
  body: { fontFamily: 'PlusJakartaSans_400Regular', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'PlusJakartaSans_600SemiBold', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'PlusJakartaSans_500Medium', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'PlusJakartaSans_600SemiBold', fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof typography;
