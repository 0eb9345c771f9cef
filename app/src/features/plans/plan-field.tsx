import { listPlans } from '@rollbook/client/plans/queries';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../ui/forms/field';
import { SelectField } from '../../ui/forms/select-field';
import { useClubQuery } from '../club';
import { useTermsText } from './use-plan-words';

/** A new student's plan. It shows nothing in a club that offers none. */
export function PlanField<Values extends FieldValues>(props: Pick<FieldProps<Values>, 'control' | 'name'>): ReactNode {
  const { t } = useTranslation();
  const termsText = useTermsText();
  const offered = useClubQuery(listPlans)?.filter(({ retired }) => !retired);
  const chosenId: unknown = useWatch(props);
  if (!offered?.length) return null;
  const chosen = offered.find(({ id }) => id === chosenId);
  return (
    <SelectField
      {...props}
      label={t('plans.plan')}
      hint={chosen ? termsText(chosen, chosen.priceMinor) : t('plans.student.noneHint')}
      optional
      options={[
        { value: '', label: t('plans.student.none') },
        ...offered.map(({ id, name }) => ({ value: id, label: name })),
      ]}
    />
  );
}
