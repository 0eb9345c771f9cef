/**
 * For a club's file on a phone or in Node. Large pages make a first download a quarter cheaper.
 * Their size comes first, since the write-ahead log fixes it.
 */
export const FILE_FORMAT = 'PRAGMA page_size = 16384; PRAGMA journal_mode = WAL;';
