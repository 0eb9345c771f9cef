import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { networkOf } from './networks';
import { spend, tooOften } from './tallies';

/** Requests an hour. A network's share leaves room for a whole club behind one router. */
interface Shares {
  account?: number;
  network: number;
}

const HOURLY: Record<string, Shares> = {
  'POST /auth/code': { network: 200 },
  'POST /auth/verify': { network: 400 },
  'POST /auth/passkey/options': { network: 400 },
  'POST /auth/passkey/verify': { network: 400 },
  'POST /auth/passkeys/options': { account: 40, network: 200 },
  'POST /invites': { account: 100, network: 200 },
  'POST /invites/:code/accept': { account: 20, network: 200 },
};

const REQUESTS_A_MINUTE = 6000;
/** More than one process serves, since a caller that is forgotten starts again from nought. */
const COUNTED_CALLERS = 50_000;

const routeOf = ({ method, routeOptions }: FastifyRequest): string => `${method} ${routeOptions.url}`;

export function limitRequest(context: Context, request: FastifyRequest, { account, network }: Shares): Promise<void> {
  const route = routeOf(request);
  return spend(context, [
    ...(account ? [{ subject: `${route} ${request.userId}`, most: account }] : []),
    { subject: `${route} ${networkOf(request.ip)}`, most: network },
  ]);
}

/** Runs once the caller is known, and before the body is read. */
export async function limitRoutes(app: FastifyInstance, context: Context): Promise<void> {
  app.addHook('onRoute', (route) => {
    const shares = HOURLY[`${route.method} ${route.url}`];
    if (shares)
      route.onRequest = [
        route.onRequest ?? [],
        (request: FastifyRequest): Promise<void> => limitRequest(context, request, shares),
      ].flat();
  });
  // This one covers every route. It counts in memory, so that an idle poll costs no further query.
  await app.register(rateLimit, {
    max: REQUESTS_A_MINUTE * context.guards.rateLimitScale,
    timeWindow: 60_000,
    cache: COUNTED_CALLERS,
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
    keyGenerator: (request) => request.userId || networkOf(request.ip),
    errorResponseBuilder: (_request, { ttl }) => tooOften(ttl),
  });
}
