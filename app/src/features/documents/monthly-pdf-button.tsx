import { type Month, monthOf } from '@rollbook/core/time/days';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Fab } from '../../ui/buttons';
import { useClub } from '../club';
import { MonthlyPdfDialog } from './monthly-pdf-dialog';

interface Props {
  /** The month that it proposes, if not the present one. */
  month?: Month | null;
  isFloating?: boolean;
}

export function MonthlyPdfButton({ month, isFloating }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useClub();
  const [isOpen, setOpen] = useState(false);
  const Opener = isFloating ? Fab : Button;
  return (
    <>
      <Opener label={t('documents.monthly.button')} icon={FileText} onPress={() => setOpen(true)} />
      {isOpen && <MonthlyPdfDialog likelyMonth={month ?? monthOf(today)} onClose={() => setOpen(false)} />}
    </>
  );
}
