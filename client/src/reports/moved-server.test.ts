import { join } from 'node:path';
import { ALL_TIME } from '@rollbook/core/time/days';
import { backUp } from '@rollbook/server/backup/back-up';
import { checkBackup, restore } from '@rollbook/server/backup/restore';
import { loadClub } from '@rollbook/server/testing/load-club';
import { DATABASES, startTestServer } from '@rollbook/server/testing/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { TestDevice } from '../testing/test-club';
import { attendanceByDay, countDifferentPeople, incomeByDay, visitsByStudent } from './queries';

test(`a backup from sqlite restored into ${DATABASES.at(-1)} gives the same reports, to the same token`, async () => {
  const [old, moved] = await Promise.all([startTestServer(), startTestServer({ database: DATABASES.at(-1) })]);
  onTestFinished(() => Promise.all([old.close(), moved.close()]));
  const owner = await old.signIn('ana@example.org');
  const { clubId } = await loadClub({ url: old.url, token: owner.token, size: 'small' });
  const file = join(old.settings.dataDir, 'move.backup');
  await backUp(old.db, file);
  await restore(moved.db, file, await checkBackup(file));
  await moved.restart();

  async function reportsFrom(server) {
    const device = await TestDevice.open(server, owner, clubId);
    await device.sync();
    const reports = [attendanceByDay, countDifferentPeople, incomeByDay, visitsByStudent];
    return device.store.read((db) => Promise.all(reports.map((report) => report(db, ALL_TIME))));
  }
  const before = await reportsFrom(old);
  expect(before[1]).toBeGreaterThan(20);
  expect(await reportsFrom(moved)).toEqual(before);
});
