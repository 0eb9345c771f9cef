import type { LOOKS } from './looks';

type Look = keyof typeof LOOKS;
export type News = Exclude<Look, 'pending' | 'syncing' | 'offlinePending'>;

/** What is worth saying aloud. Every entry is pending and then synced, so that alone is not. */
export function newsAfter(told: News | undefined, look: Look): News | undefined {
  if (look === 'pending' || look === 'syncing') return told;
  if (look === 'synced') return told && look;
  return look === 'offlinePending' ? 'offline' : look;
}
