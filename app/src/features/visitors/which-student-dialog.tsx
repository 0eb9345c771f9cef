import { listStudents } from '@rollbook/client/students/queries';
import type { ListedVisitor } from '@rollbook/client/visitors/queries';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { Select } from '../../ui/forms/select-field';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useClubQuery } from '../club';
import { useStudentName } from '../namesakes';

interface Props {
  visitor: ListedVisitor;
  onChoose(studentId: string): void;
  onClose(): void;
}

export function WhichStudentDialog({ visitor, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const format = useFormat();
  const students = useClubQuery(listStudents, format.locale) ?? [];
  const [studentId, choose] = useState(visitor.namesakeId);
  const actions = (
    <>
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button
        label={t('visitors.which.confirm')}
        disabled={!studentId}
        onPress={() => studentId && onChoose(studentId)}
      />
    </>
  );
  return (
    <Dialog title={t('visitors.which.title', { name: visitor.name })} onClose={onClose} actions={actions}>
      <Text tone="muted">{t('visitors.which.intro')}</Text>
      <Column gap="xs">
        <Text variant="strong">{t('visitors.which.label')}</Text>
        <Select<string>
          aria={{ 'aria-label': t('visitors.which.label'), 'aria-invalid': false }}
          value={studentId}
          options={students.map((student) => ({
            value: student.id,
            label: t('identity.merge.joined', { name: nameOf(student, 'short'), day: format.day(student.joinedOn) }),
          }))}
          onChange={choose}
        />
      </Column>
    </Dialog>
  );
}
