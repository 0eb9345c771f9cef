import { expect, test } from 'vitest';
import { sheetsOfText } from './files/read';
import { guessLayout } from './guess-layout';
import { withField } from './layout';
import { readRecords } from './read-records';

const OPTIONS = { locale: 'en-GB', currency: 'GBP', today: '2027-01-06', timeZone: 'America/Los_Angeles' };

async function read(text) {
  const [sheet] = await sheetsOfText(text);
  const reading = readRecords(sheet, guessLayout(sheet), OPTIONS);
  return { ...reading, ...reading.records };
}

const AMY = { firstName: 'Amy', lastName: 'Wu' };
const BOB = { firstName: 'Bob', lastName: 'Ray' };
const CY = { firstName: 'Cy', lastName: 'Day' };

test.each([
  ['names on one line', 'Amy Wu, Bob Ray, Cy Day', [AMY, BOB, CY]],
  [
    'an email’s recipients',
    'Amy Wu <a@example.com>; "Day, Cy" <c@example.com>',
    [{ ...AMY, contact: 'a@example.com' }, CY],
  ],
  ['phones after names', 'Amy Wu 07700 900123\nBob Ray', [{ ...AMY, contact: '07700 900123' }, BOB]],
  [
    'belts after commas',
    'Amy Wu, blue\nBob Ray, 5th kyu',
    [
      { ...AMY, belt: 'blue' },
      { ...BOB, belt: '5th kyu' },
    ],
  ],
  ['typed columns', 'Amy, Wu, a@example.com\nBob, Ray, b@example.com', [AMY, BOB]],
  ['rows of unequal length', 'Amy Wu,Kids class,Li Wu\nBob Ray,Adult class', [AMY, BOB]],
  ['colours that are names', 'Jo Black\nSmith, Violet', [{ lastName: 'Black' }, { firstName: 'Violet' }]],
  ['columns lined up with spaces', 'Name     Belt\nAmy Wu   Blue', [{ ...AMY, belt: 'Blue' }]],
  [
    'headings, and belts after a dash or in brackets',
    'Adults\nAmy Wu - blue belt\nBob Ray (white, 2 stripes)\n\nFormer members:\nCy Day',
    [
      { ...AMY, belt: 'blue belt', groups: ['Adults'] },
      { ...BOB, belt: 'white', stripes: 2 },
      { ...CY, groups: [], status: 'archived' },
    ],
  ],
  [
    'a name that starts like a heading',
    'Kids Judo\nKinder Smith\nAdults Monday\nAmy Wu',
    [
      { firstName: 'Kinder', groups: ['Kids Judo'] },
      { ...AMY, groups: ['Adults Monday'] },
    ],
  ],
  [
    'contacts of whom some have a whole name only',
    'Name,Given Name,Family Name\nMs Amy Wu,Amy,Wu\nBob Ray,,',
    [AMY, BOB],
  ],
  ['two last names', 'Nombre,Primer apellido,Segundo apellido\nAna,García,López', [{ lastName: 'García López' }]],
  ['a column of leavers', 'Name,Inactive\nAmy Wu,yes\nBob Ray,', [{ status: 'archived' }, { status: null }]],
  ['days of leaving', 'Nombre;Baja\nAmy Wu;31/12/2025', [{ leftOn: '2025-12-31' }]],
  [
    'joining without a day',
    'Name,Joined\nAmy Wu,Sep 2024\nBob Ray,2025',
    [{ joinedOn: '2024-09-01' }, { joinedOn: '2025-01-01' }],
  ],
])('students from %s', async (_, text, students) => {
  expect(await read(text)).toMatchObject({ students, problems: [] });
});

test.each([
  ['weekdays under a month', 'March 2026 - Adults\nName,Mon 2,4th,Total\nKids,,,\nAmy Wu,x,x,2', ['03-02', '03-04']],
  ['a Spanish Tuesday', 'Asistencia abril de 2026\nAlumno,Lun 6,Mar 7\nAmy Wu,x,x', ['04-06', '04-07']],
  [
    'a block for each month',
    'September 2026\nName,5,7\nAmy Wu,x,\n\nOctober 2026\nName,5,7\nAmy Wu,,x',
    ['09-05', '10-07'],
  ],
  ['a class in one cell', 'Date,Students\n14/09/2026,"Amy Wu, Bob Ray, Cy Day"', ['09-14', '09-14', '09-14']],
  ['rows without titles', 'Amy Wu,14/09/2026\nBob Ray,14/09/2026', ['09-14', '09-14']],
])('attendance from %s', async (_, text, days) => {
  const attendance = days.map((day) => ({ date: `2026-${day}` }));
  expect(await read(text)).toMatchObject({ attendance, students: [], problems: [] });
});

