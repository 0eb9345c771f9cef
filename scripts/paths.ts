import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '..');
export const APP = join(ROOT, 'app');

/** Another folder must lie inside the checkout, where the server bundle finds better-sqlite3. */
export const BUILD_DIR = resolve(ROOT, process.env.BUILD_DIR ?? 'dist');
export const WEB_DIR = join(BUILD_DIR, 'web');
export const SERVER_BUNDLE = join(BUILD_DIR, 'server.js');

/** What scripts leave behind that is no part of the product: fingerprints, phone bundles, test traces. */
export const SCRATCH_DIR = process.env.BUILD_DIR ? join(BUILD_DIR, 'scratch') : join(ROOT, '.cache');
