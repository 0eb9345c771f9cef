import { Refusal, type User } from '@rollbook/core/sync/wire';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { limitRequest } from './route-limits';

const HOURLY = { account: 20, network: 100 };

const isAmong = (owners: string[], email: string): boolean =>
  owners.some((owner) => (owner.startsWith('@') ? email.endsWith(owner) : email === owner));

/** Repeating the request for a club that exists makes nothing, and so is neither refused nor counted. */
export async function admitNewClub(
  context: Context,
  request: FastifyRequest,
  owner: User,
  clubId: string,
): Promise<void> {
  if (await context.db('clubLogs').where({ clubId }).first('clubId')) return;
  const { allowedOwners } = context.guards;
  if (allowedOwners && !isAmong(allowedOwners, owner.email)) {
    throw new Refusal('owner_only', 'This address may not create clubs here. Ask whoever runs the server to allow it.');
  }
  await limitRequest(context, request, HOURLY);
}
