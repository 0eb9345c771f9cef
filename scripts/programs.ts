import { type ChildProcess, type SpawnOptions, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { APP, ROOT } from './paths';

export interface Program {
  /** Node's arguments: a script, then the script's own. */
  args: string[];
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

/** Not by `require.resolve`, since a package need not export its manifest. */
export function installedManifest(packageName: string, from: string): string {
  const folders = createRequire(join(from, 'package.json')).resolve.paths(packageName) ?? [];
  const manifest = folders.map((folder) => join(folder, packageName, 'package.json')).find(existsSync);
  if (!manifest) throw new Error(`${packageName} is not installed.`);
  return manifest;
}

/** A package's command, run by this Node with no shell between, so that signals reach it on every system. */
export function tool(packageName: string, command: string, args: string[], cwd = ROOT): Program {
  const manifest = installedManifest(packageName, cwd);
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8')) as { bin: string | Record<string, string> };
  const script = typeof bin === 'string' ? bin : bin[command];
  if (!script) throw new Error(`${packageName} has no command ${command}.`);
  return { args: [join(dirname(manifest), script), ...args], cwd };
}

export function expo(...args: string[]): Program {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };
  return { ...tool('expo', 'expo', args, APP), env };
}

/** Starts a program that is told to stop whenever this one is. */
export function launch({ args, cwd = ROOT, env }: Program, stdio: SpawnOptions['stdio'] = 'inherit'): ChildProcess {
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    const forward = (): boolean => child.kill(signal);
    process.on(signal, forward);
    child.once('exit', () => process.off(signal, forward));
  }
  return child;
}

/** npm passes SIGTERM only to the shell that runs a script. Debian's dies of it, and leaves the script running. */
export function stopWithParent(): void {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 100).unref();
}

export async function exitCode(child: ChildProcess): Promise<number> {
  const [code] = await once(child, 'close');
  return code ?? 1;
}

/** Runs a program to its end, and keeps what it prints. */
export async function capture(program: Program): Promise<{ passed: boolean; output: string }> {
  const child = launch(program, ['ignore', 'pipe', 'pipe']);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => {
      output += text;
    });
  }
  const passed = (await exitCode(child)) === 0;
  return { passed, output };
}
