import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import { createFact, useFact } from '../../platform/fact';

const USUAL_REM = 16;

// A browser has no event for its font size setting, but a box of one rem follows it.
const rem = document.body.appendChild(document.createElement('div'));
Object.assign(rem.style, { position: 'fixed', width: '1rem' });
const measure = (): number => rem.getBoundingClientRect().width / USUAL_REM;
const fontScale = createFact(measure());
new ResizeObserver(() => fontScale.set(measure())).observe(rem);

export const useFontScale = (): number => useFact(fontScale);

/** React Native for Web sizes text in pixels, which the browser's setting leaves alone. */
export function scaledType(style: StyleProp<TextStyle>, scale: number): StyleProp<TextStyle> {
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
