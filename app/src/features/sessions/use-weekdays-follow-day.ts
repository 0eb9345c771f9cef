import { moveWeekdays } from '@rollbook/core/series/recurrence';
import type { PlannerValues } from '@rollbook/core/sessions/form';
import { type Day, isDay } from '@rollbook/core/time/days';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

/** A new date moves its weekday with it, until the user has chosen the weekdays. */
export function useWeekdaysFollowDay(
  { watch, getValues, setValue }: UseFormReturn<PlannerValues>,
  startDateOf: (day: Day) => Day,
): void {
  useEffect(() => {
    const [weekdays, from] = [getValues('weekdays'), startDateOf(getValues('day'))];
    let hasChosen = false;
    const { unsubscribe } = watch(({ day }, { name, type }) => {
      if (type !== 'change') return;
      hasChosen ||= name === 'weekdays';
      if (name !== 'day' || hasChosen || !day || !isDay(day)) return;
      setValue('weekdays', moveWeekdays(weekdays, from, startDateOf(day)));
    });
    return unsubscribe;
  }, [watch, getValues, setValue, startDateOf]);
}
