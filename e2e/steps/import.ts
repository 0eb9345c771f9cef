import type { Page } from '@playwright/test';
import { button } from './controls';

/** From the Import screen to the file's preview. */
export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a file').click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
