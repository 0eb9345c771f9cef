import { familyStatement } from '@rollbook/client/documents/family-statement';
import { statementDocument } from '@rollbook/core/documents/family-statement';
import { usualPeriods } from '@rollbook/core/time/periods';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Section } from '../../ui/layout/section';
import { PeriodPager } from '../../ui/periods/period-pager';
import { useClub } from '../club';
import { usePrint } from '../documents';

export function StatementSection({ familyId }: { familyId: string }): ReactElement {
  const { t } = useTranslation();
  const { club, today } = useClub();
  const print = usePrint();
  const attempt = useAttempt();
  const usual = usualPeriods(today, club.weekStart);
  const [period, setPeriod] = useState(usual.last12Months);
  const [busy, setBusy] = useState(false);
  async function make(): Promise<void> {
    setBusy(true);
    await attempt(() => print((db) => familyStatement(db, familyId, period), statementDocument));
    setBusy(false);
  }
  return (
    <Section title={t('families.statement.title')} padded>
      <PeriodPager period={period} usual={usual} onChoose={setPeriod} />
      <Button kind="secondary" icon={FileText} label={t('families.statement.button')} busy={busy} onPress={make} />
    </Section>
  );
}
