import { randomUUID } from 'node:crypto';
import type { Invite, OpenInvite, SignInAnswer } from '@rollbook/core/sync/wire';
import type { TestServer } from './test-server';

// Every route, with a valid call and what each caller must get. A new route needs a line here.

export const CALLERS = ['nobody', 'stranger', 'removed', 'instructor', 'owner'] as const;

/** A club with an open invite, and a colleague for routes to act upon. */
export interface Scene extends Record<'stranger' | 'removed' | 'instructor' | 'owner' | 'colleague', SignInAnswer> {
  clubId: string;
  invite: Invite & OpenInvite;
}

/** A status of success or the name of an error, for each of `CALLERS` in turn. */
type Answers = (number | string)[];

export interface RouteCall {
  /** Fills the path's parameters. The others make the query. */
  address?: Record<string, string>;
  body?: Record<string, unknown>;
}

const anyone = (answer: number | string): Answers => CALLERS.map(() => answer);
const signedIn = (answer: number | string): Answers => ['unauthorized', answer, answer, answer, answer];
const members = (status: number): Answers => ['unauthorized', 'not_a_member', 'membership_removed', status, status];
const ownerOnly = (status: number): Answers => [...members(status).slice(0, 3), 'owner_only', status];

const inClub = ({ clubId }: Scene): RouteCall => ({ address: { clubId } });
const aPasskey = (): RouteCall => ({ body: { response: { id: 'abc', type: 'public-key' }, name: 'Phone' } });

function aBatch({ clubId, owner }: Scene): RouteCall {
  const [id, gone] = [randomUUID(), randomUUID()];
  const stamps = { updatedAt: 2, updatedBy: owner.user.id, revivedAt: 1, editedAt: { name: 2 } };
  const groups = { updated: [{ id, name: 'Juniors', color: '#112233', ...stamps }], deleted: [gone] };
  return {
    address: { clubId, pushId: randomUUID(), stamp: '1', history: '' },
    body: { changes: { groups }, deletionStamps: { groups: { [gone]: 1 } } },
  };
}

export const ROUTE_TABLE: Record<string, [Answers, ((scene: Scene) => RouteCall)?]> = {
  'GET /*': [anyone('not_found'), () => ({ address: { '*': 'missing.js' } })],
  'GET /health': [anyone(200)],
  'GET /.well-known/apple-app-site-association': [anyone('not_found')],
  'GET /.well-known/assetlinks.json': [anyone('not_found')],
  'POST /auth/code': [anyone(204), ({ owner }) => ({ body: { email: owner.user.email } })],
  'POST /auth/verify': [anyone('unauthorized'), ({ owner }) => ({ body: { email: owner.user.email, code: '1' } })],
  'POST /auth/renew': [signedIn(200)],
  'POST /auth/sign-out': [signedIn(204)],
  'POST /auth/passkey/options': [anyone(200)],
  'POST /auth/passkey/verify': [anyone('unauthorized'), aPasskey],
  'GET /auth/passkeys': [signedIn(200)],
  'POST /auth/passkeys/options': [signedIn(200)],
  'POST /auth/passkeys': [signedIn('invalid'), aPasskey],
  'DELETE /auth/passkeys': [signedIn(204), () => ({ address: { id: 'abc' } })],
  'GET /auth/devices': [signedIn(200)],
  'DELETE /auth/devices/:id': [signedIn(204), () => ({ address: { id: randomUUID() } })],
  'DELETE /auth/account': [['unauthorized', 'owns_clubs', 204, 204, 'owns_clubs']],
  'GET /clubs': [signedIn(200)],
  'POST /clubs': [
    ownerOnly(200),
    ({ clubId }) => ({
      body: { id: clubId, name: 'A', sport: 'B', currency: 'EUR', timeZone: 'UTC', displayName: 'C' },
    }),
  ],
  'DELETE /clubs/:clubId': [ownerOnly(204), inClub],
  'DELETE /clubs/:clubId/members/:userId': [
    ownerOnly(204),
    ({ clubId, colleague }) => ({ address: { clubId, userId: colleague.user.id } }),
  ],
  'GET /clubs/:clubId/invites': [ownerOnly(200), inClub],
  'DELETE /clubs/:clubId/invites/:inviteId': [
    ownerOnly(204),
    ({ clubId, invite }) => ({ address: { clubId, inviteId: invite.id } }),
  ],
  'GET /clubs/:clubId/feed': [ownerOnly(200), inClub],
  'POST /clubs/:clubId/feed': [ownerOnly(200), inClub],
  'DELETE /clubs/:clubId/feed': [ownerOnly(204), inClub],
  'GET /feeds/:file': [anyone('not_found'), () => ({ address: { file: `${'a'.repeat(32)}.ics` } })],
  'POST /invites': [ownerOnly(200), ({ clubId }) => ({ body: { clubId } })],
  'POST /invites/:code/accept': [
    ['unauthorized', 200, 'not_found', 'not_found', 'not_found'],
    ({ invite }) => ({ address: { code: invite.code }, body: { displayName: 'C' } }),
  ],
  'POST /clubs/:clubId/owner': [
    ownerOnly(204),
    ({ clubId, colleague }) => ({ address: { clubId }, body: { userId: colleague.user.id } }),
  ],
  'GET /sync/wait': [members(200), inClub],
  'GET /sync/pull': [
    members(200),
    ({ clubId }) => ({ address: { clubId, lastPulledAt: '0', packUpTo: '', headStartAt: '', history: '' } }),
  ],
  'POST /sync/push': [members(200), aBatch],
  'POST /sync/offer': [members(200), aBatch],
};

export async function setScene(server: TestServer): Promise<Scene> {
  const person = (): Promise<SignInAnswer> => server.signIn(`${randomUUID()}@example.org`);
  const [stranger, removed, instructor, owner, colleague] = await Promise.all([
    person(),
    person(),
    person(),
    person(),
    person(),
  ]);
  const clubId = await server.createClub(owner);
  // Owning another club gives no right in this one.
  await server.createClub(stranger);
  for (const member of [removed, instructor, colleague]) await server.addInstructor(owner, clubId, member);
  await server.request('DELETE', `/clubs/${clubId}/members/${removed.user.id}`, owner);
  const made = await server.request<Invite>('POST', '/invites', { ...owner, body: { clubId } });
  const listed = await server.request<{ invites: [OpenInvite] }>('GET', `/clubs/${clubId}/invites`, owner);
  const invite = { ...made.body, ...listed.body.invites[0] };
  return { stranger, removed, instructor, owner, colleague, clubId, invite };
}

/** The method and the path with its query. */
export function locate(route: string, address: Record<string, string> = {}): [string, string] {
  const [method = '', pattern = ''] = route.split(' ');
  const query = new URLSearchParams(address);
  const path = pattern.replace(/:(\w+)|\*/g, (star, name = star) => {
    const value = query.get(name) ?? '';
    query.delete(name);
    return encodeURIComponent(value);
  });
  return [method, `${path}?${query}`];
}
