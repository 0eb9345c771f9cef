import { mergeId, studentGroupId } from '../ids';
import { MOST_STRIPES } from './club';
import { choice, day, flag, id, integer, LENGTHS, listOf, moment, optional, text } from './fields';
import { belongsTo, table } from './table';

/** Students who share a payer, and the way to reach that person. */
export const families = table(
  { payerName: text(LENGTHS.visitorName), contact: optional(text(LENGTHS.line)) },
  { erasedTo: { payerName: '***', contact: null } },
);

export const students = table(
  {
    firstName: text(LENGTHS.name),
    lastName: optional(text(LENGTHS.name)),
    birthDate: optional(day()),
    contact: optional(text(LENGTHS.line)),
    joinedOn: day(),
    status: choice(['active', 'archived']).default('active'),
    /** The day on which they were archived, where that is known. */
    leftOn: optional(day()),
    familyId: optional(id()),
    /** What an instructor must see on the roll, such as asthma or an injury. */
    alert: optional(text(LENGTHS.line)),
    notes: optional(text(LENGTHS.notes)),
  },
  {
    // The same in every language, since the server writes it too.
    erasedTo: {
      firstName: '***',
      lastName: null,
      birthDate: null,
      contact: null,
      familyId: null,
      alert: null,
      notes: null,
    },
    together: [['status', 'leftOn']],
  },
);

/** Its id is a student's or a family's. It outlives their deletion, so that no Restore or old device brings the details back. */
export const erasures = table(
  { erasedAt: moment() },
  { addOnly: true, permanent: true, defaults: ({ now }) => ({ erasedAt: now }) },
);

/** Says that a student is a duplicate of another, to whom their entries now go. */
export const merges = table(
  { studentId: id(), intoId: id(), mergedAt: moment() },
  {
    addOnly: true,
    parents: [belongsTo('studentId', 'students')],
    idOf: ({ studentId }) => mergeId(studentId),
    defaults: ({ now }) => ({ mergedAt: now }),
  },
);

export const visitors = table(
  {
    name: text(LENGTHS.visitorName),
    contact: optional(text(LENGTHS.line)),
    /** The student whom they became, to whom their entries now go. */
    studentId: optional(id()),
  },
  { erasedTo: { name: '***', contact: null } },
);

export const studentGroups = table(
  { studentId: id(), groupId: id() },
  {
    addOnly: true,
    parents: [belongsTo('studentId', 'students'), belongsTo('groupId', 'groups')],
    idOf: ({ studentId, groupId }) => studentGroupId(studentId, groupId),
  },
);

/** A student's rank history, from which their rank and stripes are derived. */
export const promotions = table(
  {
    studentId: id(),
    fromRankId: optional(id()),
    toRankId: id(),
    stripes: integer(0, MOST_STRIPES).default(0),
    date: day(),
    byUserId: id(),
    note: optional(text(LENGTHS.notes)),
    /** The belt that the student came with, which is not listed as a promotion. */
    isStart: flag(),
    /** Classes done at this rank before the club's records begin. */
    classesBefore: integer(0, 100_000).default(0),
    /** Classes of `date` already attended when this was recorded; they count for the rank before. */
    priorSessionIds: listOf(id()),
  },
  {
    parents: [belongsTo('studentId', 'students')],
    erasedTo: { note: null },
    together: [
      ['toRankId', 'stripes'],
      ['date', 'priorSessionIds'],
    ],
    defaults: ({ userId }) => ({ byUserId: userId }),
  },
);
