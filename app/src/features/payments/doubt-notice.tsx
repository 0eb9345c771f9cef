import { keepAsDistinct } from '@rollbook/client/payments/actions';
import { doubtAbout } from '@rollbook/client/payments/queries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Section } from '../../ui/layout/section';
import { Column, Row } from '../../ui/layout/stack';
import { useClub, useClubQuery } from '../club';
import { PaymentRow } from './payment-row';

/** On the page of a payment or refund: why it is flagged, and the ways out. */
export function DoubtNotice({ paymentId, onDelete }: { paymentId: string; onDelete(): void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useClub();
  const undoable = useUndoable();
  const found = useClubQuery(doubtAbout, paymentId);
  if (!found) return null;
  const isDouble = found.doubt === 'double';
  const keepBoth = (): Promise<void> => undoable(() => keepAsDistinct(store, paymentId), t('payments.doubts.kept'));
  return (
    <Column gap="sm">
      <Banner tone="caution" message={t(`payments.doubts.${found.doubt}`)} />
      <Row wrap>
        <Button kind="danger" label={t('payments.doubts.deleteThis')} onPress={onDelete} />
        {isDouble && <Button kind="secondary" label={t('payments.doubts.keepBoth')} onPress={keepBoth} />}
      </Row>
      {isDouble && (
        <Section title={t('payments.doubts.other', { count: found.twins.length })}>
          {found.twins.map((twin) => (
            <PaymentRow key={twin.id} payment={{ ...twin, doubt: null }} payer={twin.payer} />
          ))}
        </Section>
      )}
    </Column>
  );
}
