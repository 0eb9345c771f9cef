import { namedDeviceRequest } from '@rollbook/core/sync/devices';
import { isCredentialId, newPasskeyRequest, passkeySignInRequest } from '@rollbook/core/sync/passkeys';
import { Refusal } from '@rollbook/core/sync/wire';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { readFields } from '../http/bodies';
import { PUBLIC } from './authenticate';
import {
  addPasskey,
  listPasskeys,
  type RelyingParty,
  removePasskey,
  startAddingPasskey,
  startPasskeySignIn,
  userOfPasskey,
} from './passkeys';
import { startSignIn } from './sign-ins';

export function passkeyRoutes(app: FastifyInstance, context: Context, party: RelyingParty): void {
  app.post('/auth/passkey/options', PUBLIC, () => startPasskeySignIn(context, party));

  app.post('/auth/passkey/verify', PUBLIC, async (request) => {
    const { response } = readFields(passkeySignInRequest, request.body);
    const { deviceName } = readFields(namedDeviceRequest, request.body);
    return startSignIn(context, await userOfPasskey(context, party, response), deviceName);
  });

  app.get('/auth/passkeys', async ({ userId }) => ({ passkeys: await listPasskeys(context, userId) }));

  app.post('/auth/passkeys/options', ({ userId }) => startAddingPasskey(context, party, userId));

  app.post('/auth/passkeys', async ({ userId, body }, reply) => {
    await addPasskey(context, party, userId, readFields(newPasskeyRequest, body));
    return reply.code(204).send();
  });

  // The id is in the query, since it can be longer than a path's parameter may be.
  app.delete<{ Querystring: { id: string } }>('/auth/passkeys', async ({ userId, query }, reply) => {
    if (!isCredentialId(query.id)) throw new Refusal('invalid', 'Name the passkey as ?id=ID.');
    await removePasskey(context, userId, query.id);
    return reply.code(204).send();
  });
}
