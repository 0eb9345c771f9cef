import { receiptFor } from '@rollbook/client/documents/receipt';
import { receiptDocument } from '@rollbook/core/documents/receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PdfButton } from '../documents';

export function ReceiptButton({ paymentId, disabled }: { paymentId: string; disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <PdfButton
      label={t('payments.receipt.button')}
      disabled={disabled}
      make={(print) => print((db) => receiptFor(db, paymentId), receiptDocument)}
    />
  );
}
