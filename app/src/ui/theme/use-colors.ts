import { useColorScheme } from 'react-native';
import { type Colors, DARK, LIGHT } from './tokens';

export const useColors = (): Colors => (useColorScheme() === 'dark' ? DARK : LIGHT);
