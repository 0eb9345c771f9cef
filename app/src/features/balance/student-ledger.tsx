import { duesOfStudent } from '@rollbook/client/dues/student-dues';
import type { Month } from '@rollbook/core/time/days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { useClub, useClubQuery } from '../club';
import { canWaive, MonthRow } from './month-row';
import { StandingTag } from './standing-tag';
import { TakeBackDialog, WaiveDialog } from './waiver-dialogs';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 12;

/** Explains a student's balance month by month. Someone who has never been on a plan has nothing to explain. */
export function StudentLedger({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const dues = useClubQuery(duesOfStudent, studentId, useClub().today);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const [chosen, setChosen] = useState<Month>();
  if (!dues?.months.length) return null;

  const { standing, months } = dues;
  const folded = months.slice(shown);
  const foldedOpen = folded.filter(({ state }) => state === 'open' || state === 'partPaid').length;
  const opened = months.find(({ month }) => month === chosen);
  const WaiverDialog = opened?.isWaived ? TakeBackDialog : WaiveDialog;
  return (
    <Section
      title={t('balance.months.title')}
      action={standing && <StandingTag standing={standing} />}
      note={months.slice(0, shown).some(canWaive) ? t('balance.months.hint') : undefined}
    >
      {months.slice(0, shown).map((month) => (
        <MonthRow key={month.month} month={month} onPress={() => setChosen(month.month)} />
      ))}
      {folded.length > 0 && (
        <ListRow
          icon={ChevronDown}
          title={t('balance.months.earlier', { count: folded.length })}
          subtitle={foldedOpen > 0 ? t('balance.months.earlierOpen', { count: foldedOpen }) : null}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
      {opened && <WaiverDialog studentId={studentId} month={opened} onClose={() => setChosen(undefined)} />}
    </Section>
  );
}
