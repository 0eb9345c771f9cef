import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

const MOST_FAILURES = 10;
const PROGRESS_EVERY = 100;

const [count = 200, first = 1, processes = availableParallelism()] = process.argv.slice(2).map(Number);
if (![count, first, processes].every((value) => Number.isSafeInteger(value) && value > 0)) {
  console.error('Usage: npm run fuzz -- [SEEDS] [FIRST_SEED] [PROCESSES], each a whole number from 1.');
  process.exit(2);
}

const startedAt = Date.now();
let [started, finished, failed] = [0, 0, 0];
const progress = (): string =>
  `${finished} of ${count} seeds from ${first}, ${failed} failed, ${Math.round((Date.now() - startedAt) / 1000)} s`;

async function work(): Promise<void> {
  const worker = fork(new URL('worker.ts', import.meta.url));
  worker.on('exit', (code) => {
    if (code !== 0) throw new Error(`A simulation process died, after ${progress()}.`);
  });
  await once(worker, 'message');
  while (started < count && failed < MOST_FAILURES) {
    worker.send(first + started++);
    const [{ report }] = await once(worker, 'message');
    finished++;
    if (report) {
      failed++;
      console.log(`\n${report}\n`);
    }
    if (finished % PROGRESS_EVERY === 0 && finished < count) console.log(progress());
  }
  worker.disconnect();
}

await Promise.all(Array.from({ length: Math.min(count, processes) }, work));
console.log(`${failed > 0 ? 'FAILED' : 'Clean'}: ${progress()}`);
process.exitCode = failed > 0 ? 1 : 0;
