import type { InferType, ObjectShape } from 'yup';
import { clubs, groups, memberships, programmes, type Role, ranks } from './club';
import { enrolments, feePlans, pauses, planPrices, waivers } from './fees';
import { payments } from './payments';
import { erasures, families, merges, promotions, studentGroups, students, visitors } from './people';
import { attendance, closures, series, sessions } from './sessions';
import type { Parent, Table } from './table';

/** Every synced table, parents before the rows that refer to them. */
export const TABLES = {
  clubs,
  memberships,
  programmes,
  ranks,
  groups,
  feePlans,
  planPrices,
  families,
  erasures,
  students,
  merges,
  visitors,
  studentGroups,
  promotions,
  enrolments,
  pauses,
  waivers,
  series,
  closures,
  sessions,
  attendance,
  payments,
};

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
export const isTableName = (name: string): name is TableName => Object.hasOwn(TABLES, name);

export type Row<T extends TableName> = InferType<(typeof TABLES)[T]['schema']>;
export type Club = Row<'clubs'>;
export type Membership = Row<'memberships'>;
export type Programme = Row<'programmes'>;
export type Rank = Row<'ranks'>;
export type Group = Row<'groups'>;
export type Student = Row<'students'>;
export type Visitor = Row<'visitors'>;
export type Promotion = Row<'promotions'>;
export type Series = Row<'series'>;
export type Closure = Row<'closures'>;
export type Session = Row<'sessions'>;
export type Mark = Row<'attendance'>;
export type FeePlan = Row<'feePlans'>;
export type PlanPrice = Row<'planPrices'>;
export type Enrolment = Row<'enrolments'>;
export type Pause = Row<'pauses'>;
export type Family = Row<'families'>;
export type Payment = Row<'payments'>;

/** A row of a table that is only known at run time. */
export type AnyRow = { id: string; [field: string]: unknown };

export const tableOf = (name: TableName): Table<ObjectShape> => TABLES[name] as unknown as Table<ObjectShape>;

export interface Link extends Parent {
  table: TableName;
  child: TableName;
}

const LINKS = TABLE_NAMES.flatMap((child) => TABLES[child].parents.map((parent) => ({ ...parent, child }) as Link));
/** A row's parents. One that it holds comes last, since that only matters if no other takes the row along. */
export const linksFrom = (child: TableName): Link[] =>
  LINKS.filter((link) => link.child === child).sort(
    (a, b) => Number(a.onDelete === 'holds') - Number(b.onDelete === 'holds'),
  );
export const linksTo = (parent: TableName, onDelete: Parent['onDelete']): Link[] =>
  LINKS.filter((link) => link.table === parent && link.onDelete === onDelete);

/** Parents go first and take their rows along; a row that others hold goes after them. */
export const DELETION_ORDER: readonly TableName[] = [
  ...TABLE_NAMES.filter((name) => linksTo(name, 'holds').length === 0),
  ...TABLE_NAMES.filter((name) => linksTo(name, 'holds').length > 0),
];

export const mayWrite = (role: Role, name: TableName): boolean => ['member', role].includes(TABLES[name].writer);

export const roleIn = (club: Club, userId: string): Role => (club.ownerId === userId ? 'owner' : 'instructor');
