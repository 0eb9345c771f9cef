import { putOnPlan } from '@rollbook/client/plans/enrolments';
import type { PricedPlan, Spell } from '@rollbook/client/plans/queries';
import { amountText } from '@rollbook/core/money/amounts';
import { placingForm, readPrice } from '@rollbook/core/plans/forms';
import { monthOf } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/feedback/banner';
import { useUndoOffer } from '../../ui/feedback/use-undoable';
import { FormDialog } from '../../ui/forms/form-dialog';
import { MoneyField } from '../../ui/forms/money-field';
import { MonthField } from '../../ui/forms/month-field';
import { SelectField } from '../../ui/forms/select-field';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { useClub } from '../club';
import { usePricing, useTermsText } from './use-plan-words';

interface Props {
  title: string;
  studentIds: readonly string[];
  plans: readonly PricedPlan[];
  /** What the form opens with. */
  present?: Spell;
  warning?: string;
  onSaved(): void;
  onClose(): void;
}

export function PlacingDialog({ title, studentIds, plans, present, warning, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, today } = useClub();
  const termsText = useTermsText();
  const offerUndo = useUndoOffer();
  const pricing = usePricing();
  const { currency, marks } = pricing;
  const now = monthOf(today);
  const isMany = studentIds.length > 1;
  const form = useSchemaForm(placingForm(pricing), {
    planId: (present?.terms?.plan ?? plans[0])?.id,
    fromMonth: now,
    price: present?.ownPriceMinor ? amountText({ amountMinor: present.ownPriceMinor, currency }, marks) : null,
    reason: present?.terms?.reason ?? null,
  });
  const { control } = form;
  const [planId, fromMonth, price] = useWatch({ control, name: ['planId', 'fromMonth', 'price'] });
  const plan = plans.find(({ id }) => id === planId);
  const isPriced = plan?.kind !== 'free';
  const save = useSave(form, async ({ price: typed, reason, ...start }) => {
    const own = isPriced && typed ? { amountMinor: readPrice(typed, pricing), reason } : {};
    const undo = await putOnPlan(store, studentIds, { ...start, ...own, notBeforeJoining: isMany });
    offerUndo(t('plans.placing.done', { count: studentIds.length, plan: plan?.name }), undo);
    onSaved();
  });
  return (
    <FormDialog title={title} save={save} onClose={onClose}>
      {warning && <Banner tone="caution" message={warning} />}
      <SelectField
        control={control}
        name="planId"
        label={t('plans.plan')}
        hint={plan && termsText(plan, plan.priceMinor)}
        options={plans.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <MonthField
        control={control}
        name="fromMonth"
        label={t('plans.from')}
        hint={isMany && fromMonth < now ? t('plans.placing.laterJoiners') : undefined}
        near={now}
      />
      {fromMonth < now && (
        <Banner tone="caution" message={t('plans.placing.backdated', { month: format.month(fromMonth) })} />
      )}
      {isPriced && (
        <MoneyField control={control} name="price" label={t('plans.placing.ownPrice')} currency={currency} optional />
      )}
      {isPriced && !!price && (
        <TextField
          control={control}
          name="reason"
          label={t('plans.reason')}
          placeholder={t('plans.placing.reasonExample')}
          optional
        />
      )}
    </FormDialog>
  );
}
