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
  [
    'titles known by a word and their cells',
    'Name,Dt. Nasc.,Kyu/Dan,Date Graded,Date Started\nAmy Wu,15/03/1994,1. Dan,14/06/2025,02/09/2019',
    [{ birthDate: '1994-03-15', belt: '1. Dan', beltSince: '2025-06-14', joinedOn: '2019-09-02' }],
  ],
  [
    'titles that only sound alike',
    'Name,Next test date,Birthplace,Parent birthdate,Registered\nAmy Wu,14/06/2027,Ulm,14/06/1980,yes',
    [{ birthDate: null, beltSince: null, joinedOn: null }],
  ],
  ['a school grade beside a belt', 'Name,Grade,Belt\nAmy Wu,3,Blue', [{ belt: 'Blue' }]],
  ['half a name under an unknown title', 'Christian Name,Surname\nAmy,Wu', [AMY]],
  ['a nickname', 'Nome;Apelido\nAmy Wu;Onça', [AMY]],
  ['a Portuguese last name', 'Nome;Apelido\nAmy;Wu', [AMY]],
  ['a wedding day', 'Nombre;Aniversario;Cumpleaños\nAmy;20/6/2015;0/0/00', [{ birthDate: null }]],
  ['cells that say nothing', 'Name,DOB,Graus\nAmy Wu,TBC,sem grau', [{ birthDate: null, stripes: 0 }]],
  ['a chat', '*Lista do treino*\n1- Amy Wu ✅\n2- Mr Bob Ray\n3- J.P. Day\n4-', [AMY, BOB, { lastName: 'Day' }]],
  [
    'belts as headings',
    'Blue belts\nAmy Wu\nFaixas pretas:\nBob Ray',
    [{ belt: 'Blue belt' }, { belt: 'Faixa preta' }],
  ],
  [
    'tables side by side',
    'Kids,,,Adults,\nName,Belt,,Name,Belt\nAmy Wu,Grey,,Bob Ray,Blue\n,,,Cy Day,White',
    [
      { ...AMY, belt: 'Grey', groups: ['Kids'] },
      { ...BOB, belt: 'Blue', groups: ['Adults'] },
      { ...CY, row: 4 },
    ],
  ],
  ['what may be a child and a parent', 'Name,Phone,Name,Phone\nAmy Wu,555 0101,Li Wu,555 0102', [AMY]],
  [
    'the titles again in another order',
    'Kids,,\nName,Belt,Phone\nAmy Wu,Grey,555 0101\nAdults,,\nName,Phone,Belt\nBob Ray,555 0102,Blue',
    [
      { belt: 'Grey', groups: ['Kids'] },
      { ...BOB, belt: 'Blue', contact: '555 0102', groups: ['Adults'] },
    ],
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
  ['a class joined by "and"', 'Date,Students\n14/09/2026,"Amy Wu, Bob Ray and Cy Day"', ['09-14', '09-14', '09-14']],
  ['a column for each person', 'Date,Amy Wu,Bob Ray\n14/09/2026,x,\n16/09/2026,ü,0', ['09-14', '09-16']],
  ['a date written once', 'Date,Name\n14/09/2026,Amy Wu\n,Bob Ray\n16/09/2026,\n,Amy Wu', ['09-14', '09-14', '09-16']],
  ['names typed under days', 'Monday 14 Sep 2026\nAmy Wu\n\n16/09/2026:\nBob Ray', ['09-14', '09-16']],
  ['titles that name the class', 'Name,14/09/26 Gi,w/c 21/09/26\nAmy Wu,x,x\nNo. present,1,1', ['09-14', '09-21']],
  ['dates above another row', ',,14/09/2026,16/09/2026\nCoach,,Al,Di\nNº,Alumno/a,,\n1,Amy Wu,,x', ['09-16']],
  [
    'a row of totals under a month',
    'May 2026\nName,4,6,Total\nAmy Wu,x,,1\nTotal,1,2,\nBob Ray,x,,1',
    ['05-04', '05-04'],
  ],
  [
    'a form',
    'Marca temporal,Alumno,¿Asistió?\n14/09/2026 19:02,Amy Wu,Sí\n16/09/2026 19:02,Bob Ray,Falta leve',
    ['09-14'],
  ],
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
  ['unlisted titles', 'Fecha de cobro,Socio,Einnahme,Saldo\n14/09/2026,Amy Wu,20,120'],
  ['a bank’s words before the name', 'Date,Type,From,Amount\n14/09/2026,Payment,Amy Wu,20'],
  ['a payer before the student', 'Date,Payer,Student,Amount\n14/09/2026,Li Wu,Amy Wu,20'],
  ['a column for each method', 'Date,Name,Cash,Card\n14/09/2026,Amy Wu,0,20'],
  ['others refunded', 'Date,Name,Amount,Amount refunded\n14/09/2026,Amy Wu,20,0.00\n14/09/2026,Bob Ray,30,30'],
  ['its day in a grid', 'Name,Fee,Aug 2026,Sep 2026\nAmy Wu,20,not received,14.09.'],
  ['an amount, a method and a day in one cell', 'Name,Fee Aug 2026,Fee Sep 2026\nAmy Wu,,£20 cash 14/09'],
  ['a column for each class', 'Name,07/09/2026,14/09/2026\nAmy Wu,,£20'],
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
  ['twoPeople', 'Name\nAmy & Li Wu\nBob Ray'],
  ['notAName', 'Name\nPlease tell Sensei about any changes\nBob Ray'],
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

test.each([
  ['rowWithoutDate', 3, 'Date,Name\n14/09/2026,Amy Wu\n,Bob Ray'],
  ['unknownMark', 2, 'Name,14/09/2026,16/09/2026\nAmy Wu,P,J'],
  ['unknownMark', 2, 'Name,14/09/2026,16/09/2026\nAmy Wu,F,.'],
  ['unknownWord', 2, 'Date,Name,Amount,Status\n14/09/2026,Amy Wu,20,Under review'],
  ['unknownWord', 2, 'Date,Name,Amount,Refunded\n14/09/2026,Amy Wu,20,5'],
  ['looksLikeTotal', 4, 'Name,Jan 2026,Feb 2026\nAmy Wu,45,45\nBob Ray,30,\nTakings,75,45'],
  ['laterColumn', 3, 'Name,Belt\nAmy Wu,Blue\nName,Belt,Weight\nBob Ray,Blue,80'],
])('says %s where it would have to guess', async (problem, row, text) => {
  expect((await read(text)).problems).toMatchObject([{ row, problem }]);
});

test('someone who came on the days that two others missed is no total', async () => {
  const { attendance } = await read('Name,14/09/2026,16/09/2026\nAmy Wu,x,\nBob Ray,,x\nCy Day,x,x');
  expect(attendance).toHaveLength(4);
});

test('counts of classes by month are no payments', async () => {
  expect(await read('Attendance 2026\nName,Jan,Feb\nAmy Wu,8,12')).toMatchObject({ missingFields: ['gridDay'] });
});

test.each([
  'Name,DOB,Grading date,Grade,Grading for,Result\nAmy Wu,,14/09/2026,White,Blue,Pass\nBob Ray,,14/09/2026,White,Blue,Fail',
  'Prüfling,Prüfungstag,bisheriger Grad,erreichter Grad\nAmy Wu,14.09.2026,White,Blue',
])('a grading is told from a roster', async (text) => {
  expect((await read(text)).promotions).toMatchObject([{ ...AMY, belt: 'Blue', date: '2026-09-14' }]);
});

test('payments that give each student’s joining date are no roster', async () => {
  const text = 'Name,Joined,Paid on,Amount\nAmy Wu,14/09/2020,14/09/2026,20\nAmy Wu,14/09/2020,14/10/2026,20';
  expect((await read(text)).payments).toHaveLength(2);
});

test('a roster’s bare date is named as left out', async () => {
  expect(await read('Name,Date,DOB\nAmy Wu,14/09/2021,')).toMatchObject({ students: [AMY], leftOut: [1] });
});

test('a column is chosen within its own table', async () => {
  const [sheet] = await sheetsOfText('Name,Colour,,Name,Colour\nAmy Wu,Grey,,Bob Ray,Blue');
  const layout = withField(withField(guessLayout(sheet), 1, 'belt'), 4, 'belt');
  expect(readRecords(sheet, layout, OPTIONS).records.students).toMatchObject([{ belt: 'Grey' }, { belt: 'Blue' }]);
});

test('a medical column is left out, unless it is chosen as the must-see note', async () => {
  const [sheet] = await sheetsOfText('Name,Medical alert\nAmy Wu,Asthma');
  const layout = guessLayout(sheet);
  expect(readRecords(sheet, layout, OPTIONS)).toMatchObject({ leftOut: [1], records: { students: [{ alert: null }] } });
  expect(readRecords(sheet, withField(layout, 1, 'alert'), OPTIONS).records.students).toMatchObject([
    { alert: 'Asthma' },
  ]);
});

test('a form’s questions are titles', async () => {
  const { attendance } = await read('Timestamp,What is your name?,Which class?\n14/09/2026 18:02:11,Amy Wu,Judo');
  expect(attendance).toMatchObject([{ ...AMY, date: '2026-09-14', title: 'Judo' }]);
});
