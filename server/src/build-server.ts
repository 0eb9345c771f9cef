import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Knex } from 'knex';
import { accountRoutes } from './auth/account-routes';
import { authenticateByDefault, PUBLIC } from './auth/authenticate';
import { LastSyncs } from './auth/last-syncs';
import type { SendCode } from './auth/mail';
import { passkeyRoutes } from './auth/passkey-routes';
import { androidOrigins, type PhoneApps } from './auth/phone-apps';
import { authRoutes } from './auth/routes';
import { loadSigningKey } from './auth/signing-key';
import { clubRoutes } from './clubs/routes';
import { feedRoutes } from './feed/routes';
import { acceptOnlyJson } from './http/bodies';
import { answerErrors, EARLY_ERROR_HANDLERS } from './http/errors';
import { securityHeaders } from './http/security-headers';
import { webApp } from './http/web-app';
import { wellKnownRoutes } from './http/well-known';
import type { GuardSettings } from './limits/guard-settings';
import { limitRoutes } from './limits/route-limits';
import { syncRoutes } from './sync/routes';
import { waitRoute } from './sync/wait';

const REQUEST_TIMEOUT_MS = 120_000;
/** More than a pull that brings nothing or one mark, which would take longer to compress than to answer. */
const COMPRESSED_FROM_BYTES = 2048;

/** What the server takes from the world outside it, and tests replace. */
export interface Surroundings {
  now(): number;
  sendCode: SendCode;
  log(line: string): void;
}

interface ServerParts extends Surroundings {
  db: Knex;
  publicUrl: string;
  webDir: string;
  guards: GuardSettings;
  phoneApps: PhoneApps;
}

export async function buildServer({
  db,
  now,
  sendCode,
  log,
  publicUrl,
  webDir,
  guards,
  phoneApps,
}: ServerParts): Promise<FastifyInstance> {
  const context = { db, now, guards, key: await loadSigningKey(db), lastSyncs: new LastSyncs(db) };
  // Fastify's request log stays off: invite codes and feed tokens travel in paths.
  const app = Fastify({
    ...EARLY_ERROR_HANDLERS,
    trustProxy: guards.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
  });

  app.addHook('onClose', () => context.lastSyncs.close());
  answerErrors(app, log);
  acceptOnlyJson(app);
  securityHeaders(app, publicUrl);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: COMPRESSED_FROM_BYTES,
    // A page of rows is mostly random ids. The usual level takes nearly twice as long to save another 5%.
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  authenticateByDefault(app, context);
  await limitRoutes(app, context);

  app.get('/health', PUBLIC, async () => {
    await db.raw('select 1');
    return { status: 'ok' };
  });
  authRoutes(app, context, sendCode);
  passkeyRoutes(app, context, { id: new URL(publicUrl).hostname, origins: [publicUrl, ...androidOrigins(phoneApps)] });
  wellKnownRoutes(app, phoneApps);
  accountRoutes(app, context);
  clubRoutes(app, context, publicUrl);
  feedRoutes(app, context, publicUrl);
  syncRoutes(app, context);
  await webApp(app, webDir);
  await waitRoute(app, db);
  return app;
}
