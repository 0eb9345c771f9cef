import { type FirstStep, type StepState, setFirstStepsHidden } from '@rollbook/client/club/first-steps';
import type { SessionSummary } from '@rollbook/client/sessions/queries';
import { currentClass } from '@rollbook/core/sessions/current-class';
import { useRouter } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { useClassNow } from '../attendance';
import { useClub, useWallClock } from '../club';

interface Props {
  steps: readonly StepState[];
  todaysClasses?: SessionSummary[];
}

/** A new club's checklist. Each open step is one tap from doing it. */
export function FirstSteps({ steps, todaysClasses = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const undoable = useUndoable();
  const { store, club } = useClub();
  const classNow = useClassNow();
  const current = currentClass(todaysClasses, useWallClock(club.timeZone));
  const open: Record<FirstStep, () => void> = {
    students: () => router.push('/club/import?from=checklist'),
    timetable: () => router.push('/sessions/new?repeat=weekly'),
    roll: current ? () => router.push(`/sessions/${current.id}/roll`) : classNow.onPress,
  };

  const hide = (): Promise<void> =>
    undoable(async () => {
      await setFirstStepsHidden(store, true);
      return () => setFirstStepsHidden(store, false);
    }, t('calendar.firstSteps.hidden'));

  return (
    <Section
      title={t('calendar.firstSteps.title')}
      action={<Button kind="quiet" label={t('calendar.firstSteps.hide')} onPress={hide} />}
    >
      {steps.map(({ step, isDone }) =>
        isDone ? (
          <ListRow
            key={step}
            leading={<Icon icon={CircleCheck} tone="good" />}
            tone="muted"
            title={t(`calendar.firstSteps.${step}.done`)}
          />
        ) : (
          <ListRow
            key={step}
            icon={Circle}
            title={t(`calendar.firstSteps.${step}.title`)}
            subtitle={t(`calendar.firstSteps.${step}.hint`)}
            chevron
            onPress={open[step]}
          />
        ),
      )}
    </Section>
  );
}
