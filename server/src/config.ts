import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { object, type StringSchema, string } from 'yup';
import type { MailSettings } from './auth/mail';
import { PHONE_APP_FIELDS, type PhoneApps, phoneAppsFrom } from './auth/phone-apps';
import type { DatabaseSettings } from './database/open';
import { GUARD_FIELDS, type GuardSettings, guardsFrom } from './limits/guard-settings';

export interface Config extends DatabaseSettings {
  host: string;
  port: number;
  publicUrl: string;
  webDir: string;
  mail?: MailSettings;
  guards: GuardSettings;
  phoneApps: PhoneApps;
}

const HIGHEST_PORT = 65_535;
const SENDER = /^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/;

// No message repeats the value, since an address may hold a password.
const address = (message: string, fits: (url: URL) => boolean): StringSchema =>
  string().test('address', message, (value) => !value || (URL.canParse(value) && fits(new URL(value))));

const settings = object({
  HOST: string().default('127.0.0.1'),
  PORT: string()
    .default('3000')
    .test(
      'port',
      `PORT must be a whole number from 0 to ${HIGHEST_PORT}.`,
      (value) => /^\d+$/.test(value) && Number(value) <= HIGHEST_PORT,
    ),
  DATA_DIR: string().default(() => envPaths('rollbook', { suffix: '' }).data),
  WEB_DIR: string().default(() => fileURLToPath(new URL('web', import.meta.url))),
  DATABASE_URL: address('DATABASE_URL must look like postgres://user:password@host/database.', (url) =>
    /^postgres(ql)?:\/\//.test(url.href),
  ),
  PUBLIC_URL: address(
    'PUBLIC_URL must look like https://club.example.org, with no path.',
    (url) => /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`,
  ),
  SMTP_URL: address(
    'SMTP_URL must look like smtps://user:password@host or smtp://host:587.',
    (url) => /^smtps?:$/.test(url.protocol) && url.hostname !== '',
  ),
  MAIL_FROM: string().matches(SENDER, 'MAIL_FROM must look like club@example.org or Club <club@example.org>.'),
  ...GUARD_FIELDS,
  ...PHONE_APP_FIELDS,
});

export const SETTING_NAMES = Object.keys(settings.fields);

/** Throws an error that names the first bad setting. An empty setting counts as not set. */
export function readConfig(env: NodeJS.ProcessEnv): Config {
  const given = SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]);
  const valid = settings.validateSync(Object.fromEntries(given));
  const publicUrl = new URL(valid.PUBLIC_URL ?? `http://localhost:${valid.PORT}`);
  const from = valid.MAIL_FROM ?? `Rollbook <rollbook@${publicUrl.hostname}>`;
  return {
    host: valid.HOST,
    port: Number(valid.PORT),
    publicUrl: publicUrl.origin,
    dataDir: resolve(valid.DATA_DIR),
    webDir: resolve(valid.WEB_DIR),
    databaseUrl: valid.DATABASE_URL,
    mail: valid.SMTP_URL ? { smtpUrl: valid.SMTP_URL, from } : undefined,
    guards: guardsFrom(valid),
    phoneApps: phoneAppsFrom(valid),
  };
}
