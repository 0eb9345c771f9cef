import type { MD3Theme } from 'react-native-paper';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { type Colors, DARK, RADIUS } from './tokens';

export function paperTheme(colors: Colors): MD3Theme {
  const base = colors === DARK ? MD3DarkTheme : MD3LightTheme;
  const { surface } = colors;
  return {
    ...base,
    roundness: RADIUS,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.soft.accent,
      onPrimaryContainer: colors.accent,
      secondary: colors.muted,
      secondaryContainer: colors.soft.accent,
      onSecondaryContainer: colors.accent,
      tertiary: colors.accent,
      tertiaryContainer: colors.soft.accent,
      onTertiaryContainer: colors.accent,
      background: colors.ground,
      onBackground: colors.ink,
      surface,
      onSurface: colors.ink,
      surfaceVariant: colors.soft.muted,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.rule,
      error: colors.accent,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
