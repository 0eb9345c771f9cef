import type { Tariff } from '../dues/terms';
import { derivedId, planPriceId } from '../ids';
import type { FeePlan, PlanPrice } from '../tables/tables';
import { monthOf, yearOf } from '../time/days';
import { SAMPLE_CLUB, type Setting } from './setting';

interface Offer extends Pick<FeePlan, 'kind'>, Partial<Pick<FeePlan, 'everyMonths' | 'validMonths'>> {
  /** Today's price. */
  priceMinor: number;
  /** It has gone up by this much every second January. */
  riseMinor: number;
}

export const DROP_IN_MINOR = 1500;

const OFFERS = {
  'Adults monthly': { kind: 'recurring', priceMinor: 8500, riseMinor: 500 },
  'Kids monthly': { kind: 'recurring', priceMinor: 5500, riseMinor: 500 },
  'Adults quarterly': { kind: 'recurring', everyMonths: 3, priceMinor: 24_000, riseMinor: 1500 },
  '10-class card': { kind: 'card', validMonths: 6, priceMinor: 12_000, riseMinor: 0 },
  'Drop-in': { kind: 'dropIn', priceMinor: DROP_IN_MINOR, riseMinor: 0 },
  'Assistant coaches': { kind: 'free', priceMinor: 0, riseMinor: 0 },
} satisfies Record<string, Offer>;
export type PlanName = keyof typeof OFFERS;

export const planId = (name: PlanName, clubId: string): string => derivedId(`plan ${name}`, clubId);

function pricesOf({ openedOn, today }: Setting, id: string, { kind, priceMinor, riseMinor }: Offer): PlanPrice[] {
  if (kind === 'free') return [];
  const months = [monthOf(openedOn)];
  for (let year = yearOf(today) - 1; riseMinor > 0 && year > yearOf(openedOn); year -= 2)
    months.splice(1, 0, `${year}-01`);
  return months.map((fromMonth, index) => ({
    id: planPriceId(id, fromMonth),
    planId: id,
    fromMonth,
    amountMinor: priceMinor - riseMinor * (months.length - 1 - index),
    currency: SAMPLE_CLUB.currency,
  }));
}

export function generateTariff(setting: Setting): Tariff {
  const offers = (Object.entries(OFFERS) as [PlanName, Offer][]).map(([name, offer]) => ({
    ...offer,
    name,
    id: planId(name, setting.clubId),
  }));
  return {
    currency: SAMPLE_CLUB.currency,
    plans: offers.map(({ id, name, kind, everyMonths = 1, validMonths = null }) => ({
      id,
      name,
      kind,
      everyMonths,
      classes: 10,
      validMonths,
      retired: false,
    })),
    prices: offers.flatMap((offer) => pricesOf(setting, offer.id, offer)),
  };
}
