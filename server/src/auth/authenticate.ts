import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { readToken } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller. Empty on a public route. */
    userId: string;
  }
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
}

/** The options of a route that needs no valid token. */
export const PUBLIC = { config: { isPublic: true } };

/** Runs before the body is read, and asks nothing of the database. */
export function authenticateByDefault(app: FastifyInstance, context: Context): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    request.userId = readToken(context, request.headers.authorization).userId;
  });
}
