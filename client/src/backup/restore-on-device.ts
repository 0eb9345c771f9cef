import { readHeader } from '@rollbook/core/backup/read';
import { LENGTHS } from '@rollbook/core/tables/fields';
import type { Device } from '../account/device';
import { catalogueOf, localCatalogueOf } from '../account/device-state';
import { fillFromBackup } from './restore';

interface Options {
  /** Words the name of a club that is restored beside its namesake. */
  copyName(name: string): string;
  onProgress(fraction: number): void;
}

/** Makes a club of the file and opens it. Its id is new, so it cannot mix with its original, here or on a server. */
export async function restoreOnDevice(
  device: Device,
  file: Uint8Array,
  { copyName, onProgress }: Options,
): Promise<void> {
  const original = readHeader(file).name;
  const known = [...localCatalogueOf(device.state).clubs, ...catalogueOf(device.state).clubs];
  const shortened = [...original].slice(0, LENGTHS.name - copyName('').length).join('');
  const name = known.some((club) => club.name === original) ? copyName(shortened) : original;
  await device.localClubs.createBy(name, (store) => fillFromBackup(store, file, name, onProgress));
  device.choose('alone');
}
