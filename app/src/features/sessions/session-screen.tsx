import { type SessionDetail, sessionDetail } from '@rollbook/client/sessions/queries';
import { useLocalSearchParams, useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../ui/buttons';
import { Screen } from '../../ui/layout/screen';
import { SideBySide } from '../../ui/layout/side-by-side';
import { Column, Row } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Menu } from '../../ui/menu';
import { Text } from '../../ui/text';
import { useClubQuery } from '../club';
import { Attendees } from './attendees';
import { SessionButtons } from './session-buttons';
import { SessionFacts } from './session-facts';
import { SessionGone } from './session-gone';
import { KindTag, StandingTag } from './session-tags';
import { StatusOffer } from './status-offer';
import { useDeleteSession } from './use-delete-session';

export function SessionScreen(): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useClubQuery(sessionDetail, id);
  if (!detail) return detail === null ? <SessionGone /> : null;
  return <OpenSession detail={detail} />;
}

function OpenSession({ detail }: { detail: SessionDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isWide = useIsWide();
  const { session, standing } = detail;
  const { id } = session;
  const { remove, dialog } = useDeleteSession(session);

  const actions = (
    <>
      <IconButton label={t('common.edit')} icon={Pencil} onPress={() => router.push(`/sessions/${id}/edit`)} />
      <Menu
        label={t('common.more')}
        items={[{ label: t('sessions.delete'), icon: Trash, danger: true, onPress: remove }]}
      />
    </>
  );
  const footer = (
    <Button
      label={t('sessions.takeAttendance')}
      icon={ListChecks}
      style={isWide && styles.wideAction}
      onPress={() => router.push(`/sessions/${id}/roll`)}
    />
  );

  return (
    <Screen title={session.title} back="/" width="spread" actions={actions} footer={footer}>
      <SideBySide
        first={
          <>
            <Column gap="md">
              <Row wrap>
                <KindTag kind={session.kind} />
                <StandingTag standing={standing} />
                <Text variant="figure" style={styles.count}>
                  {t('sessions.present', { count: detail.count })}
                </Text>
              </Row>
              <StatusOffer session={session} count={detail.count} />
              <SessionButtons session={session} />
            </Column>
            <SessionFacts detail={detail} />
          </>
        }
        second={<Attendees detail={detail} />}
      />
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ count: { marginLeft: 'auto' }, wideAction: { alignSelf: 'flex-end' } });
