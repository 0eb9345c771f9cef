import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { RuleError } from '@rollbook/core/problems';
import { ERROR_STATUSES, Refusal } from '@rollbook/core/sync/wire';
import type { FastifyInstance, FastifyReply, FastifyServerOptions } from 'fastify';
import { isOutage } from '../database/outages';
import { codeOf, traceOf } from '../failures';

const bodyOf = ({ code, message }: Refusal): string => JSON.stringify({ error: code, message });

const isCallersFault = (error: unknown): error is Error =>
  error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500;

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof RuleError) return new Refusal('invalid', error.message);
  if (codeOf(error) === 'FST_ERR_CTP_BODY_TOO_LARGE') return new Refusal('too_large', 'The body is too large.');
  if (codeOf(error) === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return new Refusal('invalid', 'The body must be JSON, sent as Content-Type: application/json.');
  }
  if (isCallersFault(error)) return new Refusal('invalid', error.message);
  if (isOutage(error)) return new Refusal('unavailable', 'The server cannot use its database. Try again shortly.');
  return new Refusal('internal', 'Something went wrong on the server.');
}

function refuse(reply: FastifyReply, refusal: Refusal): void {
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  if (refusal.code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply
    .code(ERROR_STATUSES[refusal.code])
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(bodyOf(refusal));
}

function refuseUnreadable(error: Error, socket: Socket): void {
  const refusal =
    codeOf(error) === 'HPE_HEADER_OVERFLOW'
      ? new Refusal('too_large', 'The address or the headers are too large.')
      : new Refusal('invalid', 'The request is not complete, valid HTTP.');
  const status = ERROR_STATUSES[refusal.code];
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json\r\nConnection: close`;
  if (socket.writable) socket.write(`${head}\r\n\r\n${bodyOf(refusal)}`);
  socket.destroySoon();
}

/** For requests that fail before they reach a route. */
export const EARLY_ERROR_HANDLERS = {
  frameworkErrors: (error, _request, reply) => refuse(reply, refusalFor(error)),
  clientErrorHandler: refuseUnreadable,
} satisfies FastifyServerOptions;

/** Answers every failure as `{error, message}`, and logs those that are the server's own. */
export function answerErrors(app: FastifyInstance, log: (line: string) => void): void {
  app.setNotFoundHandler((_request, reply) =>
    refuse(reply, new Refusal('not_found', 'There is nothing at this address.')),
  );
  app.setErrorHandler((error, request, reply) => {
    const refusal = refusalFor(error);
    if (ERROR_STATUSES[refusal.code] >= 500) {
      const cause = error instanceof Refusal ? (error.cause ?? error.message) : traceOf(error);
      log(`${request.method} ${request.routeOptions.url} failed (${refusal.code}): ${cause}`);
    }
    refuse(reply, refusal);
  });
}
