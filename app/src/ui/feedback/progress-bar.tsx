import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { paperTheme } from '../theme/paper-theme';
import { useColors } from '../theme/use-colors';
import { useReducedMotion } from '../theme/use-reduced-motion';

const HEIGHT = 4;

/** `progress` runs from 0 to 1. Leave it out when the end is unknown. */
export function ProgressBar({ label, progress }: { label: string; progress?: number }): ReactElement {
  const isStill = useReducedMotion();
  const colors = useColors();
  const theme = useMemo(() => paperTheme(colors), [colors]);
  // In a browser Paper's bar is as tall as its parent.
  return (
    <View style={{ height: HEIGHT, alignSelf: 'stretch' }}>
      <PaperProgressBar
        theme={theme}
        aria-label={label}
        progress={progress}
        indeterminate={progress === undefined && !isStill}
        style={{ borderRadius: HEIGHT / 2 }}
      />
    </View>
  );
}
