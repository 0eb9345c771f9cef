import { check } from '@rollbook/core/problems';
import { Refusal } from '@rollbook/core/sync/wire';
import type { FastifyInstance } from 'fastify';
import type { Schema } from 'yup';
import { refusalOfShape } from './json-shape';

export function acceptOnlyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients name the type on every request, also on those that have no body.
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') return done(null, undefined);
    const refusal = refusalOfShape(body);
    return refusal ? done(refusal) : parseJson(request, body, done);
  });
}

/** Trims text as the forms do, converts nothing else, and throws for the first fault. */
export function readFields<T>(schema: Schema<T>, body: unknown = {}): T {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new Refusal('invalid', 'The body must be a JSON object.');
  }
  const trimmed = Object.entries(body).map(([name, value]) => [
    name,
    typeof value === 'string' ? value.trim() || null : value,
  ]);
  return check(schema, Object.fromEntries(trimmed));
}
