/** How far a club's entries go: a demo's nowhere, a device's own until it is connected, the others' to the server. */
export type Reach = 'demo' | 'device' | 'server';

/** The author of whatever is entered without an account. It never reaches a server. */
export const LOCAL_USER_ID = 'c1f4a8e2-5b37-4d09-9a6e-7d20b8f3e154';
export const DEMO_CLUB_ID = 'd3e09b6a-41c8-4f72-8b15-6a9c2e7f0d38';

export function reachOf(userId: string, clubId: string): Reach {
  if (userId !== LOCAL_USER_ID) return 'server';
  return clubId === DEMO_CLUB_ID ? 'demo' : 'device';
}
