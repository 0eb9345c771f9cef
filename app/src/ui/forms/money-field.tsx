import { amountText, readAmount } from '@rollbook/core/money/amounts';
import { digitsOf } from '@rollbook/core/money/currencies';
import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import type { FieldProps } from './field';
import { TextField } from './text-field';

/** An amount, kept as the text that was typed. Under it stands how that text was understood. */
export function MoneyField<Values extends FieldValues>({
  currency,
  ...props
}: Omit<FieldProps<Values>, 'hint'> & { currency: string }): ReactElement {
  const { t } = useTranslation();
  const { money, numberMarks } = useFormat();
  const typed: string | null | undefined = useWatch({ control: props.control, name: props.name });
  const { amountMinor } = readAmount(typed ?? '', currency, numberMarks);
  return (
    <TextField
      {...props}
      inputMode={digitsOf(currency) > 0 ? 'decimal' : 'numeric'}
      selectTextOnFocus
      placeholder={amountText({ amountMinor: 0, currency }, numberMarks)}
      hint={
        amountMinor
          ? t('payments.moneyField.understood', { amount: money(amountMinor, currency) })
          : t('payments.moneyField.currency', { currency })
      }
    />
  );
}
