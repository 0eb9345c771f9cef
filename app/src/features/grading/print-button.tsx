import { latestPromotionDay } from '@rollbook/client/grading/certificates';
import type { Candidate, GradingList } from '@rollbook/core/grading/candidates';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { useClub, useClubQuery } from '../club';
import { DayDialog } from './day-dialog';
import { useGradingPrints } from './use-grading-prints';

interface Props {
  list: GradingList;
  shown: readonly Candidate[];
  ticked: readonly Candidate[];
}

export function PrintButton({ list, shown, ticked }: Props): ReactNode {
  const { t } = useTranslation();
  const { today } = useClub();
  const attempt = useAttempt();
  const { printList, printCertificates, printCertificatesOf } = useGradingPrints();
  const latestDay = useClubQuery(latestPromotionDay);
  const [asked, setAsked] = useState<'what' | 'ticked' | 'past'>();
  const close = (): void => setAsked(undefined);
  const candidates = [...(ticked.length > 0 ? ticked : shown)];
  if (candidates.length === 0 && !latestDay) return null;

  const whom = t(ticked.length > 0 ? 'grading.print.ticked' : 'grading.print.shown', { count: candidates.length });
  const dayDialog = { title: t('grading.certificates'), submitLabel: t('grading.print.make'), onClose: close };
  return (
    <>
      <IconButton label={t('grading.print.title')} icon={Printer} onPress={() => setAsked('what')} />
      {asked === 'what' && (
        <Dialog
          title={t('grading.print.title')}
          onClose={close}
          actions={<Button kind="secondary" label={t('common.cancel')} onPress={close} />}
        >
          <Section>
            {candidates.length > 0 && (
              <>
                <ListRow
                  icon={FileText}
                  title={t('grading.print.list')}
                  subtitle={whom}
                  onPress={() => attempt(() => printList({ ...list, candidates })).then(close)}
                />
                <ListRow icon={Award} title={dayDialog.title} subtitle={whom} onPress={() => setAsked('ticked')} />
              </>
            )}
            {latestDay && (
              <ListRow icon={CalendarDays} title={t('grading.print.past')} onPress={() => setAsked('past')} />
            )}
          </Section>
        </Dialog>
      )}
      {asked === 'ticked' && (
        <DayDialog
          {...dayDialog}
          hint={t('grading.print.aheadHint')}
          likelyDay={today}
          onSubmit={(date) => printCertificates(candidates, date)}
        />
      )}
      {asked === 'past' && (
        <DayDialog
          {...dayDialog}
          hint={t('grading.print.pastHint')}
          likelyDay={latestDay ?? today}
          onSubmit={printCertificatesOf}
        />
      )}
    </>
  );
}
