import { addNetworkStateListener } from 'expo-network';
import { onWake, whileInForeground } from '../src/platform/wake';

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

function report(...states) {
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall;
  for (const state of states) listener({ ...state });
}

test('a change in the signal’s strength wakes nothing, and a change of network does', () => {
  const wake = jest.fn();
  onWake(wake);
  report(WIFI, WIFI, WIFI);
  expect(wake).toHaveBeenCalledTimes(1);
  report({ ...WIFI, isInternetReachable: false }, WIFI, { ...WIFI, type: 'CELLULAR' });
  expect(wake).toHaveBeenCalledTimes(4);
});

test('the wait for news starts afresh only on another network', () => {
  const stop = jest.fn();
  whileInForeground(() => stop);
  report(WIFI, WIFI, WIFI, { ...WIFI, type: 'CELLULAR' });
  expect(stop).toHaveBeenCalledTimes(2);
});
