import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';
import { paperIcon } from './paper-icon';
import { paperTheme } from './paper-theme';
import { useColors } from './use-colors';

const SETTINGS = { icon: paperIcon };

/** Gives the phones' day and time pickers our theme and icons. */
export function PaperRoot({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const theme = useMemo(() => paperTheme(colors), [colors]);
  return (
    <PaperProvider theme={theme} settings={SETTINGS}>
      {children}
    </PaperProvider>
  );
}
