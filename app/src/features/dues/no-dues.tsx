import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/feedback/empty-state';

export function NoDues({ isAnyoneOnPlan }: { isAnyoneOnPlan: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const state = isAnyoneOnPlan ? 'nobodyOwes' : 'nobodyOnPlan';
  const goOn = (): void => (isAnyoneOnPlan ? router.setParams({ view: 'payments' }) : router.push('/club/plans'));
  return (
    <EmptyState
      icon={isAnyoneOnPlan ? CircleCheck : ClipboardList}
      title={t(`dues.${state}.title`)}
      message={t(`dues.${state}.message`)}
      action={{ label: t(`dues.${state}.action`), onPress: goOn }}
    />
  );
}
