import { receiptFor } from '@rollbook/client/documents/receipt';
import { receiptDocument } from '@rollbook/core/documents/receipt';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { usePrint } from '../documents';

export function ReceiptButton({ paymentId, disabled }: { paymentId: string; disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const print = usePrint();
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);
  async function make(): Promise<void> {
    setBusy(true);
    await attempt(() => print((db) => receiptFor(db, paymentId), receiptDocument));
    setBusy(false);
  }
  return (
    <Button
      kind="secondary"
      label={t('payments.receipt.button')}
      icon={FileText}
      busy={busy}
      disabled={disabled}
      onPress={make}
    />
  );
}
