import { membershipId } from '../ids';
import type { Row, Session, TableName } from '../tables/tables';
import { addDays, type Day } from '../time/days';
import { academyRows } from './academy';
import { generateCalendar } from './calendar';
import { dropInsOf, feesOfAll, refundsOf, salesTo } from './fees';
import { familiesOf, generateMembers, placesInGroups } from './members';
import { Names } from './names';
import { generatePauses, outsidePauses } from './pauses';
import { generatePayers } from './payers';
import { generateTariff } from './plans';
import { promotionsOf } from './promotions';
import { Random } from './random';
import { SAMPLE_CLUB, SAMPLE_OWNER_NAME, type Setting } from './setting';
import { type ClubSize, SCALES } from './sizes';
import { countVisits, marksOf, thinVisits, visitorsWhoJoined, visitsOfMember, visitsOfVisitors } from './visits';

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
  const pauses = generatePauses(setting, members);
  const allVisits = members.map((member) => outsidePauses(visitsOfMember(setting, calendar, member), pauses));
  const visits = scale.marks ? thinVisits(setting, allVisits, scale.marks - countVisits(visitors)) : allVisits;
  const attendance = marksOf(setting, calendar.sessions, visits, visitors);
  const held = new Set(attendance.map(({ sessionId }) => sessionId));
  const tariff = generateTariff(setting);
  const payers = generatePayers(setting, tariff, visits, pauses);
  const fees = [...feesOfAll(setting, tariff, payers), ...visitors.flatMap((visitor) => dropInsOf(setting, visitor))];
  const allSales = visits.flatMap((member) => salesTo(setting, member));
  // Only sales are thinned, since a missing fee would be a debt.
  const sales = scale.payments ? random.some(allSales, scale.payments - fees.length) : allSales;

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
    feePlans: [...tariff.plans],
    planPrices: [...tariff.prices],
    families: familiesOf(members),
    enrolments: payers.map(({ enrolment }) => enrolment),
    pauses,
    waivers: payers.flatMap(({ waivers }) => waivers),
    erasures: [],
    merges: [],
    visitors: [...visitors.map(({ person }) => person), ...visitorsWhoJoined(setting, visits)],
    studentGroups: members.flatMap((member) => placesInGroups(member, clubId)),
    promotions: visits.flatMap((member) => promotionsOf(setting, member)),
    series: calendar.series,
    closures: calendar.closures,
    sessions: calendar.sessions
      .map((session): Session => (held.has(session.id) ? { ...session, status: 'held' } : session))
      // Each device derives the occurrences that nobody has touched.
      .filter(({ lineageId, status }) => !lineageId || status !== 'planned'),
    attendance,
    payments: [...fees, ...sales, ...refundsOf(setting, sales)],
  };
}
