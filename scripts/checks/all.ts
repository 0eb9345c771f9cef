import { APP } from '../paths';
import { capture, type Program, tool } from '../programs';

const AT_ONCE = 2;

// The longest goes first, and the others pass through the second lane, quickest first.
const waiting: [name: string, program: Program][] = [
  ['Browser tests', tool('tsx', 'tsx', ['scripts/checks/e2e.ts'])],
  ['Lint', tool('@biomejs/biome', 'biome', ['check', '--error-on-warnings'])],
  ['Unused files, exports and packages', tool('knip', 'knip', [])],
  ['Types of core, client and server', tool('typescript', 'tsc', [])],
  ['Types of the stopwatch', tool('typescript', 'tsc', ['-p', 'bench/browser/in-page'])],
  ['Types of the app', tool('typescript', 'tsc', [], APP)],
  ['Native projects', tool('tsx', 'tsx', ['scripts/checks/native.ts'])],
  ['Phone tests', tool('jest', 'jest', [], APP)],
  ['iOS and Android bundles', tool('tsx', 'tsx', ['scripts/checks/bundles.ts'])],
  ['Unit, server and sync tests', tool('vitest', 'vitest', ['run'])],
];
const results: string[] = [];

// Compilers and tests make much short-lived garbage. More room for it saves about a tenth of their time.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => {
    waiting.length = 0;
    process.exitCode = 1;
  });
}

async function work(): Promise<void> {
  for (let next = waiting.shift(); next; next = waiting.shift()) {
    const [name, program] = next;
    console.log(`Started: ${name}`);
    const started = Date.now();
    const { passed, output } = await capture(program);
    const result = `${passed ? 'Passed' : 'FAILED'}: ${name} (${Math.round((Date.now() - started) / 1000)} s)`;
    console.log(`\n===== ${result} =====\n${output}`);
    results.push(result);
    if (!passed) process.exitCode = 1;
  }
}

await Promise.all(Array.from({ length: AT_ONCE }, work));
console.log(results.join('\n'));
