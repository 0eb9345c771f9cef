import { cancelSession, markHeld } from '@rollbook/client/sessions/actions';
import type { Session } from '@rollbook/core/tables/tables';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/buttons';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Row } from '../../ui/layout/stack';
import { space } from '../../ui/theme/tokens';
import { useClub } from '../club';
import { ClassPdfButton } from '../documents';

export function SessionButtons({ session: { id, title, status } }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const undoable = useUndoable();
  const attempt = useAttempt();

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
          onPress={() => undoable(() => cancelSession(store, id), t('sessions.cancelled', { title }))}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: space.md } });
