import { membershipId } from '../ids';
import type { Row, Session, TableName } from '../tables/tables';
import { addDays, type Day } from '../time/days';
import { academyRows } from './academy';
import { generateCalendar } from './calendar';
import { dropInsOf, monthlyFeesOf } from './fees';
import { generateMembers, placesInGroups } from './members';
import { Names } from './names';
import { promotionsOf } from './promotions';
import { Random } from './random';
import { SAMPLE_CLUB, SAMPLE_OWNER_NAME, type Setting } from './setting';
import { type ClubSize, SCALES } from './sizes';
import { countVisits, marksOf, thinVisits, visitsOfMember, visitsOfVisitors } from './visits';

export interface SampleOptions {
  size: ClubSize;
  /** A whole number of up to 32 bits. */
  seed: number;
  /** History runs up to the day before, so today's rolls are still to be taken. */
  today: Day;
  clubId: string;
  ownerId: string;
}

export type SampleClub = { [T in TableName]: Row<T>[] };

/** A made-up jiu-jitsu academy. The same options always give the same rows. */
export function generateClub({ size, seed, today, clubId, ownerId }: SampleOptions): SampleClub {
  const random = new Random(seed);
  const scale = SCALES[size];
  const openedOn = addDays(today, -7 * scale.weeks);
  const setting: Setting = { random, names: new Names(random), size, scale, openedOn, today, clubId, ownerId };

  const members = generateMembers(setting);
  const calendar = generateCalendar(setting);
  const visitors = visitsOfVisitors(setting, calendar);
  const allVisits = members.map((member) => visitsOfMember(setting, calendar, member));
  const visits = scale.marks ? thinVisits(setting, allVisits, scale.marks - countVisits(visitors)) : allVisits;
  const attendance = marksOf(setting, calendar.sessions, visits, visitors);
  const held = new Set(attendance.map(({ sessionId }) => sessionId));
  const payments = [
    ...members.flatMap((member) => monthlyFeesOf(setting, member)),
    ...visitors.flatMap((visitor) => dropInsOf(setting, visitor)),
  ];

  return {
    clubs: [{ id: clubId, ...SAMPLE_CLUB, weekStart: 1, ownerId, createdAt: Date.parse(openedOn) }],
    memberships: [
      {
        id: membershipId(ownerId, clubId),
        userId: ownerId,
        role: 'owner',
        displayName: SAMPLE_OWNER_NAME,
        status: 'active',
      },
    ],
    ...academyRows(clubId),
    students: members.map(({ student }) => student),
    feePlans: [],
    planPrices: [],
    families: [],
    enrolments: [],
    pauses: [],
    waivers: [],
    erasures: [],
    merges: [],
    visitors: visitors.map(({ person }) => person),
    studentGroups: members.flatMap((member) => placesInGroups(member, clubId)),
    promotions: visits.flatMap((member) => promotionsOf(setting, member)),
    series: calendar.series,
    sessions: calendar.sessions
      .map((session): Session => (held.has(session.id) ? { ...session, status: 'held' } : session))
      // Each device derives the occurrences that nobody has touched.
      .filter(({ lineageId, status }) => !lineageId || status !== 'planned'),
    attendance,
    payments: scale.payments ? random.some(payments, scale.payments) : payments,
  };
}
