import account from './en/account.json';
import attendance from './en/attendance.json';
import backup from './en/backup.json';
import balance from './en/balance.json';
import belts from './en/belts.json';
import books from './en/books.json';
import calendar from './en/calendar.json';
import charts from './en/charts.json';
import club from './en/club.json';
import common from './en/common.json';
import contact from './en/contact.json';
import deleted from './en/deleted.json';
import documents from './en/documents.json';
import drifting from './en/drifting.json';
import dues from './en/dues.json';
import exporting from './en/exporting.json';
import families from './en/families.json';
import feed from './en/feed.json';
import files from './en/files.json';
import grading from './en/grading.json';
import groups from './en/groups.json';
import identity from './en/identity.json';
import importing from './en/importing.json';
import install from './en/install.json';
import instructors from './en/instructors.json';
import kiosk from './en/kiosk.json';
import matching from './en/matching.json';
import passkeys from './en/passkeys.json';
import payments from './en/payments.json';
import periods from './en/periods.json';
import plans from './en/plans.json';
import promotions from './en/promotions.json';
import reading from './en/reading.json';
import reports from './en/reports.json';
import series from './en/series.json';
import server from './en/server.json';
import sessions from './en/sessions.json';
import settings from './en/settings.json';
import start from './en/start.json';
import students from './en/students.json';
import sync from './en/sync.json';
import timetable from './en/timetable.json';
import visitors from './en/visitors.json';

const subjects = {
  feed,
  visitors,
  timetable,
  grading,
  kiosk,
  drifting,
  books,
  families,
  balance,
  plans,
  contact,
  dues,
  importing,
  backup,
  files,
  deleted,
  matching,
  reading,
  identity,
  exporting,
  server,
  start,
  install,
  settings,
  charts,
  periods,
  instructors,
  passkeys,
  documents,
  reports,
  promotions,
  groups,
  belts,
  series,
  payments,
  account,
  attendance,
  calendar,
  club,
  common,
  sessions,
  students,
  sync,
};

/** A problem is thrown without its subject, so every subject's `problems` share one namespace. */
const problems: Record<string, string> = Object.assign(
  {},
  ...Object.values(subjects).map((subject) => ('problems' in subject ? subject.problems : {})),
);

export const english = { translation: subjects, problems };
