import { DarkTheme, DefaultTheme, type Theme } from 'expo-router/react-navigation';
import { type Colors, DARK } from './tokens';

export function navigationTheme(colors: Colors): Theme {
  const base = colors === DARK ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.ground,
      card: colors.surface,
      text: colors.ink,
      border: colors.rule,
    },
  };
}
