import { changeCurrency, countInClubCurrency } from '@rollbook/client/payments/currency';
import { digitsOf } from '@rollbook/core/money/currencies';
import { clubs } from '@rollbook/core/tables/club';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useConfirm } from '../../ui/feedback/confirm';
import { FormScreen } from '../../ui/forms/form-screen';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useOnce } from '../../ui/forms/use-once';
import { useSave } from '../../ui/forms/use-save';
import { useGoBack } from '../../ui/layout/use-go-back';
import { OwnerOnly, useClub } from '../club';
import { CurrencyField } from './club-fields';

const currencyForm = clubs.schema.pick(['currency']);
const EXAMPLE_AMOUNT = 50;

export function CurrencyScreen(): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { store, club } = useClub();
  const confirm = useConfirm();
  const goBack = useGoBack('/club');
  const form = useSchemaForm(currencyForm, { currency: club.currency });
  const example = (currency: string): string => money(EXAMPLE_AMOUNT * 10 ** digitsOf(currency), currency);

  async function isAgreed(currency: string): Promise<boolean> {
    const { payments, prices } = await store.read(countInClubCurrency);
    if (payments + prices === 0 || currency === club.currency) return true;
    const amounts = { before: example(club.currency), after: example(currency) };
    return confirm({
      title: t('settings.currency.question', { currency }),
      message:
        payments === 0
          ? t('settings.currency.pricesOnly', amounts)
          : t(prices === 0 ? 'settings.currency.consequence' : 'settings.currency.withPrices', {
              count: payments,
              ...amounts,
            }),
      confirmLabel: t('settings.currency.confirm'),
    });
  }

  const change = useOnce((currency: string) => changeCurrency(store, currency).then(goBack));
  const save = useSave(form, async ({ currency }) => ((await isAgreed(currency)) ? change(currency) : form.reset()));
  const place = { title: t('club.create.currency'), back: '/club' };
  return (
    <OwnerOnly {...place}>
      <FormScreen {...place} form={form} save={save}>
        <CurrencyField control={form.control} name="currency" hint={t('settings.currency.hint')} />
      </FormScreen>
    </OwnerOnly>
  );
}
