import { ThemeProvider } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../i18n/i18n';
// Loaded with the root, ahead of the router's history listener.
import './forms/use-browser-guard';
import { ConfirmProvider } from './feedback/confirm';
import { ToastProvider } from './feedback/toast';
import { LetteringProvider } from './theme/lettering';
import { navigationTheme } from './theme/navigation-theme';
import { PaperRoot } from './theme/paper-root';
import { useColors } from './theme/use-colors';

export function UiProvider({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  return (
    <I18nextProvider i18n={i18n}>
      <LetteringProvider>
        <PaperRoot>
          <ThemeProvider value={theme}>
            <StatusBar style="auto" />
            <ToastProvider>
              <ConfirmProvider>{children}</ConfirmProvider>
            </ToastProvider>
          </ThemeProvider>
        </PaperRoot>
      </LetteringProvider>
    </I18nextProvider>
  );
}
