import { createInvite } from '@rollbook/client/club/instructors';
import type { Invite } from '@rollbook/core/sync/wire';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useProblemText } from '../../i18n/use-problem-text';
import { shareText, TEXT_SHARING } from '../../platform/share-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { Column } from '../../ui/layout/stack';
import { QrCode } from '../../ui/qr-code';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { useOpenClub } from './use-open-club';

const SENT = TEXT_SHARING === 'copy' ? 'copied' : 'shared';

export function InviteButton({ onInvited }: { onInvited?(): void }): ReactElement {
  const { t } = useTranslation();
  const open = useOpenClub();
  const problemText = useProblemText();
  const [{ busy, invite, failure }, setProgress] = useState<{ busy?: boolean; invite?: Invite; failure?: string }>({});

  function create(): void {
    setProgress({ busy: true });
    createInvite(open).then(
      (created) => {
        setProgress({ invite: created });
        onInvited?.();
      },
      (error: unknown) => setProgress({ failure: problemText(error) }),
    );
  }

  return (
    <>
      <Button icon={UserPlus} label={t('instructors.invite.label')} busy={busy} onPress={create} />
      {failure && <Banner tone="accent" message={failure} />}
      {invite && <InviteDialog invite={invite} onClose={() => setProgress({})} />}
    </>
  );
}

function InviteDialog({ invite, onClose }: { invite: Invite; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { ground } = useColors();
  const [isSent, setSent] = useState(false);
  const actions = (
    <>
      <Button
        kind="secondary"
        icon={isSent ? Check : Link}
        label={t(`instructors.invite.${isSent ? SENT : TEXT_SHARING}`)}
        onPress={() => shareText(invite.link).then(setSent)}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('instructors.invite.label')} onClose={onClose} actions={actions}>
      <Text>{t('instructors.invite.message')}</Text>
      <Column padded gap="xs" style={{ backgroundColor: ground, borderRadius: RADIUS }}>
        <QrCode text={invite.link} label={t('instructors.invite.qrCode')} />
        <Text variant="display" align="center" selectable style={{ letterSpacing: 4 }}>
          {invite.code}
        </Text>
        <Text variant="small" tone="muted" align="center">
          {t('instructors.invite.expires', { moment: format.moment(invite.expiresAt) })}
        </Text>
      </Column>
    </Dialog>
  );
}
