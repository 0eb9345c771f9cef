export { LOOKS, lookOf } from './looks';
export { SyncAnnouncer } from './sync-announcer';
export { SyncBadge } from './sync-badge';
export { SyncRow } from './sync-row';
export { useRowWords } from './use-row-words';
export { useSync } from './use-sync';
