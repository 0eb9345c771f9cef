import { exitCode, launch, type Program, tool } from './programs';

/** The server, restarted whenever its source is saved. */
export const watchedServer = (env: NodeJS.ProcessEnv): Program => ({
  ...tool('tsx', 'tsx', ['watch', '--clear-screen=false', 'server/src/main.ts', 'serve']),
  env,
});

/** Runs programs side by side, and ends this process with the first of them to end. */
export async function runTogether(programs: Program[]): Promise<never> {
  const children = programs.map((program) => launch(program, ['ignore', 'pipe', 'inherit']));
  // Given the terminal itself, Expo would clear it and offer keys that nothing reads.
  for (const child of children) child.stdout?.pipe(process.stdout);
  const code = await Promise.race(children.map(exitCode));
  for (const child of children) child.kill();
  process.exit(code);
}
