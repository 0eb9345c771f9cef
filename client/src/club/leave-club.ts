import { RuleError } from '@rollbook/core/problems';
import { explain } from '../account/explain';
import type { OpenClub } from '../account/open-club';
import { isRefusal } from '../server/requests';

const ALREADY_OUT = ['membership_removed', 'club_deleted', 'not_a_member'] as const;

/** Resolves once the server does not count the user among the club's instructors. */
export async function leaveOnServer({ id, call, store }: OpenClub): Promise<void> {
  try {
    await call('DELETE', `/clubs/${id}/members/${store.context.userId}`);
  } catch (error) {
    if (ALREADY_OUT.some((code) => isRefusal(error, code))) return;
    explain({ invalid: new RuleError('ownerCannotLeave') })(error);
  }
}
