import type { Device } from '@rollbook/client/account/device';
import type { DeviceState } from '@rollbook/client/account/device-state';
import { createContext, use, useSyncExternalStore } from 'react';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('A screen that needs the device must be under the root layout');
  return device;
}

export function useDeviceState(): DeviceState {
  const device = useDevice();
  return useSyncExternalStore(device.subscribe, () => device.state);
}
