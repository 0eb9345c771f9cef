// Exports the iOS and Android bundles, and has the phones' engine compile them.
import { execFileSync } from 'node:child_process';
import { dirname, join } from 'node:path';
import { filesUnder } from '../build/fingerprint';
import { APP, SCRATCH_DIR } from '../paths';
import { exitCode, expo, installedManifest, launch } from '../programs';

const PLATFORMS = ['ios', 'android'];
/** Hermes's compiler is not published for Linux on Arm. */
const COMPILERS: Record<string, string> = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

const folder = join(SCRATCH_DIR, 'phones');
// Expo would have Hermes optimise them too, which takes minutes and refuses nothing more.
const options = [...PLATFORMS.flatMap((name) => ['--platform', name]), '--no-bytecode', '--no-minify'];
if ((await exitCode(launch(expo('export', ...options, '--output-dir', folder)))) !== 0) process.exit(1);

const compiler = COMPILERS[`${process.platform} ${process.arch}`];
if (compiler) {
  const hermesc = join(dirname(installedManifest('hermes-compiler', APP)), 'hermesc', compiler);
  for (const platform of PLATFORMS) {
    const [bundle] = filesUnder(join(folder, '_expo/static/js', platform));
    if (!bundle) throw new Error(`No bundle was exported for ${platform}.`);
    execFileSync(hermesc, ['-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle], { stdio: 'inherit' });
    console.log(`Hermes compiled the bundle for ${platform}.`);
  }
} else {
  console.log('Hermes has no compiler for this machine, so the bundles were only exported.');
}
