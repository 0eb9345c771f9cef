import type { Address } from '@rollbook/core/contact/addresses';
import { rawTimeZones } from '@vvo/tzdb';
import { useEffect, useState } from 'react';
import { useClub } from '../club';

const countryOf = (timeZone: string): string | undefined =>
  (rawTimeZones.find(({ name }) => name === timeZone) ?? rawTimeZones.find(({ group }) => group.includes(timeZone)))
    ?.countryCode;

/** Undefined until the world's numbering plans have loaded, which are too large to be part of every launch. */
export function useAddresses(contact: string | null): { addresses?: Address[]; error?: unknown } {
  const { timeZone } = useClub().club;
  const [found, setFound] = useState<ReturnType<typeof useAddresses>>({});
  useEffect(() => {
    import('@rollbook/core/contact/addresses').then(
      ({ addressesIn }) => setFound({ addresses: addressesIn(contact ?? '', countryOf(timeZone)) }),
      (error: unknown) => setFound({ error }),
    );
  }, [contact, timeZone]);
  return found;
}
