import { afterEach, expect, test, vi } from 'vitest';
import { createFormat } from './format';
import { i18n } from './i18n';

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Berlin'])(
  'a device in %s shows the club’s own day and time',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const format = createFormat('de-DE', i18n.t);
    expect(format.day('2027-03-28', 'full')).toBe('Sonntag, 28. März 2027');
    expect(format.month('2027-01')).toBe('Januar 2027');
    expect(format.span({ startsAt: '2027-03-28T00:15', endsAt: '2027-03-28T02:30' })).toBe('00:15 – 02:30');
    expect([1, 7].map((weekday) => format.weekday(weekday, 'long'))).toEqual(['Montag', 'Sonntag']);
  },
);

test('times and numbers follow the locale', () => {
  expect(createFormat('en-US', i18n.t).time('18:05')).toMatch(/^6:05\sPM$/);
  expect(createFormat('de-DE', i18n.t).number(15000)).toBe('15.000');
});

test('a period names its first year only when it differs', () => {
  const { period } = createFormat('en-GB', i18n.t);
  expect(period({ from: '2027-03-29', to: '2027-04-04' })).toBe('29 Mar – 4 Apr 2027');
  expect(period({ from: '2026-12-28', to: '2027-01-03' })).toBe('28 Dec 2026 – 3 Jan 2027');
  expect(period({ from: '2027-01-03', to: '2027-01-03' })).toBe('3 Jan 2027');
});
