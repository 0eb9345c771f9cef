import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { onBackButton } from '../../platform/back-button';
import { useKeepAwake } from '../../platform/keep-awake';
import { IconButton } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { useDeviceState } from '../account';
import { ClubProvider } from '../club';
import { DoorScreen } from './door-screen';
import { LeaveDialog } from './leave-dialog';
import { useTimeout } from './use-timeout';

/** Long enough to fetch a code from one's mail. */
const LEAVING_MS = 180_000;

/** Takes the place of the router and of Sign-in, so no address leads anywhere while the device is locked. */
export function Kiosk(): ReactElement {
  const { t } = useTranslation();
  const { open } = useDeviceState();
  const [isLeaving, setLeaving] = useState(false);
  useKeepAwake();
  useEffect(() => onBackButton(() => undefined), []);
  useTimeout(isLeaving, LEAVING_MS, () => setLeaving(false));

  const leave = <IconButton label={t('kiosk.leave.title')} icon={Lock} tone="muted" onPress={() => setLeaving(true)} />;
  const closed = (
    <Screen title={t('kiosk.title')} width="full" actions={leave}>
      <EmptyState icon={Lock} title={t('kiosk.closed.title')} message={t('kiosk.closed.message')} />
    </Screen>
  );
  return (
    <>
      {open ? (
        <ClubProvider whileDownloading={closed}>
          <DoorScreen actions={leave} />
        </ClubProvider>
      ) : (
        closed
      )}
      {isLeaving && <LeaveDialog onClose={() => setLeaving(false)} />}
    </>
  );
}
