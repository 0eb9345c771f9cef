import { mergeStudents } from '@rollbook/client/students/merge';
import { listStudents, lostWithStudent } from '@rollbook/client/students/queries';
import { foldText, fullName } from '@rollbook/core/students/names';
import type { Student } from '@rollbook/core/tables/tables';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Select } from '../../ui/forms/select-field';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useClub, useClubQuery } from '../club';
import { useStudentName } from '../namesakes';

function WhatMoves({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const history = useClubQuery(lostWithStudent, studentId);
  if (!history) return null;
  const sum = format.list(history.paid.map(({ amountMinor, currency }) => format.money(amountMinor, currency)));
  const paid = sum ? t('students.delete.paid', { sum }) : t('students.delete.nothingPaid');
  return <Text role="status">{t('identity.merge.moves', { count: history.visits, paid })}</Text>;
}

export function MergeDialog({ student, onClose }: { student: Student; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const format = useFormat();
  const { store } = useClub();
  const undoable = useUndoable();
  const name = fullName(student);
  const others = useClubQuery(listStudents, format.locale)?.filter(({ id }) => id !== student.id) ?? [];
  const [chosenId, choose] = useState<string>();
  const duplicateId = chosenId ?? others.find((other) => foldText(fullName(other)) === foldText(name))?.id;

  async function merge(id: string): Promise<void> {
    onClose();
    await undoable(() => mergeStudents(store, id, student.id), t('identity.merge.done', { name }));
  }

  return (
    <Dialog
      title={t('identity.merge.title', { name: nameOf(student, 'short') })}
      onClose={onClose}
      actions={
        <>
          <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            label={t('identity.merge.confirm')}
            disabled={!duplicateId}
            onPress={() => duplicateId && merge(duplicateId)}
          />
        </>
      }
    >
      <Text tone="muted">{t('identity.merge.intro', { name })}</Text>
      <Column gap="xs">
        <Text variant="strong">{t('identity.merge.duplicate')}</Text>
        <Select<string>
          aria={{ 'aria-label': t('identity.merge.duplicate'), 'aria-invalid': false }}
          value={duplicateId ?? null}
          options={others.map((other) => ({
            value: other.id,
            label: t('identity.merge.joined', { name: nameOf(other, 'short'), day: format.day(other.joinedOn) }),
          }))}
          onChange={choose}
        />
      </Column>
      {duplicateId && <WhatMoves studentId={duplicateId} />}
    </Dialog>
  );
}
