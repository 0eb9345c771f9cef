import type { Feed } from '@rollbook/core/sync/wire';
import { id } from '@rollbook/core/tables/fields';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import { PUBLIC } from '../auth/authenticate';
import type { Context } from '../context';
import { readFields } from '../http/bodies';
import { currentToken, feedUrl, publishFeed, stopFeed, tokenIn } from './addresses';
import { Calendars } from './calendars';

const clubPath = object({ clubId: id() });
const POLLS_A_MINUTE = 120;

export function feedRoutes(app: FastifyInstance, context: Context, publicUrl: string): void {
  const { db, guards } = context;
  const calendars = new Calendars(context);

  app.get('/clubs/:clubId/feed', async ({ userId, params }): Promise<{ feed: Feed | null }> => {
    const token = await currentToken(db, userId, readFields(clubPath, params).clubId);
    return { feed: token ? { url: feedUrl(publicUrl, token) } : null };
  });

  app.post('/clubs/:clubId/feed', async ({ userId, params }): Promise<Feed> => {
    return { url: feedUrl(publicUrl, await publishFeed(db, userId, readFields(clubPath, params).clubId)) };
  });

  app.delete('/clubs/:clubId/feed', async ({ userId, params }, reply) => {
    await stopFeed(db, userId, readFields(clubPath, params).clubId);
    return reply.code(204).send();
  });

  const config = { ...PUBLIC.config, rateLimit: { max: POLLS_A_MINUTE * guards.rateLimitScale } };
  app.get<{ Params: { file: string } }>('/feeds/:file', { config }, async ({ params, headers }, reply) => {
    const token = tokenIn(params.file);
    const calendar = token && (await calendars.find(token));
    if (!calendar) return reply.callNotFound();
    reply.headers({ etag: calendar.etag, 'cache-control': 'private, no-cache', 'x-robots-tag': 'noindex' });
    if (headers['if-none-match']?.includes(calendar.etag)) return reply.code(304).send();
    return reply.type('text/calendar; charset=utf-8').send(calendar.text);
  });
}
