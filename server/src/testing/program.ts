import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { beforeAll, onTestFinished } from 'vitest';
import { buildTemporaryServer } from '../../../scripts/build/server';

interface Ending {
  status: number | null;
  stdout: string;
  stderr: string;
}

export interface Program {
  child: ChildProcess;
  ended: Promise<Ending>;
  /** Waits for the pattern on standard output, and gives its first group. */
  printed(pattern: RegExp): Promise<string>;
  address(): Promise<string>;
}

/** The server in a Node process of its own, which ends with the test. */
function runProgram(args: string[], env: NodeJS.ProcessEnv): Program {
  const child = spawn(process.execPath, args, { env });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].on('data', (chunk) => {
      output[name] += chunk;
    });
  }
  const ended = once(child, 'close').then(([status]): Ending => ({ status, ...output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });
  async function printed(pattern: RegExp): Promise<string> {
    for (;;) {
      const found = output.stdout.match(pattern)?.[1];
      if (found) return found;
      const next = await Promise.race([once(child.stdout, 'data'), ended]);
      if ('status' in next) throw new Error(`The server ended: ${next.stderr}`);
    }
  }
  return { child, ended, printed, address: () => printed(/running at (\S+)\n/) };
}

/** Builds the server once for a test file, since it starts several times as fast as its sources do. */
export function builtProgram(): typeof runProgram {
  let bundle: string;
  beforeAll(async () => {
    const built = await buildTemporaryServer();
    bundle = built.bundle;
    return built.remove;
  });
  return (args, env) => runProgram([bundle, ...args], env);
}
