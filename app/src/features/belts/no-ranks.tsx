import { applyTemplate } from '@rollbook/client/belts/programmes';
import type { TemplateKey } from '@rollbook/core/belts/templates';
import { useRouter } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { templatePlan } from '../../i18n/belt-templates';
import { Button } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Screen } from '../../ui/layout/screen';
import { useClub } from '../club';
import { TemplateDialog } from './template-choice';

export function NoRanksScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const undoable = useUndoable();
  const { store, role } = useClub();
  const isOwner = role === 'owner';
  const [isChoosing, setChoosing] = useState(false);

  async function apply(template: TemplateKey): Promise<void> {
    setChoosing(false);
    const plan = templatePlan(t, template);
    await undoable(() => applyTemplate(store, plan), t('belts.template.applied', { name: plan.name }));
  }

  const addRank = (
    <Button kind="secondary" icon={Plus} label={t('belts.rank.add')} onPress={() => router.push('/club/ranks/new')} />
  );
  return (
    <Screen title={t('belts.title')} back="/club" footer={isOwner && addRank}>
      <EmptyState
        icon={Award}
        title={t('belts.empty.title')}
        message={t(`belts.empty.${role}`)}
        action={isOwner ? { label: t('belts.template.use'), onPress: () => setChoosing(true) } : undefined}
      />
      {isChoosing && <TemplateDialog onPick={apply} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
