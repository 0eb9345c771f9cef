import { isCurrency } from '@rollbook/core/money/currencies';
import type { Weekday } from '@rollbook/core/time/days';
import { isTimeZone } from '@rollbook/core/time/zones';
import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';
import { firstWeekday } from './first-weekday';

export interface Region {
  currency: string;
  timeZone: string;
  weekStart: Weekday;
}

const CURRENCY_OF: Record<string, string | undefined> = countryToCurrency;

/** What the device suggests for a new club. */
export function deviceRegion(): Region {
  const [{ currencyCode, regionCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  // Browsers name a region but no currency.
  const currency = currencyCode ?? CURRENCY_OF[regionCode ?? ''];
  return {
    currency: currency && isCurrency(currency) ? currency : 'EUR',
    timeZone: timeZone && isTimeZone(timeZone) ? timeZone : 'UTC',
    weekStart: firstWeekday() ?? 1,
  };
}
