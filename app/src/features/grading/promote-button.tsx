import { promoteCandidates } from '@rollbook/client/grading/actions';
import type { Undo } from '@rollbook/client/store/undo';
import type { Candidate } from '@rollbook/core/grading/candidates';
import { fullName } from '@rollbook/core/students/names';
import type { Day } from '@rollbook/core/time/days';
import Award from 'lucide-react-native/icons/award';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { useClub } from '../club';
import { DayDialog } from './day-dialog';

export interface Graded {
  promoted: readonly Candidate[];
  date: Day;
  undo: Undo;
}

interface Props {
  ticked: readonly Candidate[];
  onPromoted(graded: Graded): void;
}

export function PromoteButton({ ticked, onPromoted }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, today } = useClub();
  const [isAsking, setAsking] = useState(false);
  const label = ticked.length > 0 ? t('grading.promote', { count: ticked.length }) : t('grading.tickFirst');
  function nameLateJoiner(date: Day): string | undefined {
    const late = ticked.find(({ joinedOn }) => joinedOn > date);
    return late && t('grading.joinedLater', { name: fullName(late), day: format.day(late.joinedOn) });
  }
  return (
    <>
      <Button label={label} icon={Award} disabled={ticked.length === 0} onPress={() => setAsking(true)} />
      {isAsking && ticked.length > 0 && (
        <DayDialog
          title={label}
          hint={t('grading.promoteHint')}
          likelyDay={today}
          warningFor={nameLateJoiner}
          submitLabel={t('promotions.promote')}
          onSubmit={async (date) =>
            onPromoted({ promoted: ticked, date, undo: await promoteCandidates(store, ticked, date) })
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
