import { expect, test } from 'vitest';
import type { Session } from '../tables/tables';
import { changesTo, inputOf, sessionForm, valuesOf } from './form';

const camp = {
  title: 'Camp',
  kind: 'seminar',
  startsAt: '2027-03-19T18:00',
  endsAt: '2027-03-21T12:00',
  location: 'Hall',
  groupIds: [],
  programmeId: null,
  notes: null,
} as Session;
const changesAfter = (typed: object) =>
  changesTo(camp, inputOf(sessionForm.validateSync({ ...valuesOf(camp), ...typed })));

test('a form saved as it opened changes nothing', () => {
  expect(changesAfter({ notes: '' })).toEqual({});
});

test('only what was typed is sent, and a start goes with its end', () => {
  expect(changesAfter({ location: ' ' })).toEqual({ location: null });
  expect(changesAfter({ startTime: '17:00' })).toEqual({ startsAt: '2027-03-19T17:00', endsAt: camp.endsAt });
});

test('the end day is checked only while it is in use', () => {
  expect(() => changesAfter({ endDay: null })).toThrow('required');
  expect(changesAfter({ endDay: null, endsLater: false, endTime: '20:00' }).endsAt).toBe('2027-03-19T20:00');
});
