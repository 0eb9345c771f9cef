import type { DeviceListing } from '@rollbook/core/sync/devices';
import type { Call } from '../server/requests';
import { explain } from './explain';

export const listDevices = (call: Call): Promise<DeviceListing[]> =>
  call<{ devices: DeviceListing[] }>('GET', '/auth/devices').then(({ devices }) => devices, explain());

export const signOutDevice = (call: Call, id: string): Promise<void> =>
  call<void>('DELETE', `/auth/devices/${id}`).catch(explain());
