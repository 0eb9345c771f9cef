import { needsSignIn } from '@rollbook/client/account/device-state';
import type { OpenClub } from '@rollbook/client/account/open-club';
import { isUnknownToServer, uploadAgain } from '@rollbook/client/club/upload-club';
import Eye from 'lucide-react-native/icons/eye';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { useDevice, useDeviceState } from '../account';
import { useSync } from '../sync';
import { useClub } from './club-context';
import { ConnectDialog } from './connect-dialog';

/** Stands under a tab while the club is a demo, is on its way to the server, or is missing from it. */
export function ReachStrip({ isShown }: { isShown: boolean }): ReactNode {
  const state = useDeviceState();
  const { open, user, course } = state;
  if (open?.reach === 'device')
    return course === 'connecting' && user && !needsSignIn(state) && <ConnectDialog email={user.email} />;
  if (!open || !isShown) return null;
  return open.reach === 'demo' ? <DemoStrip /> : <UploadStrip open={open} />;
}

function DemoStrip(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const attempt = useAttempt();
  return (
    <Row wrap style={[styles.demo, { backgroundColor: useColors().soft.caution }]}>
      <Icon icon={Eye} tone="caution" />
      <Text variant="strong" style={styles.mark}>
        {t('start.demo.mark')}
      </Text>
      <Button kind="quiet" label={t('start.demo.remove')} onPress={() => attempt(() => device.removeDemo())} />
    </Row>
  );
}

function UploadStrip({ open }: { open: OpenClub }): ReactNode {
  const { t } = useTranslation();
  const { role } = useClub();
  const attempt = useAttempt();
  const { status } = useSync(open.syncer);
  if (status.progress !== null) {
    return (
      <Strip>
        <Text variant="small">{t('start.catchingUp')}</Text>
        <ProgressBar label={t('start.catchingUp')} progress={status.progress} />
      </Strip>
    );
  }
  if (!isUnknownToServer(status)) return null;
  const again = { label: t('start.lost.uploadAgain'), onPress: () => attempt(() => uploadAgain(open)) };
  return (
    <Strip>
      <Banner tone="caution" message={t(`start.lost.${role}`)} action={role === 'owner' ? again : undefined} />
    </Strip>
  );
}

function Strip({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.strip, { backgroundColor: useColors().ground }]}>{children}</View>;
}

const styles = StyleSheet.create({
  demo: { paddingLeft: space.lg, paddingRight: space.xs, rowGap: 0 },
  mark: { flexGrow: 1, paddingVertical: space.sm },
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
});