test.each([
  ['2026-09-15T01:30:00Z', 1],
  ['2026-09-15T03:30+02:00', 1],
  ['2026-09-14 18:30:00 -0700', undefined],
  ['14/09/2026 18:30-20:00', undefined],
])('%s is half past six at the club', async (moment, changed) => {
  const { attendance, defaults } = await read(`Name,Check-in\nAmy Wu,${moment}`);
  expect(attendance).toMatchObject([{ date: '2026-09-14', time: '18:30' }]);
  expect(defaults.clubTime).toBe(changed);
});

test('dates without a title are birth dates, and the preview says so', async () => {
  expect(await read('Amy Wu,a@example.com,17/03/1994')).toMatchObject({
    students: [{ birthDate: '1994-03-17' }],
    defaults: { untitledBirthDate: 1 },
  });
});

test.each([
  ['no titles', 'Amy Wu,14/09/2026,£20.00,cash'],
  ['a part paid', 'Name,Date,Amount,Paid\nAmy Wu,14/09/2026,45,20'],
  ['a card processor’s titles', 'Created (UTC),Amount,Customer Name\n2026-09-15 02:00:00,20.00,Amy Wu'],
])('a payment with %s', async (_, text) => {
  expect((await read(text)).payments).toMatchObject([{ ...AMY, paidOn: '2026-09-14', amountMinor: 2000 }]);
});

test('each block of a grid takes the year of its own title', async () => {
  const { payments } = await read('Fees 2025\nName,Nov,Dec\nAmy Wu,,45\n\nFees 2026\nName,Jan,Feb\nAmy Wu,50,');
  expect(payments).toMatchObject([{ periodMonth: '2025-12' }, { periodMonth: '2026-01' }]);
});

test('a grading gives the new belt, to those who passed', async () => {
  const text =
    'Name,Date,Current belt,New belt,Result\nAmy Wu,14/09/2026,White,Blue,Pass\nBob Ray,14/09/2026,White,Blue,Fail';
  expect(await read(text)).toMatchObject({ promotions: [{ ...AMY, belt: 'Blue' }], skipped: { notPassed: 1 } });
});

test.each([
  ['spreadsheetError', 'Name,Belt,Age\nAmy Wu,#N/A,\nBob Ray,Blue,#REF!'],
  ['bornAfterToday', 'Name,Born\nAmy Wu,17/03/2094\nBob Ray,'],
])('lists a row with %s', async (problem, text) => {
  expect(await read(text)).toMatchObject({ students: [BOB], problems: [{ row: 2, problem }] });
});

test('a row of a payments grid takes the year from its own column', async () => {
  const text = 'Name,Year,Nov,Dec,Jan\nAmy Wu,2024,,45,\nAmy Wu,2025/26,50,,50\nBob Ray,soon,45,,';
  expect(await read(text)).toMatchObject({
    payments: [{ periodMonth: '2024-12' }, { periodMonth: '2025-11' }, { periodMonth: '2026-01' }],
    problems: [{ row: 4, column: 'Year' }],
    questions: [],
  });
});

test('a roster’s column for each belt gives promotions', async () => {
  const text =
    'Name,Yellow,Orange belt date,Belt\nAmy Wu,14/09/2024,01/03/2025,Orange\nBob Ray,,,White\nCy Day,31/02/2025,,';
  expect(await read(text)).toMatchObject({
    students: [
      { ...AMY, belt: null },
      { ...BOB, belt: 'White' },
    ],
    promotions: [
      { ...AMY, belt: 'Yellow', date: '2024-09-14' },
      { ...AMY, belt: 'Orange belt', date: '2025-03-01' },
    ],
    problems: [{ row: 4, column: 'Yellow' }],
  });
});

test.each([
  ['Name,Jan 2026,Feb 2026\nAmy Wu,45.50,45\nBob Ray,30,\n,75.50,45\nCy Day,20,\n,30,30\nDi Fox,20,'],
  ['Name,14/09/2026,16/09/2026\nAmy Wu,x,x\nBob Ray,x,\n,2,1\nCy Day,x,\n,1,1\nDi Fox,x,'],
])('a row without a name is passed over only if it adds up those above it', async (text) => {
  expect((await read(text)).problems).toEqual([{ row: 6, problem: 'rowWithoutName' }]);
});

test('a medical column is left out, unless it is chosen as the must-see note', async () => {
  const [sheet] = await sheetsOfText('Name,Medical alert\nAmy Wu,Asthma');
  const layout = guessLayout(sheet);
  expect(readRecords(sheet, layout, OPTIONS)).toMatchObject({ leftOut: [1], records: { students: [{ alert: null }] } });
  expect(readRecords(sheet, withField(layout, 1, 'alert'), OPTIONS).records.students).toMatchObject([
    { alert: 'Asthma' },
  ]);
});
