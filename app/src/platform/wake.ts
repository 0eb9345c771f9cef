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

/** Keeps work going only in the foreground. It starts afresh on waking, when its connection may be dead. */
export function whileInForeground(start: () => () => void): () => void {
  let stop: (() => void) | undefined;
  const restart = (): void => {
    stop?.();
    stop = AppState.currentState === 'background' ? undefined : start();
  };
  const foreground = AppState.addEventListener('change', restart);
  const network = addNetworkStateListener(restart);
  restart();
  return () => {
    foreground.remove();
    network.remove();
    stop?.();
  };
}
