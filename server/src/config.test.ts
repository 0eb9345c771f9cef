import { expect, test } from 'vitest';
import { readConfig } from './config';

test('with nothing set, or set empty, the server is local and needs no other service', () => {
  const defaults = {
    host: '127.0.0.1',
    port: 3000,
    publicUrl: 'http://localhost:3000',
    databaseUrl: undefined,
    mail: undefined,
  };
  expect(readConfig({})).toMatchObject({ ...defaults, dataDir: expect.stringContaining('rollbook') });
  expect(readConfig({ HOST: '', PORT: ' ', DATA_DIR: '', DATABASE_URL: '', SMTP_URL: '' })).toEqual(readConfig({}));
});

test("mail comes from the server's own host unless a sender is set", () => {
  const env = { SMTP_URL: 'smtps://mail.example.org', PUBLIC_URL: 'https://club.example.org/' };
  expect(readConfig(env).mail.from).toBe('Rollbook <rollbook@club.example.org>');
  expect(readConfig({ ...env, MAIL_FROM: 'Dojo <dojo@example.org>' }).mail.from).toBe('Dojo <dojo@example.org>');
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['PORT', '80.5'],
  ['DATABASE_URL', 'mysql://club:hunter2@db.example.org/club'],
  ['SMTP_URL', 'club:hunter2@mail.example.org'],
  ['PUBLIC_URL', 'dojo.example.org'],
  ['PUBLIC_URL', 'https://dojo.example.org/rollbook'],
  ['MAIL_FROM', 'North Dojo'],
  ['TRUST_PROXY', 'yes'],
  ['TRUST_PROXY', '3'],
  ['ALLOWED_OWNERS', '*.example.org'],
  ['ALLOWED_OWNERS', ',,'],
  ['RATE_LIMIT_SCALE', '0.5'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(new RegExp(`^${name} must`));
  expect(() => readConfig({ [name]: value })).not.toThrow(value);
});
