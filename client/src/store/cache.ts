/** Room for a large club's indexes. */
export const USUAL_CACHE = 'PRAGMA cache_size = -65536';

/** A download writes each page once. It would fill any cache, and sorting an index takes as much again. */
export const DOWNLOAD_CACHE = 'PRAGMA cache_size = -4096';
