import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Knex } from 'knex';
import { buildServer, type Surroundings } from './build-server';
import type { Config } from './config';
import { openDatabase } from './database/open';
import { codeOf, messageOf } from './failures';

/** How long requests under way may take to finish once the server is stopping. */
const GRACE_MS = 3000;

export interface RunningServer {
  url: string;
  db: Knex;
  /** May be called more than once. */
  close(): Promise<void>;
}

async function listen(app: FastifyInstance, { host, port }: Config): Promise<string> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw new Error(
      codeOf(error) === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the program that uses it, or set PORT to another.`
        : `Cannot listen there. Check HOST and PORT (${messageOf(error)}).`,
    );
  }
  return `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

async function stop(app: FastifyInstance, db: Knex): Promise<void> {
  const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearTimeout(cutOff);
  await db.destroy();
}

export async function startServer(config: Config, surroundings: Surroundings): Promise<RunningServer> {
  const db = await openDatabase(config);
  try {
    const app = await buildServer({
      ...surroundings,
      db,
      publicUrl: config.publicUrl,
      phoneApps: config.phoneApps,
      webDir: config.webDir,
      guards: config.guards,
    });
    const url = await listen(app, config);
    let stopping: Promise<void> | undefined;
    return { url, db, close: () => (stopping ??= stop(app, db)) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
