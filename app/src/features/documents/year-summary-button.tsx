import { yearSummary } from '@rollbook/client/documents/year-summary';
import { yearDocument } from '@rollbook/core/documents/year-summary';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { MonthPdfDialog } from './month-pdf-dialog';
import { usePrint } from './use-print';

export function YearSummaryButton({ likelyYear }: { likelyYear: number }): ReactElement {
  const { t } = useTranslation();
  const print = usePrint();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="quiet" label={t('books.year.button')} onPress={() => setOpen(true)} />
      {isOpen && (
        <MonthPdfDialog
          title={t('books.year.button')}
          about={t('books.year.about')}
          label={t('books.year.firstMonth')}
          likelyMonth={`${likelyYear}-01`}
          onMake={(month) => print((db) => yearSummary(db, month), yearDocument)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
