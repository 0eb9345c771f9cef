import { expect, type Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import { button, field, openTab } from './controls';

export const A4 = [595, 842];
export const LETTER = [612, 792];

/** Catches the frame that `act` prints, in place of the print dialog, and makes the PDF that the dialog would save. */
export async function printedBy(page: Page, act: () => Promise<unknown>) {
  const printed = await page.evaluateHandle(() => {
    const pages: string[] = [];
    const listen = ({ target }: Event) => {
      if (target instanceof HTMLIFrameElement && target.contentWindow)
        target.contentWindow.print = () =>
          pages.push(`<!doctype html>${target.contentDocument?.documentElement.outerHTML}`);
    };
    document.addEventListener('load', listen, { capture: true, once: true });
    return pages;
  });
  await act();
  await expect.poll(() => printed.evaluate((pages) => pages.length), 'the frame is printed').toBe(1);
  const sheet = await page.context().newPage();
  await sheet.setContent((await printed.jsonValue())[0]);
  const bytes = await sheet.pdf({ preferCSSPageSize: true });
  const name = await sheet.title();
  await sheet.close();
  return { name, bytes, ...(await readPdf(bytes)) };
}

async function readPdf(bytes: Buffer) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  // A PDF stores the shapes that were drawn, such as ligatures and the joined forms of Arabic letters.
  const pages = (await extractText(pdf)).text.map((text) => text.normalize('NFKC'));
  return {
    pages,
    text: pages.join('\n'),
    lines: pages.flatMap((text) => text.split('\n')),
    paper: [width, height].map(Math.round),
  };
}

/** From a session's detail. */
export const classPdf = (page: Page) => printedBy(page, () => button(page, 'Class PDF').click());

/** For a month such as `2024-02`, or else the one that is proposed. */
export async function monthlyPdf(page: Page, month?: string) {
  await openTab(page, 'Reports');
  await button(page, 'Monthly PDF').click();
  if (month) await chooseMonth(page, month);
  const pdf = await printedBy(page, () => button(page, 'Make PDF').click());
  await expect(page.getByRole('dialog')).toBeHidden();
  return pdf;
}

async function chooseMonth(page: Page, month: string) {
  const [year, number] = month.split('-').map(Number);
  await field(page.getByRole('dialog'), 'Month').click();
  const picker = page.getByRole('dialog', { name: 'Month', exact: true });
  const shownYear = Number(await picker.getByRole('radiogroup').getAttribute('aria-label'));
  for (let turned = shownYear; turned > year; turned--) await button(picker, 'Previous year').click();
  await picker
    .getByRole('radio')
    .nth(number - 1)
    .click();
}
