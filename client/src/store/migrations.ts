import type { SqlDatabase } from '../ports';

// Frozen text: a change to a table is a new entry here, never an edit to one that has been released.
// A migration that adds a synced table or field must also reset the cursor in `meta`.
const FIRST = `
CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL);
CREATE TABLE pending (
  tableName TEXT NOT NULL, id TEXT NOT NULL, kind TEXT NOT NULL, base TEXT, changed TEXT NOT NULL,
  isRestore INTEGER NOT NULL, PRIMARY KEY (tableName, id)) WITHOUT ROWID;
CREATE TABLE graves (
  tableName TEXT NOT NULL, id TEXT NOT NULL, stamp INTEGER, removedAt INTEGER NOT NULL, takenWith TEXT, row TEXT,
  PRIMARY KEY (tableName, id)) WITHOUT ROWID;
CREATE INDEX gravesByParent ON graves (takenWith) WHERE takenWith IS NOT NULL;
CREATE INDEX gravesByTime ON graves (tableName, removedAt) WHERE row IS NOT NULL AND takenWith IS NULL;
CREATE TABLE digests (
  studentId TEXT NOT NULL, name TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (name, studentId)) WITHOUT ROWID;
CREATE INDEX digestsByStudent ON digests (studentId);
CREATE TABLE notices (id INTEGER PRIMARY KEY AUTOINCREMENT, notice TEXT NOT NULL);

CREATE TABLE clubs (
  id TEXT PRIMARY KEY, name TEXT, sport TEXT, currency TEXT, timeZone TEXT, weekStart INTEGER, ownerId TEXT,
  createdAt INTEGER,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE TABLE memberships (
  id TEXT PRIMARY KEY, userId TEXT, role TEXT, displayName TEXT, status TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE TABLE programmes (
  id TEXT PRIMARY KEY, name TEXT, "order" INTEGER,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE TABLE ranks (
  id TEXT PRIMARY KEY, programmeId TEXT, name TEXT, color TEXT, secondColor TEXT, "order" INTEGER,
  maxStripes INTEGER, retired INTEGER, stripeClasses INTEGER, stripeMonths INTEGER, stripeAge INTEGER,
  beltClasses INTEGER, beltMonths INTEGER, beltAge INTEGER, countsDays INTEGER, agesByYear INTEGER,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE TABLE groups (
  id TEXT PRIMARY KEY, name TEXT, color TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE TABLE feePlans (
  id TEXT PRIMARY KEY, name TEXT, kind TEXT, everyMonths INTEGER, classes INTEGER, validMonths INTEGER, retired INTEGER,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE TABLE planPrices (
  id TEXT PRIMARY KEY, planId TEXT, fromMonth TEXT, amountMinor INTEGER, currency TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE TABLE families (
  id TEXT PRIMARY KEY, payerName TEXT, contact TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE TABLE students (
  id TEXT PRIMARY KEY, firstName TEXT, lastName TEXT, birthDate TEXT, contact TEXT, joinedOn TEXT, status TEXT,
  leftOn TEXT, familyId TEXT, alert TEXT, notes TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE TABLE erasures (
  id TEXT PRIMARY KEY, erasedAt INTEGER,
  updatedAt INTEGER, updatedBy TEXT);
CREATE TABLE merges (
  id TEXT PRIMARY KEY, studentId TEXT, intoId TEXT, mergedAt INTEGER,
  updatedAt INTEGER, updatedBy TEXT);
CREATE TABLE visitors (
  id TEXT PRIMARY KEY, name TEXT, contact TEXT, studentId TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE TABLE studentGroups (
  id TEXT PRIMARY KEY, studentId TEXT, groupId TEXT,
  updatedAt INTEGER, updatedBy TEXT);
CREATE INDEX studentGroupsByStudent ON studentGroups (studentId);
CREATE INDEX studentGroupsByGroup ON studentGroups (groupId, studentId);
CREATE TABLE promotions (
  id TEXT, studentId TEXT, fromRankId TEXT, toRankId TEXT, stripes INTEGER, date TEXT, byUserId TEXT,
  note TEXT, isStart INTEGER, classesBefore INTEGER, priorSessionIds TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE UNIQUE INDEX promotionsById ON promotions (id);
CREATE INDEX promotionsByStudent ON promotions (studentId, toRankId, stripes);
CREATE TABLE enrolments (
  id TEXT PRIMARY KEY, studentId TEXT, fromMonth TEXT, planId TEXT, amountMinor INTEGER, currency TEXT, reason TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE INDEX enrolmentsByStudent ON enrolments (studentId);
CREATE TABLE pauses (
  id TEXT PRIMARY KEY, studentId TEXT, fromMonth TEXT, toMonth TEXT, reason TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE INDEX pausesByStudent ON pauses (studentId);
CREATE TABLE waivers (
  id TEXT PRIMARY KEY, studentId TEXT, month TEXT, reason TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE INDEX waiversByStudent ON waivers (studentId);
CREATE TABLE series (
  id TEXT PRIMARY KEY, lineageId TEXT, rule TEXT, weekdays TEXT, interval INTEGER, weekStart INTEGER, startDate TEXT,
  endDate TEXT, count INTEGER, startTime TEXT, endTime TEXT, endsAfterDays INTEGER, title TEXT, kind TEXT,
  location TEXT, groupIds TEXT, programmeId TEXT, taughtBy TEXT, notes TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE TABLE closures (
  id TEXT PRIMARY KEY, startDate TEXT, endDate TEXT, reason TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE TABLE sessions (
  id TEXT, seriesId TEXT, lineageId TEXT, plannedFor TEXT, startsAt TEXT, endsAt TEXT, status TEXT,
  closureId TEXT, title TEXT, kind TEXT, location TEXT, groupIds TEXT, programmeId TEXT, taughtBy TEXT, notes TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE UNIQUE INDEX sessionsById ON sessions (id);
CREATE INDEX sessionsByStart ON sessions (startsAt, status, kind, id);
CREATE INDEX sessionsByLineage ON sessions (lineageId, plannedFor) WHERE lineageId IS NOT NULL;
CREATE TABLE attendance (
  id TEXT, sessionId TEXT, studentId TEXT, visitorId TEXT, visitorName TEXT, visitorContact TEXT,
  isVisitor INTEGER, markedBy TEXT, markedAt INTEGER,
  updatedAt INTEGER, updatedBy TEXT);
CREATE UNIQUE INDEX attendanceById ON attendance (id);
CREATE INDEX attendanceBySession ON attendance (sessionId, studentId);
CREATE INDEX attendanceByStudent ON attendance (studentId, sessionId) WHERE studentId IS NOT NULL;
CREATE INDEX attendanceByVisitor ON attendance (visitorId) WHERE visitorId IS NOT NULL;
CREATE INDEX attendanceOfVisitors ON attendance (visitorId) WHERE isVisitor;
CREATE TABLE payments (
  id TEXT, studentId TEXT, visitorId TEXT, amountMinor INTEGER, currency TEXT, method TEXT, paidOn TEXT,
  category TEXT, periodMonth TEXT, months INTEGER, refundOf TEXT, splitId TEXT, isDistinct INTEGER,
  paidAsVisitor INTEGER, note TEXT, recordedBy TEXT,
  updatedAt INTEGER, updatedBy TEXT, revivedAt INTEGER, editedAt TEXT);
CREATE UNIQUE INDEX paymentsById ON payments (id);
CREATE INDEX paymentsByDay ON payments (paidOn, currency, amountMinor);
CREATE INDEX paymentsByMonth ON payments (substr(paidOn, 1, 7), currency, method, category, paidOn, amountMinor);
CREATE INDEX paymentsByStudent ON payments (studentId, amountMinor, periodMonth, paidOn) WHERE studentId IS NOT NULL;
CREATE INDEX refundsByPayment ON payments (refundOf) WHERE refundOf IS NOT NULL;
CREATE INDEX paymentsAsVisitor ON payments (studentId) WHERE paidAsVisitor;
CREATE INDEX paymentsByVisitor ON payments (visitorId) WHERE visitorId IS NOT NULL;
`;

