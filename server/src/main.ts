import { parseArgs } from 'node:util';
import { codeSender } from './auth/mail';
import { readConfig } from './config';
import { messageOf } from './failures';
import { startServer } from './start-server';

const USAGE = `Usage: rollbook serve

Starts the server and its web app. Settings come from the environment:
HOST, PORT, DATA_DIR, DATABASE_URL, PUBLIC_URL, SMTP_URL, MAIL_FROM, WEB_DIR,
TRUST_PROXY, ALLOWED_OWNERS, RATE_LIMIT_SCALE`;

function fail(error: unknown): void {
  console.error(`rollbook: ${messageOf(error)}`);
  process.exitCode = 1;
}

async function serve(): Promise<void> {
  const config = readConfig(process.env);
  const server = await startServer(config, {
    now: Date.now,
    sendCode: codeSender(config.mail, console.log),
    log: console.error,
  });
  const stop = (): void => {
    console.log('Stopping.');
    server.close().catch(fail);
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);
  // Passkeys work only at the public address, which cannot name a port that the system picked.
  console.log(`Rollbook is running at ${config.port === 0 ? server.url : config.publicUrl}`);
  if (!config.mail) console.log('SMTP_URL is not set, so sign-in codes are printed here.');
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  const command = positionals.join(' ');
  if (values.help || command === '') return console.log(USAGE);
  if (command !== 'serve') throw new Error(`Unknown command "${command}". Try "rollbook serve".`);
  await serve();
}

main().catch(fail);
