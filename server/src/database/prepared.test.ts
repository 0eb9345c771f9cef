import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, DATABASES } from '../testing/databases';
import { openDatabase } from './open';
import { preparedLookup } from './prepared';

const findSecret = preparedLookup('secret', 'SELECT value FROM secrets WHERE name = ? AND value <> ?');

test.for(DATABASES)(
  'lookups made together each get their own row or none, and never an old one, on %s',
  async (kind) => {
    const place = await createTestDatabase(kind);
    const db = await openDatabase(place);
    onTestFinished(() => db.destroy().then(place.drop));
    await db('secrets').insert(['a', 'b'].map((name) => ({ name, value: name.toUpperCase() })));
    const asked = [
      ['missing', ''],
      ['b', ''],
      ['a', 'A'],
      ['a', ''],
      ['b', ''],
    ];
    const values = () => Promise.all(asked.map(async (keys) => (await findSecret(db, keys))?.value));
    expect(await values()).toEqual([undefined, 'B', undefined, 'A', 'B']);
    await db('secrets').where({ name: 'b' }).delete();
    expect(await values()).toEqual([undefined, undefined, undefined, 'A', undefined]);
  },
);
