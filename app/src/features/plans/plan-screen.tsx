import { deletePlan, setPlanRetired } from '@rollbook/client/plans/plans';
import type { PlanDetail } from '@rollbook/client/plans/queries';
import { monthOf } from '@rollbook/core/time/days';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button, IconButton } from '../../ui/buttons';
import { Tag } from '../../ui/chips';
import { Banner } from '../../ui/feedback/banner';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { useGoBack } from '../../ui/layout/use-go-back';
import { Fact } from '../../ui/lists/fact';
import { ListRow } from '../../ui/lists/list-row';
import { Menu } from '../../ui/menu';
import { useClub } from '../club';
import { PriceDialog } from './price-dialog';
import { useTermsText } from './use-plan-words';
import { PLAN_LIST, WithPlan } from './with-plan';

function OwnersActions({ plan: { id, name, retired }, isInUse }: PlanDetail): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { store } = useClub();
  const undoable = useUndoable();
  const goBack = useGoBack(PLAN_LIST);
  const step = retired ? 'offer' : 'retire';
  const retire = {
    label: t(`plans.${step}.action`),
    onPress: () => undoable(() => setPlanRetired(store, id, !retired), t(`plans.${step}.done`, { name })),
  };
  const remove = {
    label: t('plans.delete'),
    danger: true,
    onPress: () => undoable(() => deletePlan(store, id).finally(goBack), t('plans.deleted', { name })),
  };
  return (
    <>
      <IconButton label={t('plans.edit')} icon={Pencil} onPress={() => router.push(`/club/plans/${id}/edit`)} />
      <Menu label={t('plans.menu')} items={isInUse ? [retire] : [retire, remove]} />
    </>
  );
}

function PriceHistory(detail: PlanDetail): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { role, today } = useClub();
  const [isChanging, setChanging] = useState(false);
  const change = role === 'owner' && (
    <Button kind="quiet" label={t('plans.price.change')} onPress={() => setChanging(true)} />
  );
  return (
    <>
      <Section title={t('plans.price.history')} action={change}>
        {detail.prices.map(({ id, amountMinor, currency, fromMonth }) => (
          <ListRow
            key={id}
            title={format.money(amountMinor, currency)}
            subtitle={t('plans.price.from', { month: format.month(fromMonth) })}
            trailing={fromMonth > monthOf(today) && <Tag tone="caution" label={t('plans.price.coming')} />}
          />
        ))}
      </Section>
      {isChanging && <PriceDialog detail={detail} onClose={() => setChanging(false)} />}
    </>
  );
}

function Plan(detail: PlanDetail): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const termsText = useTermsText();
  const { role } = useClub();
  const { plan, members } = detail;
  const footer = !plan.retired && (
    <Button
      icon={UserPlus}
      label={t('plans.picker.title')}
      onPress={() => router.push(`/club/plans/${plan.id}/students`)}
    />
  );
  return (
    <Screen
      title={plan.name}
      back={PLAN_LIST}
      actions={role === 'owner' && <OwnersActions {...detail} />}
      footer={footer}
    >
      {plan.retired && <Banner message={t('plans.retire.note')} />}
      <Section note={t(`plans.kinds.${plan.kind}.hint`)}>
        <Fact label={t('plans.price.label')} value={termsText(plan, plan.priceMinor)} />
        <Fact label={t('plans.members')} value={format.number(members)} />
      </Section>
      {plan.kind !== 'free' && <PriceHistory {...detail} />}
    </Screen>
  );
}

export const PlanScreen = (): ReactElement => <WithPlan>{(detail) => <Plan {...detail} />}</WithPlan>;
