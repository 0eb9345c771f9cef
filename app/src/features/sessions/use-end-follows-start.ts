import { type PlannerValues, spanOf, timeValuesOf } from '@rollbook/core/sessions/form';
import { moveSpan } from '@rollbook/core/sessions/times';
import { addDays, isDay, isWallClock } from '@rollbook/core/time/days';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

/** A new date moves the whole session. So does a new start time, until the user has chosen an end. */
export function useEndFollowsStart({ watch, getValues, setValue }: UseFormReturn<PlannerValues>): void {
  useEffect(() => {
    let span = spanOf(getValues());
    let hasChosenEnd = false;
    const { unsubscribe } = watch((_, { name, type }) => {
      const isTyped = type === 'change';
      if (!isTyped) return;
      const values = getValues();
      const { startsAt } = spanOf(values);
      hasChosenEnd ||= name === 'endTime';
      if (name === 'endsLater' && isDay(values.day)) setValue('endDay', addDays(values.day, Number(values.endsLater)));
      const moved = (name === 'day' || (name === 'startTime' && !hasChosenEnd)) && moveSpan(span, startsAt);
      if (moved) {
        const { endTime, endsLater, endDay } = timeValuesOf(moved);
        setValue('endTime', endTime, { shouldValidate: true });
        setValue('endsLater', endsLater);
        setValue('endDay', endDay);
      }
      if (isWallClock(startsAt)) span = spanOf(getValues());
    });
    return unsubscribe;
  }, [watch, getValues, setValue]);
}
