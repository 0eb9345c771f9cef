import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT } from '../../scripts/paths';
import { test } from '../world/fixtures';
import { JOURNEYS } from './journeys';
import { LAPTOP, PHONE, settle, walkJourney } from './walk';

const PHONE_PICTURES = ['calendar', 'roll', 'dues', 'grading', 'student', 'import-preview', 'timetable', 'reports'];

const save = (page: Page, name: string) =>
  page.screenshot({ path: join(ROOT, 'docs/pictures', `${name}.webp`), quality: 80 });

function hero(laptop: Buffer, phone: Buffer) {
  const frame = `position: absolute; border: 8px solid #1F1B18; box-shadow: 0 12px 32px #1F1B1855`;
  const image = (png: Buffer, place: string) =>
    `<img src="data:image/png;base64,${png.toString('base64')}" style="${frame}; ${place}">`;
  return `<body style="margin: 0; background: #EBE4D6">
    ${image(laptop, 'left: 32px; top: 32px; width: 720px; border-radius: 16px')}
    ${image(phone, 'left: 752px; top: 76px; width: 212px; border-radius: 24px')}`;
}

test('pictures for the docs', async ({ newDevice, mailbox }) => {
  const shots = new Map<string, Buffer>();
  const wants = (name: string) => PHONE_PICTURES.includes(name);
  for (const journey of JOURNEYS.filter(({ legs }) => legs.flat().some(({ name }) => wants(name)))) {
    const device = await newDevice({ deviceScaleFactor: 2 });
    const { page } = device;
    await walkJourney(journey, {
      page,
      mailbox,
      sizes: [PHONE, LAPTOP],
      themes: ['light'],
      wants,
      async look({ name, size }) {
        // The pictures show what a real club sees.
        await page.getByText('Demo club', { exact: true }).evaluateAll((marks) => {
          for (const mark of marks) mark.parentElement.style.display = 'none';
        });
        await settle(page);
        shots.set(`${name}-${size.width}`, await page.screenshot());
        if (size === PHONE) await save(page, name);
      },
    });
    await device.close();
  }
  const { page } = await newDevice({ viewport: { width: 1012, height: 560 }, deviceScaleFactor: 2 });
  await page.goto('about:blank');
  await page.setContent(hero(shots.get(`calendar-${LAPTOP.width}`), shots.get(`roll-${PHONE.width}`)));
  await save(page, 'hero');
});
