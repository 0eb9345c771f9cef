import { countPlanMembers, listPlans } from '@rollbook/client/plans/queries';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { useClub, useClubQuery } from '../club';
import { useTermsText } from './use-plan-words';

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const termsText = useTermsText();
  const { role } = useClub();
  const isOwner = role === 'owner';
  const plans = useClubQuery(listPlans);
  const members = useClubQuery(countPlanMembers);
  const add = { icon: Plus, label: t('plans.add'), onPress: () => router.push('/club/plans/new') };
  const rows = (retired: boolean): ReactElement[] =>
    (plans ?? [])
      .filter((plan) => plan.retired === retired)
      .map((plan) => (
        <ListRow
          key={plan.id}
          title={plan.name}
          subtitle={termsText(plan, plan.priceMinor)}
          trailing={
            <Text variant="small" tone="muted">
              {members && t('plans.students', { count: members[plan.id] ?? 0 })}
            </Text>
          }
          chevron
          onPress={() => router.push(`/club/plans/${plan.id}`)}
        />
      ));
  const [offered, retired] = [rows(false), rows(true)];
  return (
    <Screen title={t('plans.title')} back="/club" footer={isOwner && !!plans?.length && <Button {...add} />}>
      {plans?.length === 0 && (
        <EmptyState
          icon={Ticket}
          title={t('plans.empty.title')}
          message={t(`plans.empty.${role}`)}
          action={isOwner ? add : undefined}
        />
      )}
      {offered.length > 0 && <Section note={isOwner ? undefined : t('settings.ownerChanges')}>{offered}</Section>}
      {retired.length > 0 && (
        <Section title={t('plans.retire.heading')} note={t('plans.retire.note')}>
          {retired}
        </Section>
      )}
    </Screen>
  );
}
