import { removeInstructor } from '@rollbook/client/club/instructors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Tag } from '../../ui/chips';
import { useConfirm } from '../../ui/feedback/confirm';
import { useToast } from '../../ui/feedback/toast';
import { useBusyAttempt } from '../../ui/feedback/use-busy-attempt';
import { ListRow } from '../../ui/lists/list-row';
import { Monogram } from '../../ui/lists/monogram';
import { useClub } from '../club';
import type { NamedInstructor } from './use-instructors';
import { useOpenClub } from './use-open-club';

export function InstructorRow({ instructor }: { instructor: NamedInstructor }): ReactElement {
  const { t } = useTranslation();
  const { role, userId } = useClub();
  return (
    <ListRow
      leading={<Monogram name={instructor.name} />}
      title={instructor.name}
      subtitle={t(`club.roles.${instructor.role}`)}
      trailing={
        instructor.userId === userId ? (
          <Tag label={t('instructors.you')} />
        ) : (
          role === 'owner' && <RemoveButton instructor={instructor} />
        )
      }
    />
  );
}

function RemoveButton({ instructor: { name, userId } }: { instructor: NamedInstructor }): ReactElement {
  const { t } = useTranslation();
  const open = useOpenClub();
  const confirm = useConfirm();
  const toast = useToast();
  const [busy, attempt] = useBusyAttempt();

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('instructors.remove.title', { name }),
      message: t('instructors.remove.message'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (!isSure) return;
    await attempt(async () => {
      await removeInstructor(open, userId);
      toast(t('instructors.remove.done', { name }));
    });
  }

  return (
    <Button
      kind="quiet"
      label={t('common.remove')}
      aria-label={t('instructors.remove.label', { name })}
      busy={busy}
      onPress={remove}
    />
  );
}
