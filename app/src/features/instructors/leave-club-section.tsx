import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../ui/feedback/confirm';
import { useToast } from '../../ui/feedback/toast';
import { Section } from '../../ui/layout/section';
import { StepRow } from '../../ui/lists/step-row';
import { useDevice } from '../account';
import { useClub } from '../club';

export function LeaveClubSection(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { role, club } = useClub();
  const confirm = useConfirm();
  const toast = useToast();
  if (role === 'owner') return null;

  async function leave(): Promise<void> {
    const { id, name } = club;
    const unsent = await device.clubs.sendOne(id);
    // That sync may have found that the club is lost already.
    if (device.state.open?.id !== id) return;
    const isSure = await confirm({
      title: t('instructors.leave.title', { name }),
      message: unsent > 0 ? t('instructors.leave.unsent', { count: unsent }) : t('instructors.leave.message'),
      confirmLabel: t('instructors.leave.label'),
      danger: true,
    });
    if (!isSure) return;
    await device.clubs.leave(id);
    toast(t('instructors.leave.done', { name }));
  }

  return (
    <Section>
      <StepRow
        icon={DoorOpen}
        tone="accent"
        title={t('instructors.leave.label')}
        subtitle={t('instructors.leave.hint')}
        busyText={t('account.signOut.sending')}
        step={leave}
      />
    </Section>
  );
}
