import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the app comes to the foreground or the network comes or goes. The result unsubscribes. */
export function onWake(callback: () => void): () => void {
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && callback());
  const network = addNetworkStateListener(() => callback());
  return () => {
    foreground.remove();
    network.remove();
  };
}
