import { deleteVisitor, makeStudent } from '@rollbook/client/visitors/actions';
import { findVisitor, type ListedVisitor } from '@rollbook/client/visitors/queries';
import { splitName } from '@rollbook/core/visitors/joining';
import { Redirect, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { useGoBack } from '../../ui/layout/use-go-back';
import { ListRow } from '../../ui/lists/list-row';
import { Menu } from '../../ui/menu';
import { useClub, useClubQuery } from '../club';
import { ContactDialog } from '../contact';
import { DetailsDialog } from './details-dialog';
import { VisitorHistory } from './visitor-history';
import { WhichStudentDialog } from './which-student-dialog';

const LIST = '/students/visitors';

export function VisitorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const visitor = useClubQuery(findVisitor, id);
  if (visitor === null) return <Redirect href={LIST} />;
  return visitor && <VisitorDetail visitor={visitor} />;
}

function VisitorDetail({ visitor }: { visitor: ListedVisitor }): ReactElement {
  const { t } = useTranslation();
  const { store, club } = useClub();
  const undoable = useUndoable();
  const goBack = useGoBack(LIST);
  const [dialog, setDialog] = useState<'contact' | 'details' | 'student'>();
  const close = (): void => setDialog(undefined);
  const { id, name, contact } = visitor;

  function finish(...[action, message]: Parameters<typeof undoable>): Promise<void> {
    close();
    goBack();
    return undoable(action, message);
  }
  const join = (): Promise<void> => finish(() => makeStudent(store, id), t('visitors.madeStudent', { name }));
  const remove = (): Promise<void> => finish(() => deleteVisitor(store, id), t('visitors.deleted', { name }));
  const moveTo = (studentId: string): Promise<void> =>
    finish(() => makeStudent(store, id, studentId), t('visitors.which.done', { name }));

  const menu = [
    { label: t('visitors.correct'), icon: Pencil, onPress: () => setDialog('details') },
    { label: t('visitors.delete'), icon: Trash, danger: true, onPress: remove },
  ];
  const footer = (
    <>
      <Button icon={UserPlus} label={t('visitors.makeStudent')} onPress={join} />
      <Button kind="quiet" label={t('visitors.alreadyStudent')} onPress={() => setDialog('student')} />
    </>
  );
  const message = {
    subject: club.name,
    text: t('visitors.message', { name: splitName(name).firstName, club: club.name }),
  };
  return (
    <Screen title={name} back={LIST} actions={<Menu label={t('common.more')} items={menu} />} footer={footer}>
      {visitor.namesakeId && <Banner tone="caution" message={t('visitors.namesake')} />}
      <Section>
        <ListRow
          icon={MessageCircle}
          title={t('visitors.contact')}
          subtitle={contact ?? t('visitors.noContact')}
          chevron
          onPress={() => setDialog('contact')}
        />
      </Section>
      <VisitorHistory visitor={visitor} />
      {dialog === 'contact' && (
        <ContactDialog
          title={t('visitors.contactTitle', { name })}
          {...{ name, contact, message }}
          onAddContact={() => setDialog('details')}
          onClose={close}
        />
      )}
      {dialog === 'details' && <DetailsDialog visitor={visitor} onClose={close} />}
      {dialog === 'student' && <WhichStudentDialog visitor={visitor} onChoose={moveTo} onClose={close} />}
    </Screen>
  );
}
