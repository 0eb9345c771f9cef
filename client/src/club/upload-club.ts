import { RuleError } from '@rollbook/core/problems';
import { explain } from '../account/explain';
import type { OpenClub } from '../account/open-club';
import type { Link } from '../sync/link';
import { registerClub } from '../sync/run';
import type { SyncStatus } from '../sync/status';
import { listInstructors } from './instructors';

/** Asks the server to keep the club. A refusal changes nothing on the device. */
export async function claimPlace(link: Link): Promise<void> {
  const [owner] = await link.store.read(listInstructors);
  await registerClub(link, owner?.displayName ?? null).catch(
    explain({ owner_only: new RuleError('mayNotCreateClubs') }),
  );
}

/** A removal and a deletion have answers of their own, so this one means that the server has no record. */
export const isUnknownToServer = ({ refusal }: SyncStatus): boolean => refusal === 'not_a_member';

/** To the sync that follows, the empty club is one that was restored, and so it is offered everything. */
export async function uploadAgain(open: OpenClub): Promise<void> {
  await claimPlace(open);
  await open.syncer.sync();
}
