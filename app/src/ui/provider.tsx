import { ThemeProvider } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { i18n } from '../i18n/i18n';
// Loaded with the root, ahead of the router's history listener.
import './forms/use-browser-guard';
import { ConfirmProvider } from './feedback/confirm';
import { ToastProvider } from './feedback/toast';
import { LetteringProvider } from './theme/lettering';
import { navigationTheme, paperTheme } from './theme/library-themes';
import { paperIcon } from './theme/paper-icon';
import { useColors } from './theme/use-colors';

const PAPER_SETTINGS = { icon: paperIcon };

export function UiProvider({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const themes = useMemo(() => ({ paper: paperTheme(colors), navigation: navigationTheme(colors) }), [colors]);
  return (
    <I18nextProvider i18n={i18n}>
      <LetteringProvider>
        <PaperProvider theme={themes.paper} settings={PAPER_SETTINGS}>
          <ThemeProvider value={themes.navigation}>
            <StatusBar style="auto" />
            <ToastProvider>
              <ConfirmProvider>{children}</ConfirmProvider>
            </ToastProvider>
          </ThemeProvider>
        </PaperProvider>
      </LetteringProvider>
    </I18nextProvider>
  );
}
