import { parse, v4, v5, version } from 'uuid';
import type { Day, Month } from './time/days';

const USER_NAMESPACE = '6f1d3c52-8b0e-4a77-9c41-2e5a7d90b3f6';

/** The same on every server, so a restored or replaced server still knows whose entries are whose. */
export const userIdOf = (email: string): string => v5(email.trim().toLowerCase(), USER_NAMESPACE);

let lastSession: { id: string; bytes: Uint8Array } | undefined;

/** Marks come a roll at a time, and uuid would parse their session's id twice for each. */
function sessionBytes(id: string): Uint8Array {
  if (lastSession?.id !== id) lastSession = { id, bytes: parse(id) };
  return lastSession.bytes;
}

// What two devices can both create has one id, so that creating it twice makes one row.
export const markId = (personId: string, sessionId: string): string => v5(personId, sessionBytes(sessionId));
export const studentGroupId = (studentId: string, groupId: string): string => v5(studentId, groupId);
export const occurrenceId = (plannedFor: Day, lineageId: string): string => v5(plannedFor, lineageId);
export const membershipId = (userId: string, clubId: string): string => v5(userId, clubId);
export const mergeId = (duplicateId: string): string => v5('merged', duplicateId);
export const planPriceId = (planId: string, fromMonth: Month): string => v5(fromMonth, planId);
export const enrolmentId = (studentId: string, fromMonth: Month): string => v5(`plan ${fromMonth}`, studentId);
export const waiverId = (studentId: string, month: Month): string => v5(`waiver ${month}`, studentId);
export const namedVisitorId = (name: string, contact: string, clubId: string): string =>
  v5(`visitor ${name}\n${contact}`, clubId);
/** Shaped like a random id, since no import made this student. */
export const studentIdOfVisitor = (visitorId: string): string => v4({ random: parse(v5('student', visitorId)) });
export const derivedId = (name: string, namespace: string): string => v5(name, namespace);
/** A student, rank or promotion that someone typed in has a random id; one that an import made has a derived one. */
export const isDerivedId = (id: string): boolean => version(id) === 5;
