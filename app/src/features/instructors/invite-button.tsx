import { createInvite } from '@rollbook/client/club/instructors';
import type { Invite } from '@rollbook/core/sync/wire';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useProblemText } from '../../i18n/use-problem-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { useOpenClub } from './use-open-club';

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
  const [isCopied, setCopied] = useState(false);
  const actions = (
    <>
      <Button
        kind="secondary"
        icon={isCopied ? Check : Copy}
        label={t(isCopied ? 'instructors.invite.copied' : 'instructors.invite.copy')}
        onPress={() => setStringAsync(invite.code).then(setCopied)}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('instructors.invite.label')} onClose={onClose} actions={actions}>
      <Text>{t('instructors.invite.message')}</Text>
      <Column padded gap="xs" style={{ backgroundColor: ground, borderRadius: RADIUS }}>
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
