import { basename, extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { PUBLIC } from '../auth/authenticate';
import { CONTENT_HASH, INTERFACE_PATH } from './served-paths';

const ASSET_PATH = /^\/(_expo|assets)\//;

const cacheRuleFor = (file: string): string =>
  CONTENT_HASH.test(basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache';

/** Serves the web build. A path that names neither a file nor the interface is a screen, and gets the page. */
export async function webApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders: (reply, file) => reply.header('cache-control', cacheRuleFor(file)),
  });
  app.get<{ Params: { '*': string } }>('/*', PUBLIC, (request, reply) => {
    const path = `/${request.params['*']}`;
    if (INTERFACE_PATH.test(path)) return reply.callNotFound();
    return reply.sendFile(extname(path) || ASSET_PATH.test(path) ? path : '/index.html');
  });
}
