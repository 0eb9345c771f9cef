// npm runs this after every install in a checkout, and also when it packs one: for `npm pack`, or to install from
// a git URL. Only packing needs a build, and only then does npm set npm_package_resolved.
import { spawnSync } from 'node:child_process';

if (process.env.npm_package_resolved) {
  // The package always takes `dist`. In a fresh clone the build installs first, which runs this script again.
  const env = { ...process.env, BUILD_DIR: undefined, npm_package_resolved: undefined };
  // The standard output is left to `npm pack`, which prints the name of the file there.
  const { status } = spawnSync('npm run --silent build', { shell: true, stdio: ['ignore', 2, 2], env });
  process.exit(status ?? 1);
}
