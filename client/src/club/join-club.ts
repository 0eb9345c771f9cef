import type { Device } from '../account/device';
import { catalogueOf } from '../account/device-state';

/** Joins the invite's club and opens it. Someone who is in it already only opens it. */
export async function joinByInvite(
  device: Device,
  code: string,
  displayName?: string | null,
): Promise<{ name: string; wasMember: boolean }> {
  await device.refreshClubs();
  const before = catalogueOf(device.state).clubs;
  await device.joinClub(code, displayName);
  const isOpen = ({ id }: { id: string }): boolean => id === device.state.open?.id;
  return { name: catalogueOf(device.state).clubs.find(isOpen)?.name ?? '', wasMember: before.some(isOpen) };
}
