import type { LostClub } from '@rollbook/client/account/catalogue';
import { catalogueOf } from '@rollbook/client/account/device-state';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { useConfirm } from '../../ui/feedback/confirm';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Section } from '../../ui/layout/section';
import { Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useDevice, useDeviceState } from '../account';
import { UnsentEntriesDialog } from './unsent-entries-dialog';

export function LostClubNotice({ club }: { club: LostClub }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const hasRejoined = catalogueOf(useDeviceState()).clubs.some(({ id }) => id === club.id);
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [isListOpen, setListOpen] = useState(false);
  const count = club.unsent.length;
  const dismiss = (): Promise<void> => attempt(() => device.clubs.dismissLost(club.id));

  async function discard(): Promise<void> {
    const isSure = await confirm({
      title: t('instructors.lost.discardTitle', { count }),
      message: t('instructors.lost.discardMessage'),
      confirmLabel: t('instructors.lost.discard'),
      danger: true,
    });
    if (isSure) await dismiss();
  }

  return (
    <Section padded title={club.name}>
      {!hasRejoined && <Banner tone="accent" icon={Lock} message={t('instructors.lost.message')} />}
      <Text tone="muted">{t(`instructors.lost.${hasRejoined ? 'rejoined' : club.reason}`)}</Text>
      {count > 0 && <Text>{t('instructors.lost.kept', { count })}</Text>}
      <Row wrap style={{ justifyContent: 'flex-end' }}>
        {count > 0 ? (
          <>
            <Button kind="quiet" label={t('instructors.lost.discard')} onPress={discard} />
            <Button kind="secondary" label={t('instructors.lost.view')} onPress={() => setListOpen(true)} />
          </>
        ) : (
          <Button kind="secondary" label={t('common.close')} onPress={dismiss} />
        )}
      </Row>
      {isListOpen && <UnsentEntriesDialog club={club} onClose={() => setListOpen(false)} />}
    </Section>
  );
}
