import { changeClosure, closeClub, liftClosure } from '@rollbook/client/closures/actions';
import { findClosure } from '@rollbook/client/closures/queries';
import { patchSince } from '@rollbook/client/store/patch';
import { closureForm } from '@rollbook/core/closures/form';
import { periodOf } from '@rollbook/core/closures/rule';
import type { Closure } from '@rollbook/core/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { GoneScreen } from '../../ui/feedback/gone-screen';
import { useUndoOffer } from '../../ui/feedback/use-undoable';
import { FormScreen } from '../../ui/forms/form-screen';
import { SuggestedField } from '../../ui/forms/suggested-field';
import { useClosingStep } from '../../ui/forms/use-closing-step';
import { useFirstFound } from '../../ui/forms/use-first-found';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSaveAndLeave } from '../../ui/forms/use-save-and-leave';
import { useClub, useClubQuery } from '../club';
import { ClosureDays, ClosurePreview } from './closure-days';

const REASONS = ['holidays', 'publicHoliday', 'hall'] as const;

export const NewClosureScreen = (): ReactElement => <ClosureEditor />;

export function EditClosureScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const opened = useFirstFound(useClubQuery(findClosure, id));
  if (opened) return <ClosureEditor closure={opened} />;
  if (opened !== null) return null;
  return <GoneScreen title={t('timetable.closure.title')} subject="timetable" icon={CalendarOff} home="/timetable" />;
}

function ClosureEditor({ closure }: { closure?: Closure }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, today } = useClub();
  const offerUndo = useUndoOffer();
  const { startDate = today, endDate = today, reason = null } = closure ?? {};
  const form = useSchemaForm(closureForm, { startDate, endDate, reason });
  const save = useSaveAndLeave(form, '/timetable', async (values) => {
    const undo = await (closure ? changeClosure(store, patchSince(closure, values)) : closeClub(store, values));
    offerUndo(t('timetable.closure.done', { period: format.period(periodOf(values)) }), undo);
  });
  const closeWith = useClosingStep(form, '/timetable');

  const title = t(closure ? 'timetable.closure.title' : 'timetable.close');
  return (
    <FormScreen title={title} back="/timetable" form={form} save={save} saveLabel={closure ? undefined : title}>
      <ClosureDays form={form} isNew={!closure} />
      <ClosurePreview form={form} id={closure?.id} />
      <SuggestedField
        control={form.control}
        name="reason"
        label={t('timetable.closure.reason')}
        optional
        suggestions={REASONS.map((key) => t(`timetable.closure.reasons.${key}`))}
      />
      {closure && (
        <Button
          kind="secondary"
          icon={CalendarCheck}
          label={t('timetable.closure.lift')}
          onPress={() => closeWith(() => liftClosure(store, closure.id), t('timetable.closure.lifted'))}
        />
      )}
    </FormScreen>
  );
}
