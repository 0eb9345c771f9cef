import { PUSH_BODY_BYTES } from '@rollbook/core/sync/wire';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { CHECKS_OWN_SIGN_IN } from '../auth/authenticate';
import type { Context } from '../context';
import type { Author } from './club-write';
import { takeOffer } from './offer';
import { readOffer } from './offered';
import { pull } from './pull';
import { push } from './push';
import { readPush, readSyncQuery, type SyncQuery } from './requests';

export function syncRoutes(app: FastifyInstance, { db, now, lastSyncs }: Context): void {
  const read = (request: FastifyRequest): [Author, SyncQuery] => {
    const query = readSyncQuery(request.query);
    return [{ clubId: query.clubId, userId: request.userId, now: now() }, query];
  };

  app.get('/sync/pull', CHECKS_OWN_SIGN_IN, async (request) => {
    const answer = await pull(db, ...read(request), request.signInId);
    lastSyncs.note(request.signInId, now());
    return answer;
  });
  app.post('/sync/offer', { bodyLimit: PUSH_BODY_BYTES }, (request) =>
    takeOffer(db, ...read(request), readOffer(request.body)),
  );
  app.post('/sync/push', { bodyLimit: PUSH_BODY_BYTES }, (request) =>
    push(db, ...read(request), readPush(request.body)),
  );
}
