import { PAYMENT_METHODS } from '@rollbook/core/tables/payments';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/forms/choice-field';
import type { FieldProps } from '../../ui/forms/field';

export function MethodField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const methods = PAYMENT_METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) }));
  return <ChoiceField {...props} options={methods} />;
}
