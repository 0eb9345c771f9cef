import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fileNameOf } from './file-name';

test('a file’s name keeps the letters of any script', () => {
  expect(fileNameOf('Gi / no-gi: Żółć 柔道', '2027-03-15')).toBe('Gi no-gi Żółć 柔道 2027-03-15');
  expect(fileNameOf('../..', '2027-03')).toBe('2027-03');
});

test('any title gives a name that a file system takes', () => {
  const titles = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 200, size: 'max' }));
  fc.assert(
    fc.property(titles, (title) => {
      const name = `${fileNameOf(title, '2027-03-15')}.pdf`;
      expect(name).not.toMatch(/^[. ]|[/\\:*?"<>|\p{Cc}]/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});
