import { expect, test } from 'vitest';
import { sheetsOfText } from './read';

const card = (version, ...lines) => ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\n');
const contactsOf = async (text) => (await sheetsOfText(text))[0].rows.slice(1);

test('reads each version', async () => {
  const android = card(
    '2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=BC=C3=',
    '=9Fig;J=C3=B6rg;;;',
    'TEL;WORK;FAX:030 555',
    'TEL;CELL:0171 5550101',
    'BDAY:19790403',
    'NOTE;CHARSET=Windows-1252;QUOTED-PRINTABLE:45 =80',
  );
  const iphone = card(
    '3.0',
    'N:Park;Jun;;;',
    'CATEGORIES:myContacts,Kids',
    'item1.EMAIL;type=pref:jun@example.com',
    'NOTE:Left\\, kn',
    ' ee\\nTaped',
  );
  const modern = card('4.0', 'FN:Adewale Obi', 'TEL;VALUE=uri:tel:+1-555-0100', 'BDAY:1990-04-23T00:00:00Z', 'NOTE:');
  expect(await contactsOf(android + iphone + modern)).toEqual([
    ['Jörg', 'Müßig', '1979-04-03', '', '0171 5550101', '45 €', ''],
    ['Jun', 'Park', '', 'jun@example.com', '', 'Left, knee\nTaped', 'myContacts,Kids'],
    ['Adewale', 'Obi', '1990-04-23', '', '+1-555-0100', '', ''],
  ]);
});

test.each(['BDAY:--0423', 'BDAY;X-APPLE-OMIT-YEAR=1604:1604-04-23'])('%s is no birth date', async (line) => {
  expect(await contactsOf(card('3.0', 'FN:Jun', line))).toEqual([['Jun', '', '', '', '', '', '']]);
});

test('names the contact at which a file was cut short', async () => {
  await expect(contactsOf(`${card('3.0', 'FN:Jun')}BEGIN:VCARD\nFN:An`)).rejects.toThrow('damagedContact:2');
});
