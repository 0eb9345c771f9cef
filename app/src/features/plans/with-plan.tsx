import { findPlan, type PlanDetail } from '@rollbook/client/plans/queries';
import { useLocalSearchParams } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoneScreen } from '../../ui/feedback/gone-screen';
import { useClubQuery } from '../club';

export const PLAN_LIST = '/club/plans';

/** The plan that the route names. */
export function WithPlan({ children }: { children(detail: PlanDetail): ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useClubQuery(findPlan, id);
  if (detail) return children(detail);
  return detail === null && <GoneScreen title={t('plans.plan')} subject="settings" icon={Ticket} home={PLAN_LIST} />;
}
