import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../database/open';
import { createTestDatabase, DATABASES } from '../testing/databases';
import { builtProgram } from '../testing/program';

const runProgram = builtProgram();
const EMAIL = 'wilhelmina@example.org';
const CLUB_ID = '7b0c5a52-3f0e-4a57-9d57-0f1f3c1b2a10';
const CLUB = { id: CLUB_ID, name: 'Kestrel Dojo', sport: 'Judo', currency: 'EUR', timeZone: 'UTC' };
const STUDENT = { id: '0b9a7c1e-5d2f-4e3a-8b6c-9d0e1f2a3b4c', firstName: 'Ottoline', lastName: 'Featherstone' };

/** Makes writes to a table fail with an error that quotes a user's data, as drivers' errors do. */
const BREAK_WRITES = {
  sqlite: (table) =>
    `create trigger fail_${table} before insert on "${table}" begin select raise(abort, '${EMAIL}'); end`,
  postgres: (table) => `alter table "${table}" add constraint "${EMAIL}" check (false) not valid`,
};

test.each(DATABASES)('all that a server on %s prints holds no secret', { timeout: 60_000 }, async (kind) => {
  const database = await createTestDatabase(kind);
  const db = await openDatabase(database);
  onTestFinished(() => db.destroy().then(database.drop));
  const env = { PORT: '0', DATA_DIR: database.dataDir, DATABASE_URL: database.databaseUrl };
  const program = runProgram(['serve'], env);
  const url = await program.address();
  let token = '';
  async function post(path, body, status) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const response = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    expect(response.status, path).toBe(status);
    return JSON.parse((await response.text()) || 'null');
  }

  await post('/auth/code', { email: EMAIL }, 204);
  const code = await program.printed(/code for \S+ (\d+)\n/);
  await post('/auth/verify', { email: EMAIL, code: 'mistyped' }, 401);
  ({ token } = await post('/auth/verify', { email: EMAIL, code }, 200));
  await post('/clubs', CLUB, 200);
  const invite = await post('/invites', { clubId: CLUB_ID }, 200);
  await post(`/invites/${invite.code}/accept`, { displayName: [STUDENT] }, 400);
  await post(`/invites/${invite.code}/nothing`, {}, 404);
  for (const table of ['clubWrites', 'signInCodes']) await db.raw(BREAK_WRITES[kind](table));
  const students = { created: [{ ...STUDENT, joinedOn: '2027-01-04', status: 'active' }] };
  await post(`/sync/push?clubId=${CLUB_ID}`, { changes: { students } }, 500);
  await post('/auth/code', { email: EMAIL }, 500);
  await db.schema.dropTable('invites');
  await post(`/invites/${invite.code}/accept`, {}, 500);
  if (kind === 'postgres') {
    await db.destroy().then(database.drop);
    await post('/auth/verify', { email: EMAIL, code }, 503);
  }
  program.child.kill('SIGTERM');

  const { stdout, stderr } = await program.ended;
  expect(stderr).toMatch(/POST \/sync\/push failed.*POST \/auth\/code failed.*POST \/invites\/:code\/accept failed/s);
  const printed = stdout.replace(`Sign-in code for ${EMAIL}: ${code}\n`, '') + stderr;
  for (const secret of [EMAIL, code, 'mistyped', token, invite.code, CLUB_ID, CLUB.name, ...Object.values(STUDENT)]) {
    expect(printed).not.toContain(secret);
  }
});
