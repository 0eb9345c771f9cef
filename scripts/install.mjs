// Runs before anything is installed, so it is plain JavaScript and imports only Node.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const INSTALLED = 'node_modules/.package-lock.json';
const packagesOf = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

function isCurrent() {
  const installed = packagesOf(INSTALLED);
  return Object.entries(packagesOf('package-lock.json')).every(
    ([path, { version, optional }]) =>
      path === '' || optional || (installed[path] && installed[path].version === version),
  );
}

function install(command) {
  console.error('Installing packages. The first time takes a few minutes.');
  // npm's output goes to stderr, which keeps the standard output of `npm run -s bench -- --json` clean.
  const { status } = spawnSync(`npm ${command} --include=dev --no-audit --no-fund --loglevel=warn`, {
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  process.exit(status ?? 1);
}

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`Rollbook needs Node 20.19 or later, and this is ${process.versions.node}.`);
  process.exit(1);
}
if (!existsSync(INSTALLED)) install('ci');
else if (!isCurrent()) install('install --no-save');