// The charts read counts of the marks at held sessions. Triggers keep them, so no way of writing can leave them stale.
// The two views hold nothing: inserting into one adds a session or a mark to the counts, or with sign -1 takes it away.
const FIRST_TALLIES = `
CREATE TABLE dayTallies (
  day TEXT, kind TEXT, sessions INTEGER, participants INTEGER, PRIMARY KEY (day, kind)) WITHOUT ROWID;
CREATE TABLE trainingTallies (
  studentId TEXT, month TEXT, trainings INTEGER, PRIMARY KEY (studentId, month)) WITHOUT ROWID;
CREATE VIEW sessionsToTally (id, startsAt, kind, sign) AS VALUES (NULL, NULL, NULL, NULL);
CREATE VIEW marksToTally (sessionId, studentId, sign) AS VALUES (NULL, NULL, NULL);

CREATE TRIGGER tallySession INSTEAD OF INSERT ON sessionsToTally BEGIN
  INSERT INTO dayTallies
    VALUES (substr(new.startsAt, 1, 10), new.kind, new.sign, new.sign * (SELECT count(*) FROM attendance WHERE sessionId = new.id))
    ON CONFLICT DO UPDATE SET sessions = sessions + excluded.sessions, participants = participants + excluded.participants;
  INSERT INTO trainingTallies SELECT studentId, substr(new.startsAt, 1, 7), new.sign FROM attendance
    WHERE sessionId = new.id AND new.kind = 'training' AND studentId IS NOT NULL
    ON CONFLICT DO UPDATE SET trainings = trainings + excluded.trainings;
END;
CREATE TRIGGER tallyMark INSTEAD OF INSERT ON marksToTally BEGIN
  UPDATE dayTallies SET participants = participants + new.sign
    WHERE (day, kind) = (SELECT substr(startsAt, 1, 10), kind FROM sessions WHERE id = new.sessionId AND status = 'held');
  INSERT INTO trainingTallies SELECT new.studentId, substr(startsAt, 1, 7), new.sign FROM sessions
    WHERE id = new.sessionId AND status = 'held' AND kind = 'training' AND new.studentId IS NOT NULL
    ON CONFLICT DO UPDATE SET trainings = trainings + excluded.trainings;
END;

CREATE TRIGGER tallyAddedSession AFTER INSERT ON sessions WHEN new.status = 'held' BEGIN
  INSERT INTO sessionsToTally VALUES (new.id, new.startsAt, new.kind, 1);
END;
CREATE TRIGGER tallyRemovedSession AFTER DELETE ON sessions WHEN old.status = 'held' BEGIN
  INSERT INTO sessionsToTally VALUES (old.id, old.startsAt, old.kind, -1);
END;
CREATE TRIGGER tallyChangedSession AFTER UPDATE OF id, startsAt, kind, status ON sessions BEGIN
  INSERT INTO sessionsToTally SELECT old.id, old.startsAt, old.kind, -1 WHERE old.status = 'held';
  INSERT INTO sessionsToTally SELECT new.id, new.startsAt, new.kind, 1 WHERE new.status = 'held';
END;
CREATE TRIGGER tallyAddedMark AFTER INSERT ON attendance BEGIN
  INSERT INTO marksToTally VALUES (new.sessionId, new.studentId, 1);
END;
CREATE TRIGGER tallyRemovedMark AFTER DELETE ON attendance BEGIN
  INSERT INTO marksToTally VALUES (old.sessionId, old.studentId, -1);
END;
CREATE TRIGGER tallyChangedMark AFTER UPDATE OF sessionId, studentId ON attendance BEGIN
  INSERT INTO marksToTally VALUES (old.sessionId, old.studentId, -1), (new.sessionId, new.studentId, 1);
END;
`;

const MIGRATIONS = [FIRST + FIRST_TALLIES];

/** The database was written by a later Rollbook, and this one would damage it. */
export class NewerDatabase extends Error {}

export async function migrate(sql: SqlDatabase): Promise<void> {
  const [stored] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabase(`Database version ${version} is not known`);
  if (version === MIGRATIONS.length) return;
  await sql.exec(`BEGIN; ${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`);
}
