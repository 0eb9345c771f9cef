import type { DoorStudent, OpenClass } from '@rollbook/client/kiosk/queries';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { useDoorName } from './use-door-name';

interface Props {
  student: DoorStudent;
  classes: readonly OpenClass[];
  onChoose(session: OpenClass): void;
  onClose(): void;
}

/** Each student is asked, since a choice left by the one before would put them in the wrong class. */
export function ClassChoice({ student, classes, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useDoorName();
  const format = useFormat();
  return (
    <Dialog
      title={t('kiosk.whichClass', { name: nameOf(student) })}
      onClose={onClose}
      actions={<Button kind="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      {classes.map((session) => (
        <Button
          key={session.id}
          kind="secondary"
          label={t('kiosk.class', { title: session.title, time: format.span(session) })}
          icon={session.presentIds.includes(student.id) ? CircleCheck : undefined}
          style={styles.choice}
          onPress={() => onChoose(session)}
        />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({ choice: { minHeight: 72 } });
