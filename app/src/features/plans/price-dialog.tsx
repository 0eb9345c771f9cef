import { changePrice } from '@rollbook/client/plans/plans';
import type { PlanDetail } from '@rollbook/client/plans/queries';
import { amountText } from '@rollbook/core/money/amounts';
import { priceForm, readPrice } from '@rollbook/core/plans/forms';
import { addMonths, monthOf } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useUndoOffer } from '../../ui/feedback/use-undoable';
import { FormDialog } from '../../ui/forms/form-dialog';
import { MoneyField } from '../../ui/forms/money-field';
import { MonthField } from '../../ui/forms/month-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { useClub } from '../club';
import { usePricing } from './use-plan-words';

export function PriceDialog({ detail, onClose }: { detail: PlanDetail; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, today } = useClub();
  const offerUndo = useUndoOffer();
  const pricing = usePricing();
  const { currency, marks } = pricing;
  const { plan, isInUse } = detail;
  const now = monthOf(today);
  const form = useSchemaForm(priceForm(pricing), {
    price: amountText({ amountMinor: plan.priceMinor, currency }, marks),
    // Some will have paid for this month already.
    fromMonth: isInUse ? addMonths(now, 1) : now,
  });
  const save = useSave(form, async ({ price, fromMonth }) => {
    const undo = await changePrice(store, plan.id, fromMonth, readPrice(price, pricing));
    offerUndo(t('plans.price.done', { month: format.month(fromMonth) }), undo);
    onClose();
  });
  const { control } = form;
  return (
    <FormDialog title={t('plans.price.change')} save={save} onClose={onClose}>
      <MoneyField control={control} name="price" label={t('plans.price.new')} currency={currency} />
      <MonthField control={control} name="fromMonth" label={t('plans.from')} hint={t('plans.price.hint')} near={now} />
    </FormDialog>
  );
}
