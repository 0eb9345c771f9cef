import { listInvites, withdrawInvite } from '@rollbook/client/club/instructors';
import type { OpenInvite } from '@rollbook/core/sync/wire';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useToast } from '../../ui/feedback/toast';
import { useFetched } from '../../ui/feedback/use-fetched';
import { Column } from '../../ui/layout/stack';
import { ChangeButton, FetchedSection } from '../../ui/lists/fetched-section';
import { ListRow } from '../../ui/lists/list-row';
import { InviteButton } from './invite-button';
import { useOpenClub } from './use-open-club';

export function OpenInvites(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenClub();
  const invites = useFetched(useCallback(() => listInvites(open), [open]));
  const { items, refresh } = invites;
  // Whoever joins uses an invite up.
  useEffect(() => open.store.subscribe(({ tables }) => tables.has('memberships') && refresh()), [open, refresh]);
  return (
    <Column gap="md">
      <FetchedSection
        title={t('instructors.invites.title')}
        note={items?.length ? t('instructors.invites.note') : undefined}
        emptyText={t('instructors.invites.none')}
        fetched={invites}
        row={(invite) => <InviteRow key={invite.id} invite={invite} onChanged={refresh} />}
      />
      <InviteButton onInvited={refresh} />
    </Column>
  );
}

function InviteRow({ invite, onChanged }: { invite: OpenInvite; onChanged(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const open = useOpenClub();
  const toast = useToast();
  const moment = useFormat().moment(invite.expiresAt);
  return (
    <ListRow
      icon={Ticket}
      title={t('instructors.invites.row')}
      subtitle={t('instructors.invites.expires', { moment })}
      trailing={
        <ChangeButton
          label={t('instructors.invites.withdraw')}
          aria-label={t('instructors.invites.withdrawLabel', { moment })}
          change={() => withdrawInvite(open, invite.id).then(() => toast(t('instructors.invites.withdrawn')))}
          onChanged={onChanged}
        />
      }
    />
  );
}
