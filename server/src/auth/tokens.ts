import { Refusal } from '@rollbook/core/sync/wire';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';

const TOKEN_SECONDS = 3600;
const ALGORITHM = 'HS256';
const REMEMBERED_TOKENS = 20_000;
const USUAL_HEADER_LENGTH = 300;

/** One user on one device. */
export interface SignIn {
  id: string;
  userId: string;
}

const inSeconds = (moment: number): number => Math.floor(moment / 1000);

export const signToken = ({ key, now }: Context, { id, userId }: SignIn): string =>
  jwt.sign({ sub: userId, sid: id, iat: inSeconds(now()) }, key, { algorithm: ALGORITHM, expiresIn: TOKEN_SECONDS });

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

/** Reads an Authorization header, and refuses all but a token that this server signed, expired or not. */
function verify({ key }: Context, header: string): Claims {
  const token = header.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new Refusal('unauthorized', 'Sign in, and send the token as "Authorization: Bearer TOKEN".');
  try {
    return jwt.verify(token, key, { algorithms: [ALGORITHM], ignoreExpiration: true }) as Claims;
  } catch {
    throw new Refusal('unauthorized', 'The token is not valid.');
  }
}

const signInOf = ({ sid, sub }: Claims): SignIn => ({ id: sid, userId: sub });

export const readTokenToRenew = (context: Context, header = ''): SignIn => signInOf(verify(context, header));

/** A device sends one token for an hour, so a good signature is remembered. Expiry is checked each time. */
export function tokenReader(context: Context): (header?: string) => SignIn {
  const verified = new LRUCache<string, Claims>({
    max: REMEMBERED_TOKENS,
    // A header may be padded with spaces.
    maxSize: REMEMBERED_TOKENS * USUAL_HEADER_LENGTH,
    sizeCalculation: (_claims, header): number => header.length,
    memoMethod: (header): Claims => verify(context, header),
  });
  return (header = '') => {
    const claims = verified.memo(header);
    if (inSeconds(context.now()) < claims.exp) return signInOf(claims);
    throw new Refusal('unauthorized', 'The token has expired. Renew it.');
  };
}
