export { SyncBadge } from './sync-badge';
export { useRowWords } from './use-row-words';
export { useSync } from './use-sync';
