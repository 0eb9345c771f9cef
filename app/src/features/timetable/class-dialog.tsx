import { deleteFollowing } from '@rollbook/client/series/actions';
import { type Reach, reachFrom } from '@rollbook/client/timetable/queries';
import { dayOf, isDay } from '@rollbook/core/time/days';
import { changeFromForm } from '@rollbook/core/timetable/form';
import type { StandingClass } from '@rollbook/core/timetable/standing-classes';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { DayField } from '../../ui/forms/day-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { Section } from '../../ui/layout/section';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useClub, useClubQuery } from '../club';
import { RepeatSummary } from '../sessions';

/** Asks from which date a class is to change or end, and says what either would do. */
export function ClassDialog({ standing, onClose }: { standing: StandingClass; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const undoable = useUndoable();
  const { store } = useClub();
  const { title, lineageId, startsAt } = standing;
  const { control } = useSchemaForm(changeFromForm, { day: dayOf(startsAt) });
  const day = useWatch({ control, name: 'day' }) ?? '';
  const found = useClubQuery(reachFrom, lineageId, day);
  const reach = isDay(day) ? found : undefined;

  function change({ sessionId }: Reach): void {
    onClose();
    router.push(`/sessions/${sessionId}/edit?scope=following`);
  }

  function end({ sessionId }: Reach): void {
    onClose();
    void undoable(async () => (await deleteFollowing(store, sessionId)).undo, t('timetable.class.ended', { title }));
  }

  const actions = (
    <>
      <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
      <Button kind="secondary" label={t('timetable.class.end')} disabled={!reach} onPress={() => reach && end(reach)} />
      <Button label={t('timetable.class.change')} disabled={!reach} onPress={() => reach && change(reach)} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <DayField control={control} name="day" label={t('timetable.class.from')} />
      {reach === null && <Banner tone="caution" message={t('timetable.class.none')} />}
      {reach && <Preview reach={reach} />}
    </Dialog>
  );
}

function Preview({ reach: { sessionId, first, previous, count, marked } }: { reach: Reach }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const leaving = { count: count - marked };
  return (
    <Column gap="sm" role="status">
      <Section>
        <RepeatSummary session={{ id: sessionId }} />
      </Section>
      <Text>{t('timetable.class.ifChanged', { first: format.day(first, 'full') })}</Text>
      <Text>
        {previous
          ? t('timetable.class.ifEnded', { ...leaving, previous: format.day(previous, 'weekday') })
          : t('timetable.class.ifRemoved', leaving)}
      </Text>
      {marked > 0 && <Text>{t('timetable.class.marked', { count: marked })}</Text>}
    </Column>
  );
}
