import { demoRows } from '@rollbook/client/club/demo-club';
import { expectCalendar, signIn } from '../steps/account';
import { chooseFile } from '../steps/import';
import { answer, dialog, drop, go, item, type Journey, pdf, type Step, screen, see, tap, type, view } from './stops';

const EMAIL = 'owner@example.com';
const ROSTER = `First name,Last name,Date of birth,Belt,Group
Mara,Lind,14/04/1990,Blue,Adults
Jun,Park,23/11/1987,Purple,Adults
Ravi,Menon,02/06/1995,White,Adults
Chloé,Bernard,30/01/2001,White,Adults
Tomás,Ortiz,soon,Blue,Adults`;

/** Fixed, so that every run shows the same club and the same classes. */
const TODAY = '2026-03-17';
const clockAt =
  (time: string): Step =>
  (page) =>
    page.clock.setSystemTime(`${TODAY}T${time}:00Z`);

export const openDemo: Step[] = [clockAt('18:40'), tap('Look around a demo club'), expectCalendar];
const openFamily: Step = (page, mailbox) => {
  const [family] = demoRows(Date.parse(`${TODAY}T12:00:00Z`), 'Europe/London').families;
  return go(`/students/families/${family.id}`)(page, mailbox);
};
const openRoll: Step[] = [go('/'), tap(/^Take attendance: /)];
const pin: Step[] = [...'4711'].map(answer).concat(answer('Next'));
const tickFirst = (count: number): Step[] =>
  Array.from({ length: count }, (_, index) => (page) => page.getByRole('checkbox').nth(index).click());

const mat: Journey = {
  name: 'mat',
  start: openDemo,
  legs: [
    [screen('calendar', go('/'), see('Class now')), screen('calendar-week', view('Week'))],
    [
      screen('roll-empty', ...openRoll),
      screen('roll', ...tickFirst(4)),
      dialog('roll-visitor', tap('Add visitor')),
      dialog('roll-fee', tap(/^Fee for /)),
      screen('roll-search', (page) => page.getByRole('searchbox').fill('Ann')),
    ],
    [
      screen('session', go('/'), tap(/^Today: /)),
      pdf('class', tap('Class PDF')),
      dialog('session-delete', tap('More'), item('Delete session')),
      screen('session-edit', tap('Edit')),
    ],
    [
      screen('session-new', go('/sessions/new?repeat=weekly')),
      dialog('discard-changes', type({ Title: 'Open mat' }), tap('Back')),
    ],
    [
      screen('timetable', go('/timetable')),
      pdf('timetable', tap('Timetable PDF')),
      dialog('timetable-class', tap(/, Monday, /)),
      screen('closure-new', tap('Add a closure')),
    ],
    [
      screen('grading', go('/students/grading'), ...tickFirst(4).slice(1)),
      dialog('grading-print', tap('Print')),
      pdf('grading-list', tap('Print'), answer(/^List, /)),
      dialog('grading-day', tap(/^Promote \d/)),
      screen('graded', tap(/^Promote \d/), answer('Promote'), see('promotions recorded')),
      pdf('certificates', tap('Certificates')),
    ],
    [
      screen('kiosk-pin', go('/club'), tap(/^Kiosk/)),
      screen('kiosk-recovery', ...pin, ...pin),
      screen('kiosk', answer('Start kiosk'), see('Tap your name')),
      dialog('kiosk-leave', tap('Leave the kiosk')),
      screen('kiosk-check-in', tap(/^A.+ stripe/), see('is checked in')),
      screen('kiosk-two-classes', clockAt('19:10'), go('/')),
      dialog('kiosk-class-choice', tap(/^A.+ stripe/)),
      screen('kiosk-closed', clockAt('23:30'), go('/')),
    ],
  ],
};

const people: Journey = {
  name: 'people',
  start: openDemo,
  legs: [
    [
      screen('students', go('/students'), see('Drifting')),
      screen('student', tap(/Blue, \d stripe/)),
      dialog('student-menu', tap('More')),
      dialog('student-merge', tap('More'), item('Merge with a duplicate')),
      dialog('student-erase', tap('More'), item('Erase personal details')),
      dialog('student-delete', tap('More'), item('Delete student')),
      pdf('student', tap('More'), item(/PDF/)),
      screen('student-attendance', view('Attendance')),
      screen('student-payments', view('Payments')),
      dialog('student-plan', tap('Change, pause or end the plan'), item('Change plan or price')),
      dialog('student-pause', tap('Change, pause or end the plan'), item('Pause fees')),
      dialog('student-plan-end', tap('Change, pause or end the plan'), item('End plan')),
      screen('student-promotions', view('Promotions')),
      screen('promotion-new', tap('Promote')),
      screen('student-edit', tap('Back'), tap('Edit')),
    ],
    [screen('student-new', go('/students/new')), screen('student-new-problems', tap('Save'))],
    [screen('drifting', go('/students/drifting')), dialog('drifting-write', tap(/^Write to or call /))],
    [
      screen('visitors', go('/students/visitors')),
      screen('visitor', tap(/\d+ visits? · /)),
      dialog('visitor-is-student', tap('Is already a student')),
      dialog('visitor-details', tap('More'), item('Correct details')),
    ],
    [
      screen(
        'student-deleted',
        go('/students'),
        tap(/White, \d stripe/),
        tap('More'),
        item('Delete student'),
        answer('Delete'),
        see('Undo'),
      ),
      screen('deleted', go('/club/deleted')),
    ],
  ],
};

