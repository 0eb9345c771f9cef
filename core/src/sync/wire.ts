import type { Role } from '../tables/club';
import type { ColumnValue } from '../tables/columns';
import type { AnyRow, TableName } from '../tables/tables';
import type { StampedRow } from './stamps';

export const PULL_PAGE_ROWS = 5000;
export const PUSH_BATCH_ROWS = 2000;
export const PUSH_BODY_BYTES = 16 * 1024 * 1024;
/** How long the server holds a long poll. Proxies commonly give up after 30 or 60 seconds. */
export const LONGEST_WAIT_MS = 25_000;

export const ERROR_STATUSES = {
  invalid: 400,
  unauthorized: 401,
  not_a_member: 403,
  membership_removed: 403,
  club_deleted: 403,
  owner_only: 403,
  not_found: 404,
  pull_first: 409,
  history_lost: 409,
  owns_clubs: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  mail_failed: 502,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** An answer of the server's that is not a success. It travels as `{error, message}`. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export interface TableChanges<Row> {
  created: Row[];
  updated: Row[];
  deleted: string[];
}
export type ByTable<T> = Partial<Record<TableName, T>>;
/** When each deleted row was deleted, by id. */
export type DeletionStamps = ByTable<Record<string, number>>;

/** The tables that grow with the years. A first download asks for them packed. Parents come first. */
export const PACKED_TABLES = ['promotions', 'sessions', 'attendance', 'payments'] as const satisfies TableName[];

/** Rows that go from the server's database to the device's without being taken apart on the way. */
export interface PackedRows {
  /** The stored values that all of these rows have, by column. */
  shared: Record<string, ColumnValue>;
  /** The other columns. */
  columns: string[];
  /** JSON text: a list of rows, each a list of those columns' stored values. */
  rows: string;
}

export interface PullAnswer {
  /** The page holds only what a roll needs, and its `timestamp` is a cursor for the head start alone. */
  isHeadStart?: true;
  packed?: ByTable<PackedRows[]>;
  changes: ByTable<TableChanges<StampedRow>>;
  deletionStamps: DeletionStamps;
  /** The cursor for the next pull: a counter, not a clock. */
  timestamp: number;
  hasMore: boolean;
  /** Where the cursor will stand once there is no more. */
  latest: number;
  history: string;
  /** The stamp for the next push to ask for, so that repeating it after a restore changes no order. */
  stamp: number;
}

export interface WaitAnswer {
  /** The club's counter. There is something to pull if it is past the cursor. */
  latest: number;
  history: string;
}

export interface PushBody {
  changes: ByTable<Partial<TableChanges<AnyRow>>>;
}

export interface Rejection {
  table: TableName;
  id: string;
  /** A `RuleError`'s message. */
  reason: string;
}

export interface PushAnswer {
  rejected: Rejection[];
  history: string;
  stamp: number;
}

/** What a device last had from the server, offered to a server that has lost it. */
export interface OfferBody {
  changes: ByTable<Omit<TableChanges<StampedRow>, 'created'>>;
  deletionStamps: DeletionStamps;
}

/** Values that gave way to a write made without knowing of them. No fields means the whole row, lost to a deletion. */
export interface OverruledRow {
  table: TableName;
  row: AnyRow;
  fields: readonly string[];
}

export interface OfferAnswer {
  rejected: Rejection[];
  overruled: OverruledRow[];
  history: string;
}

export interface User {
  id: string;
  email: string;
}

export interface SignInAnswer {
  token: string;
  user: User;
}

export interface ClubListing {
  id: string;
  name: string;
  role: Role;
}

/** Where a club's calendar is published. */
export interface Feed {
  url: string;
}

export interface Invite {
  code: string;
  link: string;
  expiresAt: number;
}

/** An invite that nobody has used yet. The server does not keep its code. */
export interface OpenInvite {
  id: string;
  expiresAt: number;
}
