import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { type Colors, DARK, LIGHT } from './tokens';

// Read once and then followed. Components that each ask for themselves can miss a change, and leave half a screen dark.
let scheme = Appearance.getColorScheme();
const listeners = new Set<() => void>();
Appearance.addChangeListener(({ colorScheme }) => {
  scheme = colorScheme;
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const currentColors = (): Colors => (scheme === 'dark' ? DARK : LIGHT);

export const useColors = (): Colors => useSyncExternalStore(subscribe, currentColors);
