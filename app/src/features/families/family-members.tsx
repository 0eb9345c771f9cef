import { joinFamily, leaveFamily } from '@rollbook/client/families/actions';
import type { FamilyAccount, NamedMember, Relative } from '@rollbook/client/families/queries';
import { standingOf } from '@rollbook/core/dues/standing';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../ui/buttons';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { useColors } from '../../ui/theme/use-colors';
import { useStandingText } from '../balance';
import { useClub } from '../club';
import { useStudentName } from '../namesakes';
import { RelativePicker } from './relative-picker';

function MemberRow({ member }: { member: NamedMember }): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const { store, today } = useClub();
  const router = useRouter();
  const undoable = useUndoable();
  const standingText = useStandingText();
  const { id, isArchived, ledger } = member;
  const name = nameOf(member);
  const standing = ledger && standingOf(ledger, today);
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <ListRow
          title={t(`payments.payer.${isArchived ? 'archived' : 'active'}`, { name })}
          subtitle={standing ? standingText(standing) : t('families.noPlan')}
          onPress={() => router.push(`/students/${id}`)}
        />
      </View>
      <View style={[styles.action, { borderColor: useColors().rule }]}>
        <IconButton
          label={t('families.remove', { name })}
          icon={UserMinus}
          tone="muted"
          onPress={() => undoable(() => leaveFamily(store, id), t('families.removed', { name }))}
        />
      </View>
    </View>
  );
}

export function FamilyMembers({ family: { id, payerName, members } }: { family: FamilyAccount }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const undoable = useUndoable();
  const [isAdding, setAdding] = useState(false);
  const [first] = members;
  function add(relative: Relative): void {
    setAdding(false);
    void undoable(() => joinFamily(store, relative.id, id), t('families.joined', { name: payerName }));
  }
  return (
    <Section
      title={t('families.members')}
      action={<Button kind="quiet" icon={Plus} label={t('families.addMember')} onPress={() => setAdding(true)} />}
    >
      {members.map((member) => (
        <MemberRow key={member.id} member={member} />
      ))}
      {isAdding && first && <RelativePicker studentId={first.id} onPick={add} onClose={() => setAdding(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  name: { flex: 1 },
  action: { justifyContent: 'center', borderBottomWidth: 1 },
});