const books: Journey = {
  name: 'books',
  start: openDemo,
  legs: [
    [
      screen('dues', go('/payments'), see('Owed by')),
      dialog('dues-remind', tap(/^Remind /)),
      screen('family', openFamily),
      dialog('family-edit', tap('Edit family')),
      dialog('family-add', tap('Add member')),
      pdf('statement', tap('Statement PDF')),
      screen('family-payment', tap('Record payment')),
    ],
    [
      screen('payments', go('/payments?view=payments')),
      dialog('period', tap('Choose a period')),
      screen('payment', tap(/€.*(Cash|Card|Transfer)|(Cash|Card|Transfer).*€/)),
      pdf('receipt', tap('Receipt PDF')),
      screen('refund', tap(/refund/i)),
    ],
    [
      screen('payment-new', go('/payments/new')),
      dialog('payment-payer', drop('Student or visitor')),
      dialog('payment-month', (page) => page.getByLabel('Month covered', { exact: true }).click()),
    ],
    [
      screen('reports', go('/reports'), see('Attendance trend')),
      dialog('monthly-pdf', tap('Monthly PDF')),
      pdf('monthly', tap('Monthly PDF'), answer('Make PDF')),
      screen('reports-people', view('People')),
      screen('reports-money', view('Money')),
      dialog('year-summary', tap('Year summary')),
      pdf('year-summary', tap('Year summary'), answer('Make PDF')),
    ],
    [
      screen('plans', go('/club/plans')),
      screen('plan', tap(/\d+ students/)),
      dialog('plan-price', tap('Change price')),
      screen('plan-students', tap('Put students on this plan')),
    ],
    [screen('plan-new', go('/club/plans/new'))],
    [screen('club', go('/club')), dialog('language', tap(/^Language/)), screen('club-details', go('/club/details'))],
    [screen('club-currency', go('/club/currency'))],
    [screen('belts', go('/club/belts')), screen('rank', tap(/^Blue/))],
    [screen('programme-new', go('/club/programmes/new'))],
    [screen('groups', go('/club/groups')), screen('group', tap(/\d+ students/))],
    [
      screen('import', go('/club/import')),
      screen('import-preview', (page) => chooseFile(page, 'students.csv', ROSTER), see('Mara Lind')),
      screen('import-done', tap('Import'), see('See students')),
    ],
    [screen('export', go('/club/export'))],
    [screen('not-found', go('/nowhere'))],
  ],
};

const newClub: Journey = {
  name: 'new-club',
  start: [],
  legs: [
    [
      screen('sign-in', see('Send code')),
      screen('sign-in-code', type({ 'E-mail address': 'ben@example.com' }), tap('Send code'), see('Check your e-mail')),
      screen('clubs-empty', tap('Change address'), (page, mailbox) => signIn(page, mailbox, EMAIL)),
      screen('club-join', tap('Join with a code')),
      screen('club-create', tap('Back'), tap('Create club'), type({ 'Club name': 'North Dojo', Sport: 'Judo' })),
      screen('empty-calendar', tap('Create club'), expectCalendar),
      screen('empty-students', go('/students')),
      screen('empty-payments', go('/payments')),
      screen('empty-reports', go('/reports')),
      screen('empty-timetable', go('/timetable')),
      screen('calendar-feed', tap('Publish a feed'), see('Copy address')),
      screen('empty-plans', go('/club/plans')),
      screen('empty-deleted', go('/club/deleted')),
      screen('club-shared', go('/club')),
      dialog('invite', tap('Invite an instructor')),
      dialog('club-delete', tap(/^Delete club/)),
      screen('instructors', go('/club/instructors'), (page) =>
        page.getByRole('progressbar').waitFor({ state: 'hidden' }),
      ),
      screen('sync', go('/club/sync')),
      screen('account', go('/club/account')),
      dialog('account-delete', tap(/^Delete account/)),
      screen(
        'calendar-shared',
        go('/sessions/new?repeat=weekly'),
        type({ Title: 'Randori' }),
        tap('Save'),
        see('Randori'),
        go('/'),
      ),
      screen('clubs', go('/club'), tap('Switch club')),
    ],
  ],
};

/** Every screen, dialog and PDF. Each journey has a browser of its own, so they can be walked side by side. */
export const JOURNEYS = [mat, people, books, newClub];
