import { type LikelyPayment, likelyPayment } from '@rollbook/client/payments/queries';
import { amountText, type NumberMarks } from '@rollbook/core/money/amounts';
import type { PaymentValues } from '@rollbook/core/payments/form';
import { useEffect, useEffectEvent, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useFormat } from '../../i18n/use-format';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useClub } from '../club';

const LIKELY_FIELDS = ['amount', 'method', 'periodMonth', 'months'] as const;
export type LikelyValues = Pick<PaymentValues, (typeof LIKELY_FIELDS)[number]>;

export function likelyValuesOf(
  { amountMinor, ...rest }: LikelyPayment,
  currency: string,
  marks: NumberMarks,
): LikelyValues {
  return { ...rest, amount: amountMinor ? amountText({ amountMinor, currency }, marks) : '' };
}

/**
 * Fills in what each newly chosen payer is likely to pay, and leaves alone what the user has changed.
 * The function that it gives waits until that is done.
 */
export function useLikelyValues(form: UseFormReturn<PaymentValues>, first: LikelyValues): () => Promise<unknown> {
  const { store, club } = useClub();
  const { numberMarks } = useFormat();
  const payerId = useWatch({ control: form.control, name: 'payerId' });
  const filled = useRef(first);
  const fill = useEffectEvent((likely: LikelyPayment) => {
    const next = likelyValuesOf(likely, club.currency, numberMarks);
    for (const field of LIKELY_FIELDS) {
      const isUntouched = (form.getValues(field) || null) === (filled.current[field] || null);
      if (isUntouched) form.setValue(field, next[field], { shouldValidate: form.formState.isSubmitted });
    }
    filled.current = next;
  });
  const attempt = useAttempt();
  const filling = useRef<Promise<unknown>>(null);
  // Read once for each payer and not kept live, so that no sync changes the form under the typist.
  useEffect(() => {
    if (payerId) filling.current = attempt(async () => fill(await store.read((db) => likelyPayment(db, payerId))));
  }, [store, payerId, attempt]);
  return async () => filling.current;
}
