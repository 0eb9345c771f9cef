import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type Address, addressesIn } from './addresses';
import { type Channel, linkTo } from './links';

test.each([
  ['0171 2345678', 'DE', ['+491712345678']],
  ['Mum 0171 2345678, dad +44 7911 123456', 'DE', ['+491712345678', '+447911123456']],
  ['0171 2345678; 0172 3456789 / ana@example.com.', 'DE', ['+491712345678', '+491723456789', 'ana@example.com']],
  ['(11) 91234-5678 <joão@example.com>', 'BR', ['+5511912345678', 'joão@example.com']],
  ['01712345678@example.com', 'DE', ['01712345678@example.com']],
  ['+49 171 2345678 or 0171/2345678', 'DE', ['+491712345678']],
  ['+49 171 2345678', undefined, ['+491712345678']],
  ['ana@example.com?bcc=x', 'DE', ['ana@example.com']],
  ['Ask at the desk, room 12', 'DE', []],
])('finds the addresses in %s', (contact, country, targets) => {
  expect(addressesIn(contact, country).map(({ target }) => target)).toEqual(targets);
});

test('any text arrives as the message, and adds nothing else to the link', () => {
  const [phone, mail] = addressesIn('+49 171 2345678 ana%0a@example.com') as [Address, Address];
  const anyText = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('a&bcc=b@example.com#\n+%'));
  fc.assert(
    fc.property(anyText, anyText, (subject, text) => {
      const read = (address: Address, channel: Channel) => {
        const { pathname, searchParams } = new URL(linkTo(address, channel, { subject, text }));
        return [decodeURIComponent(pathname), Object.fromEntries(searchParams)];
      };
      expect(read(mail, 'mail')).toEqual(['ana%0a@example.com', { subject, body: text }]);
      expect(read(phone, 'sms')).toEqual(['+491712345678', { body: text }]);
      expect(read(phone, 'whatsApp')).toEqual(['/491712345678', { text }]);
      expect(read(phone, 'call')).toEqual(['+491712345678', {}]);
    }),
  );
});
