import { cancelSession, markHeld } from '@rollbook/client/sessions/actions';
import type { Session } from '@rollbook/core/tables/tables';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/buttons';
import { useToast } from '../../ui/feedback/toast';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Row } from '../../ui/layout/stack';
import { space } from '../../ui/theme/tokens';
import { useClub } from '../club';
import { ClassPdfButton } from '../documents';

export function SessionButtons({ session: { id, title, status } }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const toast = useToast();
  const attempt = useAttempt();

  async function cancel(): Promise<void> {
    const undo = await cancelSession(store, id);
    toast(t('sessions.cancelled', { title }), { label: t('common.undo'), onPress: () => attempt(undo) });
  }

  return (
    <Row wrap>
      <ClassPdfButton sessionId={id} style={styles.button} />
      {status === 'planned' && (
        <Button
          kind="secondary"
          label={t('sessions.markHeld')}
          icon={Check}
          onPress={() => attempt(() => markHeld(store, id))}
          style={styles.button}
        />
      )}
      {status !== 'cancelled' && (
        <Button
          kind="secondary"
          label={t('sessions.cancel')}
          icon={Ban}
          onPress={() => attempt(cancel)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: space.md } });
