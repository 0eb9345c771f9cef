import { checkIn, TAKE_BACK_MS, type TakeBack } from '@rollbook/client/kiosk/check-in';
import type { DoorClass, DoorStudent } from '@rollbook/client/kiosk/queries';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tapFeedback } from '../../platform/haptics';
import { useClub } from '../club';
import { useDoorName } from './use-door-name';
import { useTimeout } from './use-timeout';

/** What the kiosk says to the latest tap. */
export interface Answer {
  tone: 'good' | 'muted' | 'accent';
  headline: string;
  detail: string;
  onTakeBack?(): void;
}

export function useCheckIn(): {
  answer: Answer | null;
  enter(student: DoorStudent, session: DoorClass): Promise<void>;
} {
  const { t } = useTranslation();
  const nameOf = useDoorName();
  const { store } = useClub();
  const [answer, setAnswer] = useState<Answer | null>(null);
  // A double tap is one check-in, and keeps its way back.
  const latest = useRef<string>(null);

  function finish(next: Answer | null): void {
    latest.current = null;
    setAnswer(next);
  }
  useTimeout(answer, TAKE_BACK_MS, () => finish(null));

  const fail = (): void =>
    finish({ tone: 'accent', headline: t('kiosk.answer.failed'), detail: t('kiosk.closed.message') });

  function undo(takeBack: TakeBack, name: string): void {
    takeBack().then(
      () => finish({ tone: 'muted', headline: t('kiosk.answer.takenBack', { name }), detail: t('kiosk.prompt') }),
      fail,
    );
  }

  async function enter(student: DoorStudent, { id, title }: DoorClass): Promise<void> {
    const tap = `${student.id} ${id}`;
    if (latest.current === tap) return;
    latest.current = tap;
    tapFeedback();
    const name = nameOf(student);
    await checkIn(store, id, student.id).then((takeBack) => {
      const headline = t(takeBack ? 'kiosk.answer.checkedIn' : 'kiosk.answer.already', { name });
      setAnswer({ tone: 'good', headline, detail: title, ...(takeBack && { onTakeBack: () => undo(takeBack, name) }) });
    }, fail);
  }

  return { answer, enter };
}
