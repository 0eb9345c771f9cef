import { nextGroupColor } from '@rollbook/core/club/group-colors';
import type { Records } from '@rollbook/core/import/records';
import { foldText } from '@rollbook/core/students/names';
import { nextOrder } from '../belts/programmes';
import { listProgrammes, listRanks } from '../belts/queries';
import type { Reader } from '../store/reader';
import { Belts } from './belts';
import type { Draft } from './draft';
import { Families } from './families';
import { FeePlans } from './fee-plans';
import { Histories } from './histories';
import { NamedRows } from './named-rows';
import { People } from './people';
import { Roster } from './roster';
import { Visitors } from './visitors';

/** What turns a file's words into the club's rows. */
export interface Matchers {
  people: People;
  visitors: Visitors;
  programmes: NamedRows<'programmes'>;
  groups: NamedRows<'groups'>;
  belts: Belts;
  histories: Histories;
  families: Families;
  feePlans: FeePlans;
  /** Who is in which group, as `studentId|groupId`. */
  places: Set<string>;
}

function countProgrammes({ students, attendance, promotions }: Records): number {
  const spellings = new Set<string>();
  for (const records of [students, attendance, promotions]) {
    for (const { programme } of records) if (programme) spellings.add(programme);
  }
  return new Set([...spellings].map(foldText)).size;
}

export async function loadMatchers(db: Reader, draft: Draft, records: Records): Promise<Matchers> {
  const roster = await Roster.load(db);
  const people = await People.match(draft, roster, records);
  const known = await listProgrammes(db);
  // Where the club and the file each have one programme, it is likely the same one by another name.
  const onlyProgramme = known.length === 1 && countProgrammes(records) === 1 ? known[0] : undefined;
  const programmes = new NamedRows(draft, 'programmes', known, (all) => ({ order: nextOrder(all) }), onlyProgramme);
  const groups = await db.rows('groups', 'ORDER BY name');
  const belts = new Belts(draft, programmes, await listRanks(db));
  const places = await db.query<{ place: string }>("SELECT studentId || '|' || groupId AS place FROM studentGroups");
  return {
    people,
    visitors: new Visitors(draft, people, await db.rows('visitors', 'ORDER BY id')),
    programmes,
    groups: new NamedRows(draft, 'groups', groups, (all) => ({ color: nextGroupColor(all) })),
    belts,
    histories: new Histories(draft, belts, await db.rows('promotions')),
    families: await Families.load(db, draft, roster.erasedIds),
    feePlans: await FeePlans.load(db, draft),
    places: new Set(places.map(({ place }) => place)),
  };
}
