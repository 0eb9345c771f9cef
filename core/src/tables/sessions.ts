import { markId, occurrenceId } from '../ids';
import {
  choice,
  day,
  flag,
  id,
  integer,
  LENGTHS,
  listOf,
  moment,
  optional,
  text,
  time,
  wallClock,
  weekday,
} from './fields';
import { belongsTo, table } from './table';

export const SESSION_KINDS = ['training', 'seminar', 'competition', 'other'] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];
export const MOST_SESSIONS_IN_SERIES = 400;

/** What a series hands to each of its sessions, times aside. */
export const sessionDetails = {
  title: text(LENGTHS.line),
  kind: choice(SESSION_KINDS).default('training'),
  location: optional(text(LENGTHS.line)),
  groupIds: listOf(id()),
  programmeId: optional(id()),
  /** A name, since a guest or an assistant has no account. */
  taughtBy: optional(text(LENGTHS.name)),
  notes: optional(text(LENGTHS.notes)),
};

export const series = table(
  {
    /** The id of the first series in a chain of "this and following" changes. */
    lineageId: id(),
    rule: choice(['weekly', 'everyNDays']),
    weekdays: listOf(weekday()),
    interval: integer(1, 365).default(1),
    /** Kept here so that a change to the club's first weekday moves no fortnightly class. */
    weekStart: weekday().default(1),
    startDate: day(),
    endDate: optional(day()),
    count: optional(integer(1, MOST_SESSIONS_IN_SERIES)),
    startTime: time(),
    endTime: time(),
    endsAfterDays: integer(0, 365).default(0),
    ...sessionDetails,
  },
  {
    together: [
      ['startTime', 'endTime', 'endsAfterDays'],
      ['rule', 'weekdays', 'interval', 'weekStart'],
      ['startDate', 'endDate', 'count'],
    ],
    rules: [
      { field: 'weekdays', problem: 'noWeekday', holds: (row) => row.rule !== 'weekly' || row.weekdays.length > 0 },
      { field: 'endDate', problem: 'endsBeforeStart', holds: (row) => !row.endDate || row.endDate >= row.startDate },
      {
        field: 'endTime',
        problem: 'endsBeforeStart',
        holds: (row) => row.endsAfterDays > 0 || row.endTime > row.startTime,
      },
    ],
  },
);

/** Days on which the club is closed. Both are included. */
export const closures = table(
  { startDate: day(), endDate: day(), reason: optional(text(LENGTHS.line)) },
  {
    together: [['startDate', 'endDate']],
    rules: [{ field: 'endDate', problem: 'endsBeforeStart', holds: (row) => row.endDate >= row.startDate }],
  },
);

export const sessions = table(
  {
    seriesId: optional(id()),
    lineageId: optional(id()),
    /** The day that its series first gave it, which it keeps when moved. */
    plannedFor: optional(day()),
    startsAt: wallClock(),
    endsAt: wallClock(),
    status: choice(['planned', 'held', 'cancelled']).default('planned'),
    /** The closure that cancelled it or, if it is not cancelled, the one that it goes ahead in spite of. */
    closureId: optional(id()),
    ...sessionDetails,
  },
  {
    together: [
      ['startsAt', 'endsAt'],
      ['status', 'closureId'],
    ],
    rules: [
      { field: 'endsAt', problem: 'endsBeforeStart', holds: (row) => row.endsAt > row.startsAt },
      {
        field: 'id',
        problem: 'notDerivedId',
        holds: (row) => !row.lineageId || (!!row.plannedFor && row.id === occurrenceId(row.plannedFor, row.lineageId)),
      },
    ],
  },
);

export const attendance = table(
  {
    sessionId: id(),
    studentId: optional(id()),
    visitorId: optional(id()),
    visitorName: optional(text(LENGTHS.visitorName)),
    visitorContact: optional(text(LENGTHS.line)),
    isVisitor: flag(),
    markedBy: id(),
    markedAt: moment(),
  },
  {
    addOnly: true,
    parents: [
      { field: 'sessionId', table: 'sessions', onDelete: 'holds' },
      belongsTo('studentId', 'students'),
      belongsTo('visitorId', 'visitors'),
    ],
    rules: [
      {
        field: 'visitorName',
        problem: 'required',
        holds: (row) => !row.isVisitor || !!(row.visitorName ?? row.visitorId),
      },
      { field: 'studentId', problem: 'required', holds: (row) => row.isVisitor || !!row.studentId },
      {
        field: 'studentId',
        problem: 'studentOrVisitor',
        holds: (row) => !row.studentId || !(row.isVisitor || row.visitorId),
      },
    ],
    idOf: ({ studentId, sessionId }) => studentId && markId(studentId, sessionId),
    defaults: ({ userId, now }) => ({ markedBy: userId, markedAt: now }),
  },
);
