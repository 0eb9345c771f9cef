import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { CONTENT_HASH, INTERFACE_PATH } from '@rollbook/server/http/served-paths';
import { APP, WEB_DIR } from '../paths';
import { exitCode, expo, launch } from '../programs';
import { filesUnder } from './fingerprint';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm)$/;
const LARGEST_FILE = 16 * 1024 * 1024;

export async function writeServiceWorker(webDir: string): Promise<void> {
  // Loading Workbox takes a second, which a start with nothing to build should not pay.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(webDir, 'sw.js'),
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // Replaces the default, which would leave out the fonts and SQLite: Expo files them under node_modules.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: CONTENT_HASH,
    maximumFileSizeToCacheInBytes: LARGEST_FILE,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [INTERFACE_PATH],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // Workbox only warns of a file that it leaves out, and the app would then not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  // Brotli's top quality takes many times as long for a few percent.
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotli));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

export async function buildWeb(project = APP, webDir = WEB_DIR): Promise<void> {
  const program = { ...expo('export', '--platform', 'web', '--output-dir', webDir), cwd: project };
  const exporter = launch(program, ['ignore', 2, 2]);
  if ((await exitCode(exporter)) !== 0) throw new Error('The web app did not build. The cause is above.');
  await writeServiceWorker(webDir);
  await Promise.all(
    filesUnder(webDir)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(precompress),
  );
}
