import { randomUUID } from 'node:crypto';
import type { NewClubRequest } from '@rollbook/core/sync/requests';
import type { Invite, SignInAnswer } from '@rollbook/core/sync/wire';
import type { Knex } from 'knex';
import type { SendCode } from '../auth/mail';
import { type Config, readConfig } from '../config';
import type { DatabaseSettings } from '../database/open';
import { type RunningServer, startServer } from '../start-server';
import { backUpClub } from './club-backup';
import { createTestDatabase, type DatabaseKind } from './databases';
import { send } from './send';

export { DATABASES } from './databases';

interface TestServerOptions extends Partial<Pick<Config, 'webDir' | 'publicUrl' | 'databaseUrl'>> {
  database?: DatabaseKind;
  now?: () => number;
  /** Takes the place of capturing codes for `codeFor`. */
  sendCode?: SendCode;
  /** The guards' and the phone apps' settings. Rate limits are out of reach unless RATE_LIMIT_SCALE is given. */
  env?: NodeJS.ProcessEnv;
}

interface Call {
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface TestServer {
  url: string;
  /** Where its data is. */
  settings: DatabaseSettings;
  /** A new connection after each start. */
  readonly db: Knex;
  /** What the server has logged. */
  logged: string[];
  /** The last sign-in code sent to an address. */
  codeFor(email: string): string;
  request<Body = unknown>(method: string, path: string, call?: Call): Promise<{ status: number; body: Body }>;
  signIn(email: string): Promise<SignInAnswer>;
  /** Answers the club's id. */
  createClub(owner: SignInAnswer, club?: Partial<NewClubRequest>): Promise<string>;
  /** Invites an instructor, who accepts. */
  addInstructor(owner: SignInAnswer, clubId: string, instructor: SignInAnswer): Promise<void>;
  /** Gives the function that puts the club back as it is now, as restoring a backup would. */
  backUp(clubId: string): Promise<() => Promise<void>>;
  /** Stops listening and keeps the data. */
  stop(): Promise<void>;
  /** Starts again, stopped or not, on the same port and data. */
  restart(): Promise<void>;
  /** Stops and deletes the data. */
  close(): Promise<void>;
}

const A_CLUB = { name: 'North Dojo', sport: 'Judo', currency: 'EUR', timeZone: 'Europe/Berlin' };

/** The real server on a loopback port, with a database of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTestDatabase(options.database ?? 'sqlite');
  const { webDir = `${database.dataDir}/web`, publicUrl = 'http://localhost', now = Date.now } = options;
  const { guards, phoneApps } = readConfig({ RATE_LIMIT_SCALE: '1000000', ...options.env });
  const codes = new Map<string, string>();
  const logged: string[] = [];
  const sendCode: SendCode = options.sendCode ?? (async (email, code) => void codes.set(email, code));
  const start = (port: number): Promise<RunningServer> =>
    startServer(
      {
        ...database,
        databaseUrl: options.databaseUrl ?? database.databaseUrl,
        host: '127.0.0.1',
        port,
        publicUrl,
        webDir,
        guards,
        phoneApps,
      },
      { now, sendCode, log: (line) => logged.push(line) },
    );
  let running = await start(0);
  const { url } = running;

  async function request<Body>(method: string, path: string, call: Call = {}): Promise<{ status: number; body: Body }> {
    const response = await send(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(call.token && { authorization: `Bearer ${call.token}` }),
        ...call.headers,
      },
      body: JSON.stringify(call.body),
    });
    return { status: response.status, body: JSON.parse(response.text || 'null') };
  }

  async function post<Body>(path: string, call: Call): Promise<Body> {
    const { status, body } = await request<Body>('POST', path, call);
    if (status >= 300) throw new Error(`POST ${path} answered ${status} ${JSON.stringify(body)} ${logged.join('\n')}`);
    return body;
  }

  function codeFor(email: string): string {
    const code = codes.get(email.toLowerCase());
    if (!code) throw new Error(`No code was sent to ${email}.`);
    return code;
  }

  return {
    url,
    settings: database,
    get db(): Knex {
      return running.db;
    },
    logged,
    codeFor,
    request,
    async signIn(email): Promise<SignInAnswer> {
      await post('/auth/code', { body: { email } });
      return post('/auth/verify', { body: { email, code: codeFor(email) } });
    },
    async createClub({ token }, club): Promise<string> {
      const { id } = await post<{ id: string }>('/clubs', { token, body: { id: randomUUID(), ...A_CLUB, ...club } });
      return id;
    },
    async addInstructor(owner, clubId, instructor): Promise<void> {
      const { code } = await post<Invite>('/invites', { token: owner.token, body: { clubId } });
      await post(`/invites/${code}/accept`, { token: instructor.token });
    },
    backUp: (clubId) => backUpClub(() => running.db, clubId),
    stop: () => running.close(),
    async restart(): Promise<void> {
      await running.close();
      running = await start(Number(new URL(url).port));
    },
    async close(): Promise<void> {
      await running.close();
      await database.drop();
    },
  };
}
