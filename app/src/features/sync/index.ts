export { SyncBadge } from './sync-badge';
export { useSync } from './use-sync';
