import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import type { TextStyle } from 'react-native';

export const LETTERING = 'BarlowSemiCondensed_600SemiBold';
export const FONT_FILE = BarlowSemiCondensed_600SemiBold;

export const TYPE = {
  display: { fontSize: 40, lineHeight: 46 },
  title: { fontSize: 28, lineHeight: 34 },
  heading: { fontSize: 20, lineHeight: 26 },
  figure: { fontSize: 20, lineHeight: 24 },
  tab: { fontSize: 16, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type Variant = keyof typeof TYPE;
export const LETTERED: readonly Variant[] = ['display', 'title', 'heading', 'figure', 'tab'];
