import {
  choice,
  color,
  currency,
  flag,
  id,
  integer,
  LENGTHS,
  moment,
  optional,
  text,
  timeZone,
  weekday,
} from './fields';
import { table } from './table';

export const MOST_STRIPES = 12;
const ROLES = ['owner', 'instructor'] as const;
export type Role = (typeof ROLES)[number];

const position = integer(0, 100_000).default(0);

export const clubs = table(
  {
    name: text(LENGTHS.name),
    sport: text(LENGTHS.name),
    currency: currency(),
    timeZone: timeZone(),
    weekStart: weekday().default(1),
    ownerId: id(),
    createdAt: moment(),
  },
  {
    writer: 'owner',
    permanent: true,
    setByServer: ['ownerId', 'createdAt'],
    defaults: ({ userId, now }) => ({ ownerId: userId, createdAt: now }),
  },
);

export const memberships = table(
  {
    userId: id(),
    role: choice(ROLES),
    /** Empty once the person has deleted their account. */
    displayName: optional(text(LENGTHS.name)),
    status: choice(['active', 'removed']),
  },
  { writer: 'server' },
);

export const programmes = table({ name: text(LENGTHS.name), order: position }, { writer: 'owner' });

export const ranks = table(
  {
    programmeId: id(),
    name: text(LENGTHS.name),
    color: color(),
    secondColor: optional(color()),
    order: position,
    maxStripes: integer(0, MOST_STRIPES).default(0),
    retired: flag(),
    // What the rank asks for its next stripe, and for the next belt. It is advice, and blocks nothing.
    stripeClasses: optional(integer(1, 10_000)),
    stripeMonths: optional(integer(1, 600)),
    stripeAge: optional(integer(1, 100)),
    beltClasses: optional(integer(1, 10_000)),
    beltMonths: optional(integer(1, 600)),
    beltAge: optional(integer(1, 100)),
    /** Several classes on one day count once. */
    countsDays: flag(),
    /** An age is this year less the year of birth, as some federations have it. */
    agesByYear: flag(),
  },
  { writer: 'owner' },
);

export const groups = table({ name: text(LENGTHS.name), color: color() }, { writer: 'owner' });
