import { codeOf } from '../failures';

const NETWORK = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
// Connection lost, sign-in refused, out of resources, shutting down; database missing or closed to connections.
const POSTGRES = /^((08|28|53|57)...|3D000|55000)$/;
const SQLITE = /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY)/;
// pg and knex give these no code, or one as vague as ENOENT for a stopped server's socket.
const LOST_CONNECTION =
  /^connect E|Connection terminated|not queryable|timeout expired|(Timeout acquiring|Unable to acquire) a connection/;

/** Whether the database is out of reach or out of room, as opposed to a query being wrong. */
export const isOutage = (error: unknown): boolean =>
  [NETWORK, POSTGRES, SQLITE].some((codes) => codes.test(codeOf(error))) ||
  (error instanceof Error && LOST_CONNECTION.test(error.message));
