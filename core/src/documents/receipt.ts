import { html } from 'hono/html';
import { totalsByCurrency } from '../money/totals';
import { coversMonths } from '../payments/form';
import type { PaymentCategory, PaymentMethod } from '../tables/payments';
import type { Payment } from '../tables/tables';
import { addMonths } from '../time/days';
import { fileNameOf } from './file-name';
import { type Content, typed } from './markup';
import { type Letterhead, type PageWord, type Printable, page } from './page';
import { amounts, type Column, figures, note, section, table } from './parts';
import type { Wording } from './wording';

/** It shows no notes, which instructors write for each other. */
export type ReceiptLine = Pick<
  Payment,
  'amountMinor' | 'currency' | 'method' | 'paidOn' | 'category' | 'periodMonth' | 'months'
> & { name: string };

export interface Receipt {
  letterhead: Letterhead;
  payerName: string;
  /** The payment or refund. A family's payment has a line for each student. */
  lines: [ReceiptLine, ...ReceiptLine[]];
  /** What has been given back of those lines. */
  refunds: ReceiptLine[];
  /** On the receipt for a refund, the payment that it comes from. */
  refunded: ReceiptLine | null;
}

type ReceiptWording = Wording<
  | PageWord
  | `documents.${'name' | 'total'}`
  | `payments.receipt.${'payment' | 'refund'}.${'kind' | 'fileName' | 'title' | 'amount' | 'signature'}`
  | `payments.receipt.${'details' | 'for' | 'months' | 'refundOf' | 'refunds' | 'kept'}`
  | `payments.editor.${'amount' | 'date' | 'method'}`
  | `payments.categories.${PaymentCategory}`
  | `payments.methods.${PaymentMethod}`
>;

function purposeOf(line: ReceiptLine, { t, format }: ReceiptWording): string {
  const category = t(`payments.categories.${line.category}`);
  if (!line.periodMonth || !coversMonths(line)) return category;
  const from = format.month(line.periodMonth);
  const to = format.month(addMonths(line.periodMonth, line.months - 1));
  return [category, line.months > 1 ? t('payments.receipt.months', { from, to }) : from].join(t('documents.separator'));
}

export function receiptDocument(receipt: Receipt, wording: ReceiptWording): Printable {
  const { t, format } = wording;
  const { letterhead, payerName, lines, refunds, refunded } = receipt;
  const [{ paidOn, method, amountMinor }] = lines;
  const sort = amountMinor < 0 ? 'refund' : 'payment';
  const sumOf = (entries: readonly ReceiptLine[]): Content => amounts(totalsByCurrency(entries), format);
  const handedOver = lines.map((line) => ({ ...line, amountMinor: Math.abs(line.amountMinor) }));
  const amountColumn = (counted: readonly ReceiptLine[]): Column<ReceiptLine> => ({
    heading: t('payments.editor.amount'),
    isFigure: true,
    cell: (line) => format.money(line.amountMinor, line.currency),
    total: sumOf(counted),
  });
  const nameColumn = (total: string): Column<ReceiptLine> => ({
    heading: t('documents.name'),
    percent: 36,
    cell: ({ name }) => typed(name),
    total,
  });

  const details: Column<ReceiptLine>[] = [
    nameColumn(t('documents.total')),
    { heading: t('payments.receipt.for'), cell: (line) => purposeOf(refunded ?? line, wording) },
    amountColumn(handedOver),
  ];
  const givenBack: Column<ReceiptLine>[] = [
    nameColumn(t('payments.receipt.kept')),
    { heading: t('payments.editor.date'), cell: (line) => format.day(line.paidOn, 'long') },
    amountColumn([...lines, ...refunds]),
  ];
  const body = [
    figures([
      [t(`payments.receipt.${sort}.amount`), sumOf(handedOver)],
      [t('payments.editor.date'), format.day(paidOn, 'long')],
      [t('payments.editor.method'), t(`payments.methods.${method}`)],
    ]),
    section(t('payments.receipt.details'), table(details, handedOver)),
    refunded &&
      note(
        t('payments.receipt.refundOf', {
          amount: format.money(refunded.amountMinor, refunded.currency),
          day: format.day(refunded.paidOn, 'long'),
        }),
      ),
    refunds.length > 0 && section(t('payments.receipt.refunds'), table(givenBack, refunds)),
    html`<p class="aside signature">${t(`payments.receipt.${sort}.signature`)}</p>`,
  ];
  const title = t(`payments.receipt.${sort}.title`, { name: payerName });
  const name = fileNameOf(t(`payments.receipt.${sort}.fileName`, { name: payerName }), paidOn);
  return page({ letterhead, kind: t(`payments.receipt.${sort}.kind`), title, name, body }, wording);
}
