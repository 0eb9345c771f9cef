import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import Database from 'better-sqlite3';

interface Settings {
  program: string;
  port: number;
  dataDir: string;
  smtpUrl: string;
}

/** The built server in a process of its own, on its embedded database. */
export class Server {
  readonly url: string;
  log = '';
  private process?: ChildProcess;

  constructor(private readonly settings: Settings) {
    this.url = `http://localhost:${settings.port}`;
  }

  async start() {
    const { program, port, dataDir, smtpUrl } = this.settings;
    // Nothing is inherited, so that a developer's own DATABASE_URL is never written to.
    const env = { PORT: String(port), DATA_DIR: dataDir, SMTP_URL: smtpUrl, MAIL_FROM: 'rollbook@example.com' };
    const child = spawn(process.execPath, [program, 'serve'], { env });
    this.process = child;
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (output) => {
        this.log += output;
      });
    }
    const isHealthy = () =>
      fetch(`${this.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    await expect.poll(async () => child.exitCode !== null || (await isHealthy()), { intervals: [50] }).toBe(true);
    expect(child.exitCode, `The server stopped:\n${this.log}`).toBeNull();
  }

  /** Changes the embedded database behind the server's back, as a fault or an administrator would. */
  runSql(sql: string) {
    new Database(join(this.settings.dataDir, 'rollbook.db')).exec(sql).close();
  }

  /** Ends the process with no chance to tidy up. */
  async kill() {
    const child = this.process;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }
}
