import { withdrawInvite } from '@rollbook/client/club/instructors';
import type { OpenInvite } from '@rollbook/core/sync/wire';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useProblemText } from '../../i18n/use-problem-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useToast } from '../../ui/feedback/toast';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Section } from '../../ui/layout/section';
import { Column } from '../../ui/layout/stack';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { InviteButton } from './invite-button';
import { useInvites } from './use-invites';
import { useOpenClub } from './use-open-club';

export function OpenInvites(): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { invites, error, refresh } = useInvites();
  const hasAny = !!invites?.length;
  return (
    <Column gap="md">
      <Section
        title={t('instructors.invites.title')}
        padded={!hasAny}
        note={hasAny ? t('instructors.invites.note') : undefined}
      >
        {invites?.map((invite) => (
          <InviteRow key={invite.id} invite={invite} onChanged={refresh} />
        ))}
        {invites?.length === 0 && <Text tone="muted">{t('instructors.invites.none')}</Text>}
        {!invites && !error && <ProgressBar label={t('instructors.invites.loading')} />}
        {!!error && (
          <Banner tone="caution" message={problemText(error)} action={{ label: t('common.retry'), onPress: refresh }} />
        )}
      </Section>
      <InviteButton onInvited={refresh} />
    </Column>
  );
}

function InviteRow({ invite, onChanged }: { invite: OpenInvite; onChanged(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const open = useOpenClub();
  const attempt = useAttempt();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  const moment = useFormat().moment(invite.expiresAt);

  async function withdraw(): Promise<void> {
    setBusy(true);
    await attempt(async () => {
      await withdrawInvite(open, invite.id);
      toast(t('instructors.invites.withdrawn'));
    });
    await onChanged();
    setBusy(false);
  }

  return (
    <ListRow
      icon={Ticket}
      title={t('instructors.invites.row')}
      subtitle={t('instructors.invites.expires', { moment })}
      trailing={
        <Button
          kind="quiet"
          label={t('instructors.invites.withdraw')}
          aria-label={t('instructors.invites.withdrawLabel', { moment })}
          busy={busy}
          onPress={withdraw}
        />
      }
    />
  );
}
