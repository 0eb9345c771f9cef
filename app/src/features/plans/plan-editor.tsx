import { addPlan, editPlan } from '@rollbook/client/plans/plans';
import type { PricedPlan } from '@rollbook/client/plans/queries';
import { amountText } from '@rollbook/core/money/amounts';
import { type PlanValues, planForm, planNameForm, readPrice } from '@rollbook/core/plans/forms';
import { feePlans, PLAN_KINDS } from '@rollbook/core/tables/fees';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/feedback/banner';
import { ChoiceField } from '../../ui/forms/choice-field';
import { FieldRow } from '../../ui/forms/form';
import { FormScreen } from '../../ui/forms/form-screen';
import { MoneyField } from '../../ui/forms/money-field';
import { NumberField } from '../../ui/forms/number-field';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useOnce } from '../../ui/forms/use-once';
import { useSave } from '../../ui/forms/use-save';
import { useSaveAndLeave } from '../../ui/forms/use-save-and-leave';
import { useGoBack } from '../../ui/layout/use-go-back';
import { OwnerOnly, useClub } from '../club';
import { usePricing } from './use-plan-words';
import { PLAN_LIST, WithPlan } from './with-plan';

function PlanEditor({ plan }: { plan?: PricedPlan }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { store } = useClub();
  const goBack = useGoBack(PLAN_LIST);
  const pricing = usePricing();
  const { currency, marks } = pricing;
  const [opened] = useState(plan);
  const { everyMonths, classes, validMonths } = opened ?? feePlans.schema.getDefault();
  const form = useSchemaForm(planForm(pricing), {
    name: opened?.name ?? '',
    kind: opened?.kind ?? 'recurring',
    everyMonths,
    classes,
    validMonths,
    price: opened?.priceMinor ? amountText({ amountMinor: opened.priceMinor, currency }, marks) : null,
  });
  const write = useOnce(async ({ price, ...terms }: PlanValues) => {
    const amountMinor = price ? readPrice(price, pricing) : undefined;
    if (!opened) return router.replace(`/club/plans/${(await addPlan(store, { ...terms, amountMinor })).id}`);
    await editPlan(store, opened, amountMinor === opened.priceMinor ? terms : { ...terms, amountMinor });
    goBack();
  });
  const save = useSave(form, write);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  return (
    <FormScreen title={t(opened ? 'plans.edit' : 'plans.add')} back={PLAN_LIST} form={form} save={save}>
      <TextField control={control} name="name" label={t('plans.name')} autoFocus={!opened} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('plans.kind')}
        hint={t(`plans.kinds.${kind}.hint`)}
        options={PLAN_KINDS.map((value) => ({ value, label: t(`plans.kinds.${value}.name`) }))}
      />
      {kind !== 'free' && (
        <FieldRow>
          <MoneyField control={control} name="price" label={t('plans.price.label')} currency={currency} />
          {kind === 'recurring' && <NumberField control={control} name="everyMonths" label={t('plans.everyMonths')} />}
          {kind === 'card' && <NumberField control={control} name="classes" label={t('plans.classes')} />}
        </FieldRow>
      )}
      {kind === 'card' && (
        <NumberField
          control={control}
          name="validMonths"
          label={t('plans.validMonths')}
          hint={t('plans.validMonthsHint')}
          optional
        />
      )}
    </FormScreen>
  );
}

function NameEditor({ plan }: { plan: PricedPlan }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const form = useSchemaForm(planNameForm, { name: plan.name });
  const save = useSaveAndLeave(form, PLAN_LIST, (details) => editPlan(store, plan, details));
  return (
    <FormScreen title={t('plans.edit')} back={PLAN_LIST} form={form} save={save}>
      <TextField control={form.control} name="name" label={t('plans.name')} />
      <Banner message={t('plans.termsFixed')} />
    </FormScreen>
  );
}

export function NewPlanScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OwnerOnly title={t('plans.add')} back={PLAN_LIST}>
      <PlanEditor />
    </OwnerOnly>
  );
}

export function EditPlanScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OwnerOnly title={t('plans.edit')} back={PLAN_LIST}>
      <WithPlan>{({ plan, isInUse }) => (isInUse ? <NameEditor plan={plan} /> : <PlanEditor plan={plan} />)}</WithPlan>
    </OwnerOnly>
  );
}
