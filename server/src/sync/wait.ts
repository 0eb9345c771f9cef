import type { WaitAnswer } from '@rollbook/core/sync/wire';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Knex } from 'knex';
import { CHECKS_OWN_SIGN_IN } from '../auth/authenticate';
import { requireKnownHistory, requireSyncingMember } from './access';
import { readSyncQuery, type SyncQuery } from './requests';
import { WaitingRoom } from './waiting-room';
import { hearWakeUps } from './wake-ups';

async function look(
  db: Knex,
  { userId, signInId }: FastifyRequest,
  { clubId, lastPulledAt, history }: SyncQuery,
): Promise<WaitAnswer> {
  const log = await requireSyncingMember(db, { clubId, userId }, signInId);
  await requireKnownHistory(db, clubId, log, lastPulledAt, history);
  return { latest: log.counter, history: log.history };
}

/** The long poll. It says only that there is something to pull, so rows reach a device in one way alone. */
export async function waitRoute(app: FastifyInstance, db: Knex): Promise<void> {
  const room = new WaitingRoom();
  const stopHearing = await hearWakeUps(db, room);
  app.addHook('preClose', async () => room.close());
  app.addHook('onClose', stopHearing);

  app.get('/sync/wait', CHECKS_OWN_SIGN_IN, async (request, reply) => {
    const query = readSyncQuery(request.query);
    // Entering before looking leaves no moment in which a commit is neither seen nor heard.
    const waiter = room.enter(query.clubId, request.signInId);
    // This follows an answer or a refusal as well as a hang-up.
    reply.raw.once('close', () => waiter.end(false));
    const before = await look(db, request, query);
    if (before.latest > (query.lastPulledAt ?? 0)) return before;
    if (await waiter.woken) return look(db, request, query);
    // A kept connection would hold up a server that is stopping.
    if (room.isClosed) reply.header('connection', 'close');
    return before;
  });
}
