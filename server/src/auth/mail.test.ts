import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { codeSender } from './mail';

async function startWithMailServer({ password = 'right', from = 'dojo', scheme = 'smtp', isDown = false } = {}) {
  const letters = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (auth, _session, done) =>
      auth.password === 'right' ? done(null, { user: 'club' }) : done(new Error(`Bad login ${auth.password}`)),
    onMailFrom: ({ address }, _session, done) => done(address.startsWith('dojo') ? null : new Error('Unverified')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('gone') ? new Error(`No user GONE at <${address}>`) : null),
    onData: async (stream, { envelope }, done) => {
      const [to, content] = [envelope.rcptTo.map(({ address }) => address), await text(stream)];
      if (to[0].startsWith('wary')) return done(new Error(`Spam: ${content.match(/Subject: .*/)}`));
      letters.push({ to, content });
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const smtpUrl = `${scheme}://club:${encodeURIComponent(password)}@127.0.0.1:${smtp.server.address().port}`;
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  if (isDown) await stop();
  else onTestFinished(stop);
  const printed = [];
  const sendCode = codeSender({ smtpUrl, from: `Dojo <${from}@example.org>` }, (line) => printed.push(line));
  const server = await startTestServer({ sendCode });
  onTestFinished(() => server.close());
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
  ['fr', 'de', 'fr', /Votre code de connexion/],
  ['pt-BR', 'en', 'pt-BR', /de acesso ao Rollbook/],
  [undefined, 'nl, es;q=0.5, de-CH;q=0.8', 'de', /Dein Anmeldecode/],
  ['tlh', 'es-MX', 'es', /de acceso a Rollbook/],
  [undefined, 'ja, de;q=0, ;;', 'en', /Your Rollbook sign-in code/],
])('asked in %s by a browser that accepts %j, the mail is in %s', async (language, accepted, written, words) => {
  const { server, letters } = await startWithMailServer();
  const headers = { 'accept-language': accepted };
  await server.request('POST', '/auth/code', { body: { email: 'ana@example.org', language }, headers });
  expect(letters[0].content).toContain(`Content-Language: ${written}`);
  expect(letters[0].content).toMatch(words);
});

test.each([
  ['an unknown recipient', 'gone', {}, /refused the recipient.*550 No user … at/],
  ['a wrong password', 'ana', { password: 'mis typed$' }, /user and password in SMTP_URL.*535 Bad login/],
  ['a refused sender', 'ana', { from: 'other' }, /MAIL_FROM.*550 Unverified/],
  ['a refused message', 'wary', {}, /refused the message.*Spam: Subject: … is your/],
  ['TLS on a plain port', 'ana', { scheme: 'smtps' }, /smtps:\/\/ for port 465.*wrong version number/],
  ['a mail server that is down', 'ana', { isDown: true }, /host and port in SMTP_URL.*ECONNREFUSED/],
])('%s is explained in the log alone, with no address, code or password', async (_what, name, settings, cause) => {
  const { server } = await startWithMailServer(settings);
  expect(await server.request('POST', '/auth/code', { body: { email: `${name}@example.org` } })).toEqual({
    status: 502,
    body: { error: 'mail_failed', message: expect.stringMatching(/tell whoever runs the server\.$/) },
  });
  expect(server.logged).toEqual([expect.stringMatching(cause)]);
  expect(server.logged[0]).not.toMatch(/example\.org|gone|typed|\b\d{6}\b/i);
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
