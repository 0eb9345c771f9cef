import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT } from '../../scripts/paths';
import { test } from '../world/fixtures';
import { JOURNEYS } from './journeys';
import { LAPTOP, PHONE, walkJourney } from './walk';

const FOLDER = join(ROOT, 'screenshots');
const only = new RegExp(process.env.ONLY ?? '');

for (const journey of JOURNEYS) {
  test(`screenshots of ${journey.name}`, async ({ newDevice, mailbox }) => {
    await mkdir(FOLDER, { recursive: true });
    const { page } = await newDevice();
    await walkJourney(journey, {
      page,
      mailbox,
      sizes: [PHONE, LAPTOP],
      themes: ['light', 'dark'],
      wants: (name) => only.test(name),
      look: ({ name, size, theme }) => page.screenshot({ path: join(FOLDER, `${name}-${size.width}-${theme}.png`) }),
      read: (name, pdf) => writeFile(join(FOLDER, `${name}.pdf`), pdf),
    });
  });
}
