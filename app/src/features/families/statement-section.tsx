import { familyStatement } from '@rollbook/client/documents/family-statement';
import { statementDocument } from '@rollbook/core/documents/family-statement';
import { usualPeriods } from '@rollbook/core/time/periods';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/layout/section';
import { PeriodPager } from '../../ui/periods/period-pager';
import { useClub } from '../club';
import { PdfButton } from '../documents';

export function StatementSection({ familyId }: { familyId: string }): ReactElement {
  const { t } = useTranslation();
  const { club, today } = useClub();
  const usual = usualPeriods(today, club.weekStart);
  const [period, setPeriod] = useState(usual.last12Months);
  return (
    <Section title={t('families.statement.title')} padded>
      <PeriodPager period={period} usual={usual} onChoose={setPeriod} />
      <PdfButton
        label={t('families.statement.button')}
        make={(print) => print((db) => familyStatement(db, familyId, period), statementDocument)}
      />
    </Section>
  );
}
