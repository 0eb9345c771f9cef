import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { codeSender } from './mail';

async function startWithMailServer({ password = 'right' } = {}) {
  const letters = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (auth, _session, done) =>
      auth.password === 'right' ? done(null, { user: 'club' }) : done(new Error('No')),
    onRcptTo: ({ address }, _session, done) => done(address.startsWith('gone') ? new Error(`No ${address}`) : null),
    onData: async (stream, { envelope }, done) => {
      letters.push({ to: envelope.rcptTo.map(({ address }) => address), content: await text(stream) });
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const smtpUrl = `smtp://club:${password}@127.0.0.1:${smtp.server.address().port}`;
  const printed = [];
  const sendCode = codeSender({ smtpUrl, from: 'Dojo <dojo@example.org>' }, (line) => printed.push(line));
  const server = await startTestServer({ sendCode });
  onTestFinished(() => Promise.all([server.close(), new Promise((resolve) => smtp.close(resolve))]));
  return { server, letters, printed };
}

test('the code in the mail signs in, and is printed nowhere', async () => {
  const { server, letters, printed } = await startWithMailServer();
  await server.request('POST', '/auth/code', { body: { email: 'Ana@example.org' } });
  expect(letters).toEqual([
    { to: ['ana@example.org'], content: expect.stringContaining('From: Dojo <dojo@example.org>') },
  ]);
  const [, code] = letters[0].content.match(/sign-in code is (\d{6})/);
  expect((await server.request('POST', '/auth/verify', { body: { email: 'ana@example.org', code } })).status).toBe(200);
  expect([...printed, ...server.logged]).toEqual([]);
});

test.each([
  ['the address', 'gone@example.org', 'right', 'EENVELOPE'],
  ['the password', 'ana@example.org', 'mistyped', 'EAUTH'],
])('a mail server that refuses %s is reported, and logged without either', async (_what, email, password, cause) => {
  const { server } = await startWithMailServer({ password });
  const answer = await server.request('POST', '/auth/code', { body: { email } });
  expect(answer).toMatchObject({ status: 502, body: { error: 'mail_failed' } });
  expect(server.logged).toEqual([expect.stringContaining(cause)]);
  expect(server.logged[0]).not.toMatch(/example\.org|mistyped/);
});

test.each(['a@example.org, b@example.org', 'a@example.org\r\nBcc: b@example.org'])(
  '%j is sent nothing',
  async (email) => {
    const { server, letters } = await startWithMailServer();
    const answer = await server.request('POST', '/auth/code', { body: { email } });
    expect(answer).toEqual({ status: 400, body: { error: 'invalid', message: 'email: badEmail' } });
    expect(letters).toEqual([]);
  },
);
