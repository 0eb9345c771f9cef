import { Refusal } from '@rollbook/core/sync/wire';
import jwt from 'jsonwebtoken';
import type { Context } from '../context';

const TOKEN_SECONDS = 3600;
const ALGORITHM = 'HS256';

/** One user on one device. */
export interface SignIn {
  id: string;
  userId: string;
}

const inSeconds = (moment: number): number => Math.floor(moment / 1000);

export const signToken = ({ key, now }: Context, { id, userId }: SignIn): string =>
  jwt.sign({ sub: userId, sid: id, iat: inSeconds(now()) }, key, { algorithm: ALGORITHM, expiresIn: TOKEN_SECONDS });

/** Reads an Authorization header, and refuses all but a token that this server signed. */
export function readToken(
  { key, now }: Context,
  header: string | undefined,
  { ignoreExpiration = false } = {},
): SignIn {
  const token = header?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new Refusal('unauthorized', 'Sign in, and send the token as "Authorization: Bearer TOKEN".');
  try {
    const claims = jwt.verify(token, key, {
      algorithms: [ALGORITHM],
      clockTimestamp: inSeconds(now()),
      ignoreExpiration,
    }) as { sub: string; sid: string };
    return { id: claims.sid, userId: claims.sub };
  } catch (error) {
    const expired = error instanceof jwt.TokenExpiredError;
    throw new Refusal('unauthorized', expired ? 'The token has expired. Renew it.' : 'The token is not valid.');
  }
}
