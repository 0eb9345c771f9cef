import { ENDINGS, RULES, repeatForm, repeatOf } from '@rollbook/core/series/form';
import { type Recurrence, weekdaysFrom } from '@rollbook/core/series/recurrence';
import type { PlannerValues } from '@rollbook/core/sessions/form';
import { type Day, isDay } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DayField } from '../../ui/forms/day-field';
import { MultiChoiceField } from '../../ui/forms/multi-choice-field';
import { NumberField } from '../../ui/forms/number-field';
import { useClub } from '../club';
import { RepeatPreview } from './repeat-preview';

interface Props {
  control: Control<PlannerValues>;
  /** How the session repeated when the editor opened. */
  opened: Recurrence | null;
  startDateOf(day: Day): Day;
}

export function RepeatFields({ control, opened, startDateOf }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { club } = useClub();
  const [day, rule, weekdays, interval, ends, endDate, count, weeks] = useWatch({
    control,
    name: ['day', 'rule', 'weekdays', 'interval', 'ends', 'endDate', 'count', 'weeks'],
  });
  // A series is stopped by giving it an end, or by deleting "this and following".
  const rules = RULES.filter((value) => !opened || value !== 'none');
  const values = { rule, weekdays, interval, ends, endDate, count, weeks };
  const startDate = startDateOf(day);
  const repeat = !!day && isDay(day) && repeatForm.isValidSync(values) && repeatOf(values, startDate);
  return (
    <>
      <ChoiceField
        control={control}
        name="rule"
        label={t('series.fields.rule')}
        options={rules.map((value) => ({ value, label: t(`series.rules.${value}`) }))}
      />
      {rule === 'weekly' && (
        <MultiChoiceField
          control={control}
          name="weekdays"
          label={t('series.fields.weekdays')}
          options={weekdaysFrom(club.weekStart).map((value) => ({ value, label: format.weekday(value) }))}
        />
      )}
      {rule !== 'none' && (
        <>
          <NumberField
            control={control}
            name="interval"
            label={t(rule === 'weekly' ? 'series.fields.weekInterval' : 'series.fields.dayInterval')}
          />
          <ChoiceField
            control={control}
            name="ends"
            label={t('series.fields.ends')}
            options={ENDINGS.map((value) => ({ value, label: t(`series.endings.${value}`) }))}
          />
          {ends === 'onDate' && <DayField control={control} name="endDate" label={t('series.fields.endDate')} />}
          {ends === 'afterCount' && (
            <NumberField
              control={control}
              name="count"
              label={t('series.fields.count')}
              hint={opened ? t('series.fields.countLeft') : undefined}
            />
          )}
          {ends === 'afterWeeks' && <NumberField control={control} name="weeks" label={t('series.fields.weeks')} />}
        </>
      )}
      {repeat && <RepeatPreview recurrence={{ ...repeat, startDate, weekStart: (opened ?? club).weekStart }} />}
    </>
  );
}
