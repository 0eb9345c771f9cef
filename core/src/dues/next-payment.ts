import { MOST_MONTHS_COVERED } from '../tables/payments';
import { type Day, type Month, monthOf, monthsBetween } from '../time/days';
import { type Ledger, type LedgerMonth, unpaidOf } from './ledger';
import { cardsBoughtBy } from './prepaid-cards';

/** A fee in the club's currency, with the fields that a payment gives it. */
export interface NextPayment {
  amountMinor: number;
  periodMonth: Month;
  months: number;
}

function settlement({ months, owedMinor }: Ledger, now: Month): NextPayment {
  const open = months.filter((month) => month.month <= now && unpaidOf(month) > 0).map(({ month }) => month);
  const periodMonth = open[0] as Month;
  const last = months.filter(({ chargedIn }) => open.includes(chargedIn)).at(-1) as LedgerMonth;
  const span = monthsBetween(periodMonth, last.month) + 1;
  return { amountMinor: owedMinor, periodMonth, months: Math.min(span, MOST_MONTHS_COVERED) };
}

const isByTheClass = ({ terms }: LedgerMonth): boolean => !!terms?.priceMinor && terms.plan.kind !== 'recurring';

/** All that is owed, or else the next period, card or drop-in, less any credit. Null if nothing will be charged. */
export function nextPaymentOf(ledger: Ledger, today: Day): NextPayment | null {
  const now = monthOf(today);
  if (ledger.owedMinor > 0) return settlement(ledger, now);
  const next = ledger.months.find((month) => month.month >= now && (unpaidOf(month) > 0 || isByTheClass(month)));
  if (!next?.terms) return null;
  const { plan, priceMinor } = next.terms;
  return plan.kind === 'recurring'
    ? { amountMinor: unpaidOf(next) - ledger.creditMinor, periodMonth: next.month, months: plan.everyMonths }
    : {
        amountMinor: priceMinor - cardsBoughtBy(ledger.creditMinor, ledger.prepaidCards, priceMinor).restMinor,
        periodMonth: next.month,
        months: 1,
      };
}
