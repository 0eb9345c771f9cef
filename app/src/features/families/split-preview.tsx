import type { NamedMember } from '@rollbook/client/families/queries';
import type { FamilyPaymentValues } from '@rollbook/core/families/forms';
import { splitPayment } from '@rollbook/core/families/split';
import { readAmount } from '@rollbook/core/money/amounts';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/feedback/banner';
import { Section } from '../../ui/layout/section';
import { CheckRow } from '../../ui/lists/check-row';
import { Text } from '../../ui/text';
import { useClub } from '../club';
import { useStudentName } from '../namesakes';

interface Props {
  control: Control<FamilyPaymentValues>;
  members: readonly NamedMember[];
}

/** Who shares the payment, and what each gets of the amount as it is typed. */
export function SplitPreview({ control, members }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const { money, numberMarks } = useFormat();
  const { club, today } = useClub();
  const { value: ticked, onChange } = useController({ control, name: 'studentIds' }).field;
  const { amountMinor } = readAmount(useWatch({ control, name: 'amount' }) ?? '', club.currency, numberMarks);
  const sharing = members.filter(({ id }) => ticked.includes(id));
  const parts = amountMinor && sharing.length > 0 ? splitPayment(amountMinor, sharing, today) : [];
  return (
    <>
      <Section title={t('families.payment.split')} note={t('families.payment.rule')}>
        {members.map(({ id, name, ledger }) => (
          <CheckRow
            key={id}
            title={nameOf({ id, name })}
            subtitle={
              ledger?.owedMinor
                ? t('families.payment.owes', { amount: money(ledger.owedMinor, club.currency) })
                : t('families.nothingOwed')
            }
            checked={ticked.includes(id)}
            onChange={(checked) => onChange(checked ? [...ticked, id] : ticked.filter((other) => other !== id))}
            trailing={
              <Text variant="figure">
                {money(parts.find(({ studentId }) => studentId === id)?.amountMinor ?? 0, club.currency)}
              </Text>
            }
          />
        ))}
      </Section>
      {sharing.length === 0 && <Banner tone="accent" message={t('families.payment.nobody')} />}
    </>
  );
}
