import { hasFeePlans } from '@rollbook/client/dues/accounts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../ui/segmented';
import { useClubQuery } from '../club';
import { PaymentsScreen } from '../payments';
import { DuesScreen } from './dues-screen';

const VIEWS = ['dues', 'payments'] as const;

/** Opens on the dues in a club that has fee plans. Any other club has only its payments. */
export function PaymentsTab(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams<{ view?: string }>();
  const hasPlans = useClubQuery(hasFeePlans);
  if (hasPlans === undefined) return null;
  if (!hasPlans) return <PaymentsScreen />;

  const view = VIEWS.find((name) => name === params.view) ?? 'dues';
  const switcher = (
    <Segmented
      label={t('dues.views.label')}
      value={view}
      options={VIEWS.map((value) => ({ value, label: t(`dues.views.${value}`) }))}
      onChange={(chosen) => router.setParams({ view: chosen })}
    />
  );
  return view === 'dues' ? <DuesScreen switcher={switcher} /> : <PaymentsScreen switcher={switcher} />;
}
