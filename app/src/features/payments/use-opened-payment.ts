import { findPayment } from '@rollbook/client/payments/queries';
import type { Payment } from '@rollbook/core/tables/tables';
import { useState } from 'react';
import { useClubQuery } from '../club';

/** The payment as first read, so that no sync changes or closes a form under the typist. Null if there is none. */
export function useOpenedPayment(id: string): Payment | null | undefined {
  const payment = useClubQuery(findPayment, id);
  const [opened, setOpened] = useState(payment);
  if (payment && !opened) setOpened(payment);
  return opened ?? payment;
}
