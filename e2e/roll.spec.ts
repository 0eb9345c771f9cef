import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { fullName } from '@rollbook/core/students/names';
import type { Session, Student } from '@rollbook/core/tables/tables';
import { button, fill, shown } from './steps/controls';
import { expectCount, rollRow, tick } from './steps/sessions';
import { test } from './world/fixtures';

test('changes from elsewhere disturb neither an open roll nor an open form', async ({
  sampleClub,
  server,
  request,
}) => {
  const { device, clubId, today, rows: club } = await sampleClub('small');
  const { page } = device;
  const syncRequest = page.waitForRequest(/\/sync\/pull/);
  const session = club.sessions.find(({ startsAt, status }) => startsAt >= today && status === 'planned') as Session;
  await page.goto(`/sessions/${session.id}`);
  const headers = { authorization: (await syncRequest).headers().authorization as string };
  const pull = async () => (await request.get(`${server.url}/sync/pull`, { headers, params: { clubId } })).json();

  async function changeElsewhere(changes: object) {
    const data = { lastPulledAt: (await pull()).latest, changes };
    const answer = await request.post(`${server.url}/sync/push`, { headers, params: { clubId }, data });
    expect(await answer.json()).toMatchObject({ rejected: [] });
    // Regaining the network brings the next sync sooner than its minute.
    await device.goOffline();
    await device.goOnline();
  }

  await test.step('an edit saves only what was typed', async () => {
    await button(page, 'Edit').click();
    await fill(page, { Location: 'Mat 2' });
    const pulled = page.waitForResponse(/\/sync\/pull/);
    await changeElsewhere({ sessions: { updated: [{ ...session, notes: 'Bring a gi' }] } });
    await pulled;
    await button(page, 'Save').click();
    await expect(shown(page, 'Mat 2')).toBeVisible();
    await expect(shown(page, 'Bring a gi')).toBeVisible();
  });

  await button(page, 'Take attendance').click();
  const rows = page.getByRole('checkbox');
  await rows.nth(2).waitFor();
  const names = (await rows.allInnerTexts()).slice(0, 3) as [string, string, string];
  const [first, second, third] = names;
  const placesOfRows = () => Promise.all(names.map((name) => rollRow(page, name).boundingBox()));
  const places = await placesOfRows();

  await test.step('no row moves when one student joins, one is deleted and a visitor is marked', async () => {
    const leaver = club.students.find((student) => fullName(student) === first) as Student;
    await changeElsewhere({
      students: { created: [{ id: randomUUID(), firstName: 'Aaa', joinedOn: today }], deleted: [leaver.id] },
      attendance: { created: [{ id: randomUUID(), sessionId: session.id, isVisitor: true, visitorName: 'Sam Trial' }] },
    });
    await expectCount(page, 1);
    expect(await placesOfRows()).toEqual(places);
  });

  await test.step('a tap that cannot be saved says so and leaves no tick', async () => {
    await rollRow(page, first).click();
    await expect(page.getByRole('alert')).toContainText(`${first} was not saved`);
    await expect(rows.first()).not.toBeChecked();
  });

  await test.step('of quick taps on one row, the last stands', async () => {
    await rollRow(page, second).click({ clickCount: 4 });
    await rollRow(page, third).click({ clickCount: 5 });
    await page.getByRole('searchbox').fill('aaa');
    await tick(page, ['Aaa']);
    await button(page, 'Done').click();
    await expectCount(page, 3);
    await expect(shown(page, `Aaa, ${third}`)).toBeVisible();
  });
});
