import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { closeClub } from '../closures/actions';
import { planSeries } from '../series/actions';
import { testStore } from '../testing/test-store';
import { exportCalendar } from './calendar';

test('the classes of closed days are exported as cancelled, without the reason', async () => {
  const store = await testStore();
  const first = { title: 'Randori', startsAt: '2027-04-05T18:00', endsAt: '2027-04-05T19:00' };
  await planSeries(store, first, { rule: 'weekly', weekdays: [1], interval: 1, endDate: null, count: 3 });
  await closeClub(store, { startDate: '2027-04-10', endDate: '2027-04-16', reason: 'Funeral' });
  const { bytes } = await store.read((db) => exportCalendar(db, { from: '2027-04-01', to: '2027-04-30' }, 'Calendar'));
  const text = new TextDecoder().decode(bytes);
  const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  expect(events.map((event) => event.getFirstPropertyValue('status'))).toEqual(['CONFIRMED', 'CANCELLED', 'CONFIRMED']);
  expect(text).not.toContain('Funeral');
});
