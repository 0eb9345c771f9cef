import type { DropIns } from '@rollbook/client/dues/roll';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Text } from '../../ui/text';
import { useClub } from '../club';
import { FeeDialog } from './fee-dialog';

interface Props {
  markId: string;
  name: string;
  dropIns: DropIns;
}

/** It stays a button once paid, since a visitor may take a second class that day. */
export function DropInButton({ markId, name, dropIns: { prices, paidOn, visitors } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useClub().club;
  const [isOpen, setOpen] = useState(false);
  const [visitor, [price]] = [visitors[markId], prices];
  if (!visitor || !price) return null;
  const hasPaid = visitor.paidMinor > 0;
  const words = { name, day: format.day(paidOn), amount: format.money(visitor.paidMinor, currency) };
  return (
    <>
      <Button
        kind="quiet"
        icon={hasPaid ? Check : undefined}
        label={t(hasPaid ? 'dues.paid' : 'dues.roll.dropIn')}
        aria-label={t(hasPaid ? 'dues.roll.recorded' : 'dues.roll.dropInTitle', words)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FeeDialog
          title={t('dues.roll.dropInTitle', words)}
          name={name}
          fee={{ payerId: visitor.visitorId, amountMinor: price.amountMinor, method: 'cash', paidOn }}
          prices={prices}
          onClose={() => setOpen(false)}
        >
          <Text variant="small" tone={hasPaid ? 'caution' : 'muted'}>
            {t(hasPaid ? 'dues.roll.paidAlready' : 'dues.roll.paidOn', words)}
          </Text>
        </FeeDialog>
      )}
    </>
  );
}
