import { closureEffect } from '@rollbook/client/closures/queries';
import { type ClosureValues, lastDayAfter, USUAL_LENGTHS } from '@rollbook/core/closures/form';
import { addDays, type Day, daysBetween, isDay, type Period, startOfWeek } from '@rollbook/core/time/days';
import { type ReactElement, useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Chip } from '../../ui/chips';
import { Banner } from '../../ui/feedback/banner';
import { DayField } from '../../ui/forms/day-field';
import { Column, Row } from '../../ui/layout/stack';
import { useClub, useClubQuery } from '../club';

type ClosureForm = UseFormReturn<ClosureValues>;

const CHOSEN = { shouldDirty: true, shouldValidate: true };

const periodIn = ({ startDate, endDate }: Pick<ClosureValues, 'startDate' | 'endDate'>): Period | null =>
  isDay(startDate ?? '') && isDay(endDate ?? '') && startDate <= endDate ? { from: startDate, to: endDate } : null;

/** A new first day moves the whole closure. */
function useLengthKept({ watch, getValues, setValue }: ClosureForm, isOn: boolean): void {
  useEffect(() => {
    if (!isOn) return;
    let period = periodIn(getValues());
    return watch((_, { name }) => {
      const first = getValues('startDate');
      if (name !== 'startDate') period = periodIn(getValues()) ?? period;
      else if (period && isDay(first ?? ''))
        setValue('endDate', addDays(first, daysBetween(period.from, period.to)), CHOSEN);
    }).unsubscribe;
  }, [watch, getValues, setValue, isOn]);
}

/** The first and last day, with the usual ones a tap away, since a phone's date picker takes three. */
export function ClosureDays({ form, isNew }: { form: ClosureForm; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { club, today } = useClub();
  const { control, setValue } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  useLengthKept(form, isNew);
  const starts = new Map<Day, string>([
    [today, t('timetable.closure.today')],
    [addDays(today, 1), t('timetable.closure.tomorrow')],
    [
      addDays(startOfWeek(today, club.weekStart), 7),
      t('timetable.closure.nextWeek', { weekday: format.weekday(club.weekStart, 'long') }),
    ],
  ]);
  const dayChip = (name: 'startDate' | 'endDate', day: Day, label: string): ReactElement => (
    <Chip
      key={label}
      label={label}
      selected={day === { startDate, endDate }[name]}
      onPress={() => setValue(name, day, CHOSEN)}
    />
  );
  const first = isDay(startDate ?? '') ? startDate : today;
  return (
    <>
      <Column gap="sm">
        <DayField control={control} name="startDate" label={t('timetable.closure.startDate')} />
        {isNew && <Row wrap>{[...starts].map(([day, label]) => dayChip('startDate', day, label))}</Row>}
      </Column>
      <Column gap="sm">
        <DayField control={control} name="endDate" label={t('timetable.closure.endDate')} />
        <Row wrap role="group" aria-label={t('timetable.closure.length')}>
          {USUAL_LENGTHS.map((days) =>
            dayChip('endDate', lastDayAfter(first, days), t(`timetable.closure.lengths.${days}`)),
          )}
        </Row>
      </Column>
    </>
  );
}

export function ClosurePreview({ form: { control }, id }: { form: ClosureForm; id?: string }): ReactElement | null {
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const period = periodIn({ startDate, endDate });
  return period && <Effect period={period} id={id ?? ''} />;
}

function Effect({ period, id }: { period: Period; id: string }): ReactElement | null {
  const { t } = useTranslation();
  const effect = useClubQuery(closureEffect, period, id);
  if (!effect) return null;
  return (
    <Column gap="sm">
      <Banner message={t('timetable.closure.cancels', { count: effect.cancelled })} />
      {effect.held > 0 && <Banner message={t('timetable.closure.held', { count: effect.held })} />}
    </Column>
  );
}
