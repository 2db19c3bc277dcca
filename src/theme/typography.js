import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

// Inter has no Chinese glyphs, and a fallback font does not inherit the weight of a font file.
export const systemFontStyles = {
  [fontFamilies.regular]: { fontFamily: 'System', fontWeight: '400' },
  [fontFamilies.medium]: { fontFamily: 'System', fontWeight: '500' },
  [fontFamilies.semibold]: { fontFamily: 'System', fontWeight: '600' },
  [fontFamilies.bold]: { fontFamily: 'System', fontWeight: '700' },
};

export const textStyles = {
  display: { fontSize: 26, lineHeight: 32, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
  header: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.semibold },
  caption: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.regular, letterSpacing: -0.2 },
};
