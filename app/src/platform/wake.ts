import { addNetworkStateListener, type NetworkState } from 'expo-network';
import isEqual from 'fast-deep-equal';
import { AppState } from 'react-native';

/** Android also reports each change in a network's strength or speed, which is no reason to sync. */
function onNetworkChange(callback: () => void): { remove(): void } {
  let last: NetworkState | undefined;
  return addNetworkStateListener((state) => {
    if (isEqual(state, last)) return;
    last = state;
    callback();
  });
}

/** Calls back when the app comes to the foreground or the network comes or goes. The result unsubscribes. */
export function onWake(callback: () => void): () => void {
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && callback());
  const network = onNetworkChange(callback);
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
  const network = onNetworkChange(restart);
  restart();
  return () => {
    foreground.remove();
    network.remove();
    stop?.();
  };
}
