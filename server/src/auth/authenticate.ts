import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { requireSignIn } from './sign-ins';
import { tokenReader } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller. Empty on a public route. */
    userId: string;
    signInId: string;
  }
  interface FastifyContextConfig {
    isPublic?: boolean;
    checksOwnSignIn?: boolean;
  }
}

/** The options of a route that needs no valid token. */
export const PUBLIC = { config: { isPublic: true } };

/** The options of a route that saves a query by calling `requireSyncingMember`. */
export const CHECKS_OWN_SIGN_IN = { config: { checksOwnSignIn: true } };

/** Runs before the body is read. It asks the database, so that signing a device out holds at once on every process. */
export function authenticateByDefault(app: FastifyInstance, context: Context): void {
  app.decorateRequest('userId', '');
  app.decorateRequest('signInId', '');
  const readToken = tokenReader(context);
  app.addHook('onRequest', async (request) => {
    const { isPublic, checksOwnSignIn } = request.routeOptions.config;
    if (request.is404 || isPublic) return;
    const signIn = readToken(request.headers.authorization);
    if (!checksOwnSignIn) await requireSignIn(context, signIn);
    request.userId = signIn.userId;
    request.signInId = signIn.id;
  });
}
