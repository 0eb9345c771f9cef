import { FontDisplay, useFonts } from 'expo-font';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import type { TextStyle } from 'react-native';
import { FONT_FILE, LETTERING } from './type';

const LOADED: TextStyle = { fontFamily: LETTERING };
const MEANWHILE: TextStyle = { fontWeight: '600' };
const Lettering = createContext(MEANWHILE);

/** Titles show in the platform's face until Barlow has loaded, so no text waits for it. */
export function LetteringProvider({ children }: PropsWithChildren): ReactElement {
  const [isLoaded] = useFonts({ [LETTERING]: { uri: FONT_FILE, display: FontDisplay.SWAP } });
  return <Lettering value={isLoaded ? LOADED : MEANWHILE}>{children}</Lettering>;
}

export const useLettering = (): TextStyle => use(Lettering);
