import { id } from '@rollbook/core/tables/fields';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import type { Context } from '../context';
import { readFields } from '../http/bodies';
import { deleteAccount } from './delete-account';
import { endSignIn, listSignIns } from './sign-ins';

const devicePath = object({ id: id() });

export function accountRoutes(app: FastifyInstance, context: Context): void {
  app.get('/auth/devices', async ({ userId, signInId }) => ({
    devices: await listSignIns(context, { id: signInId, userId }),
  }));

  app.delete('/auth/devices/:id', async ({ userId, params }, reply) => {
    await endSignIn(context, { id: readFields(devicePath, params).id, userId });
    return reply.code(204).send();
  });

  app.delete('/auth/account', async ({ userId }, reply) => {
    await deleteAccount(context, userId);
    return reply.code(204).send();
  });
}
