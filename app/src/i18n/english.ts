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
import demo from './en/demo.json';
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
import language from './en/language.json';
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
import { wordsOf } from './words';

const subjects = {
  demo,
  account,
  attendance,
  backup,
  balance,
  belts,
  books,
  calendar,
  charts,
  club,
  common,
  contact,
  deleted,
  documents,
  drifting,
  dues,
  exporting,
  families,
  feed,
  files,
  grading,
  groups,
  identity,
  importing,
  install,
  instructors,
  kiosk,
  language,
  matching,
  passkeys,
  payments,
  periods,
  plans,
  promotions,
  reading,
  reports,
  series,
  server,
  sessions,
  settings,
  start,
  students,
  sync,
  timetable,
  visitors,
};

/** Listed by hand, unlike the other languages, so that the compiler knows every key. */
export const english = wordsOf(subjects);
