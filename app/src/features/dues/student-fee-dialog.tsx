import { feeOfferOf } from '@rollbook/client/dues/roll';
import { addMonths } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { StandingTag } from '../balance';
import { useClubSnapshot } from '../club';
import { FeeDialog } from './fee-dialog';

interface Props {
  studentId: string;
  name: string;
  onClose(): void;
}

export function StudentFeeDialog({ studentId, name, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  // Read once, so that no sync changes the form under the typist.
  const offer = useClubSnapshot(feeOfferOf, studentId);
  if (!offer) return null;
  const { standing, ...fee } = offer;
  const from = format.month(fee.periodMonth);
  const to = format.month(addMonths(fee.periodMonth, fee.months - 1));
  return (
    <FeeDialog
      title={t('dues.roll.feeTitle', { name })}
      name={name}
      fee={{ ...fee, payerId: studentId }}
      onClose={onClose}
    >
      <Row wrap>
        {standing && <StandingTag standing={standing} />}
        <Text variant="small" tone="muted">
          {fee.months > 1 ? t('dues.roll.forMonths', { from, to }) : t('payments.covers', { month: from })}
        </Text>
      </Row>
    </FeeDialog>
  );
}
