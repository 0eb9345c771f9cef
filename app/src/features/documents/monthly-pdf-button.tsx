import { monthlyReport } from '@rollbook/client/documents/monthly-report';
import { monthlyDocument } from '@rollbook/core/documents/monthly-report';
import { type Month, monthOf } from '@rollbook/core/time/days';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { useClub } from '../club';
import { MonthPdfDialog } from './month-pdf-dialog';
import { usePrint } from './use-print';

interface Props {
  /** The month that it proposes, if not the present one. */
  month?: Month | null;
}

export function MonthlyPdfButton({ month }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useClub();
  const print = usePrint();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label={t('documents.monthly.button')} icon={FileText} onPress={() => setOpen(true)} />
      {isOpen && (
        <MonthPdfDialog
          title={t('documents.monthly.button')}
          about={t('documents.monthly.about')}
          label={t('documents.monthly.month')}
          onMake={(chosen) => print((db) => monthlyReport(db, chosen), monthlyDocument)}
          likelyMonth={month ?? monthOf(today)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
