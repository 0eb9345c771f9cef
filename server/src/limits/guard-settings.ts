import type { FastifyServerOptions } from 'fastify';
import ipaddr from 'ipaddr.js';
import { string } from 'yup';

export interface GuardSettings {
  /** Whose X-Forwarded-For is believed. */
  trustProxy: FastifyServerOptions['trustProxy'];
  /** Addresses, and domains as `@example.org`, in lower case. Without it anyone may create a club. */
  allowedOwners?: string[];
  /** Multiplies every rate limit. */
  rateLimitScale: number;
}

const ON = /^(true|1)$/i;
const OFF = /^(false|0)$/i;
const ADDRESS_OR_DOMAIN = /^([^\s@*]*@)?[a-z\d-]+(\.[a-z\d-]+)*$/;
const HIGHEST_SCALE = 1_000_000;

const listOf = (text: string): string[] =>
  text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
const isListOf = (text: string, fits: (entry: string) => boolean): boolean =>
  listOf(text).length > 0 && listOf(text).every(fits);
const isProxy = (entry: string): boolean => /[.:]/.test(entry) && (ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry));

export const GUARD_FIELDS = {
  TRUST_PROXY: string()
    .default('false')
    .test(
      'proxies',
      "TRUST_PROXY must be true, false, or the proxies' addresses, such as 127.0.0.1,10.0.0.0/8.",
      (value) => ON.test(value) || OFF.test(value) || isListOf(value, isProxy),
    ),
  ALLOWED_OWNERS: string().test(
    'owners',
    'ALLOWED_OWNERS must list addresses or domains, such as ana@example.org,example.com.',
    (value) => !value || isListOf(value, (entry) => ADDRESS_OR_DOMAIN.test(entry)),
  ),
  RATE_LIMIT_SCALE: string()
    .default('1')
    .test(
      'scale',
      `RATE_LIMIT_SCALE must be a whole number from 1 to ${HIGHEST_SCALE}.`,
      (value) => /^[1-9]\d*$/.test(value) && Number(value) <= HIGHEST_SCALE,
    ),
};

function proxiesIn(setting: string): GuardSettings['trustProxy'] {
  if (OFF.test(setting)) return false;
  // Fastify's own `true` believes the whole header, the start of which the caller writes.
  return ON.test(setting) ? (_address, hop): boolean => hop === 0 : listOf(setting);
}

export const guardsFrom = (valid: {
  TRUST_PROXY: string;
  ALLOWED_OWNERS?: string;
  RATE_LIMIT_SCALE: string;
}): GuardSettings => ({
  trustProxy: proxiesIn(valid.TRUST_PROXY),
  allowedOwners: valid.ALLOWED_OWNERS
    ? listOf(valid.ALLOWED_OWNERS).map((entry) => (entry.includes('@') ? entry : `@${entry}`))
    : undefined,
  rateLimitScale: Number(valid.RATE_LIMIT_SCALE),
});
