import { useWindowDimensions } from 'react-native';

/** How many times its usual size the user wants text to be. */
export const useFontScale = (): number => useWindowDimensions().fontScale;

/** A phone enlarges text by itself. */
export const scaledType = <Style>(style: Style, _scale: number): Style => style;
