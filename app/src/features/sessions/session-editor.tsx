import { listProgrammes } from '@rollbook/client/belts/queries';
import { listGroups } from '@rollbook/client/groups/queries';
import { teacherNames } from '@rollbook/client/sessions/teachers';
import { RuleError } from '@rollbook/core/problems';
import { changedRepeat, repeatOf, repeatValuesOf } from '@rollbook/core/series/form';
import type { Recurrence, Repeat } from '@rollbook/core/series/recurrence';
import { inputOf, type PlannerValues, plannerForm, type SessionInput, valuesOf } from '@rollbook/core/sessions/form';
import { SESSION_KINDS } from '@rollbook/core/tables/sessions';
import { type Day, dayOf } from '@rollbook/core/time/days';
import type { Href } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/feedback/banner';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DayField } from '../../ui/forms/day-field';
import { FieldRow } from '../../ui/forms/form';
import { FormScreen } from '../../ui/forms/form-screen';
import { SuggestedField } from '../../ui/forms/suggested-field';
import { SwitchField } from '../../ui/forms/switch-field';
import { TextField } from '../../ui/forms/text-field';
import { TimeField } from '../../ui/forms/time-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useOnce } from '../../ui/forms/use-once';
import { useSave } from '../../ui/forms/use-save';
import { useClubQuery } from '../club';
import { AudienceFields } from './audience-fields';
import { RepeatFields } from './repeat-fields';
import { type Scope, ScopeDialog } from './scope-dialog';
import { KIND_ICONS } from './session-tags';
import { useEndFollowsStart } from './use-end-follows-start';
import { useWeekdaysFollowDay } from './use-weekdays-follow-day';

export interface Plan {
  input: SessionInput;
  /** Given only if the user set or changed it. */
  repeat?: Repeat;
  scope: Scope;
}

interface Props {
  title: string;
  back: Href;
  initial: SessionInput;
  /** How the session goes on, if it is one of a series. */
  recurrence?: Recurrence | null;
  mayRepeat: boolean;
  /** Opened from the timetable: a new session starts out weekly, and a change takes the following ones along. */
  isClass: boolean;
  onSave(plan: Plan): Promise<void>;
}

/** Shows a fault in a row's field beside the form's field for it. */
function inFormTerms(error: unknown, { endsLater, ends }: PlannerValues): unknown {
  if (!(error instanceof RuleError)) return error;
  const endField = endsLater ? 'endDay' : 'endTime';
  const fields: Record<string, keyof PlannerValues> = {
    endsAt: endField,
    endTime: endField,
    endsAfterDays: endField,
    endDate: ends === 'onDate' ? 'endDate' : 'ends',
  };
  return new RuleError(error.problem, fields[error.field ?? ''] ?? error.field);
}

export function SessionEditor({
  title,
  back,
  initial,
  recurrence = null,
  mayRepeat,
  isClass,
  onSave,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const teachers = useClubQuery(teacherNames);
  const groups = useClubQuery(listGroups);
  const programmes = useClubQuery(listProgrammes);
  const [openedDay] = useState(dayOf(initial.startsAt));
  const plannedFor = recurrence?.startDate ?? openedDay;
  // A session that was moved on its own still holds its old place in the series.
  const startDateOf = useCallback((day: Day): Day => (day === openedDay ? plannedFor : day), [openedDay, plannedFor]);
  const form = useSchemaForm(plannerForm, {
    ...valuesOf(initial),
    ...repeatValuesOf(recurrence, plannedFor),
    ...(isClass && !recurrence && { rule: 'weekly' as const }),
  });
  const { control } = form;
  const endsLater = useWatch({ control, name: 'endsLater' });
  useEndFollowsStart(form);
  useWeekdaysFollowDay(form, startDateOf);

  function repeatIn(values: PlannerValues): Repeat | undefined {
    const startDate = startDateOf(values.day);
    return changedRepeat(recurrence, repeatOf(values, startDate), startDate);
  }
  const write = useOnce((scope: Scope, values: PlannerValues) =>
    onSave({ input: inputOf(values), repeat: repeatIn(values), scope }).catch((error: unknown) => {
      throw inFormTerms(error, values);
    }),
  );
  const [question, setQuestion] = useState<{ onlyFollowing: boolean }>();
  const [lastScope, setLastScope] = useState<Scope>('one');
  const saves = {
    one: useSave(form, (values) => write('one', values)),
    following: useSave(form, (values) => write('following', values)),
  };
  const ask = form.handleSubmit((values) => setQuestion({ onlyFollowing: !!repeatIn(values) }));
  const saveInSeries = isClass ? saves.following : { ...saves[lastScope], submit: () => ask() };
  const save = recurrence ? saveInSeries : saves.one;
  function saveFor(scope: Scope): void {
    setLastScope(scope);
    void saves[scope].submit();
  }

  if (!groups || !programmes) return null;
  const kinds = SESSION_KINDS.map((kind) => ({
    value: kind,
    label: t(`sessions.kinds.${kind}`),
    icon: KIND_ICONS[kind],
  }));

  return (
    <FormScreen title={title} back={back} form={form} save={save}>
      {isClass && recurrence && (
        <Banner message={t('timetable.class.ifChanged', { first: format.day(plannedFor, 'full') })} />
      )}
      <TextField control={control} name="title" label={t('sessions.fields.title')} autoFocus={!initial.title} />
      <ChoiceField control={control} name="kind" label={t('sessions.fields.kind')} options={kinds} />
      <DayField control={control} name="day" label={t('sessions.fields.day')} />
      <FieldRow>
        <TimeField control={control} name="startTime" label={t('sessions.fields.startTime')} />
        <TimeField control={control} name="endTime" label={t('sessions.fields.endTime')} />
      </FieldRow>
      <SwitchField control={control} name="endsLater" label={t('sessions.fields.endsLater')} />
      {endsLater && <DayField control={control} name="endDay" label={t('sessions.fields.endDay')} />}
      {mayRepeat && <RepeatFields control={control} opened={recurrence} startDateOf={startDateOf} />}
      <AudienceFields control={control} groups={groups} programmes={programmes} />
      <TextField control={control} name="location" label={t('sessions.fields.location')} optional />
      <SuggestedField
        control={control}
        name="taughtBy"
        label={t('timetable.taughtBy')}
        optional
        suggestions={teachers ?? []}
      />
      <TextField control={control} name="notes" label={t('sessions.fields.notes')} optional multiline />
      {question && (
        <ScopeDialog action="edit" {...question} onChoose={saveFor} onClose={() => setQuestion(undefined)} />
      )}
    </FormScreen>
  );
}
