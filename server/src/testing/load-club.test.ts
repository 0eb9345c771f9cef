import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { expect, onTestFinished, test } from 'vitest';
import { loadClub } from './load-club';
import { DATABASES, startTestServer } from './test-server';

test.each(DATABASES)('a server on %s takes every row of a generated club', { timeout: 60_000 }, async (database) => {
  const server = await startTestServer({ database });
  onTestFinished(() => server.close());
  const { token, user } = await server.signIn('owner@example.com');
  const { clubId, rows } = await loadClub({ url: server.url, token, size: 'small' });
  expect(rows.clubs[0].ownerId).toBe(user.id);
  for (const table of TABLE_NAMES) {
    const stored = await server.db(table).where({ clubId }).pluck('id');
    expect(stored.sort(), table).toEqual(rows[table].map(({ id }) => id).sort());
  }
});
