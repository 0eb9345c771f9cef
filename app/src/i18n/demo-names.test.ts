import { demoRows } from '@rollbook/client/club/demo-club';
import { expect, test } from 'vitest';
import { demoNames } from './demo-names';
import { english } from './english';
import { translator } from './testing/translations';

test('every name that the demo club gives to a class, group, plan or place is translated', async () => {
  const inGerman = demoNames(await translator('de'));
  const asked = new Set<string>();
  const rows = demoRows(Date.parse('2026-03-17T12:00:00Z'), 'Europe/Berlin', undefined, (name) => {
    asked.add(name);
    return inGerman(name);
  });
  expect([...asked].sort()).toEqual(Object.values(english.translation.demo).sort());
  expect(rows.groups.map(({ name }) => name)).toContain('Fortgeschrittene');
  expect(rows.feePlans.map(({ name }) => name)).toContain('10er-Karte');
  expect([...rows.series, ...rows.sessions].filter(({ title }) => title === 'Fundamentals')).toEqual([]);
});
