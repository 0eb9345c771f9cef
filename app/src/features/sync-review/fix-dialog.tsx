import { listStudents } from '@rollbook/client/students/queries';
import { applyNotice, reassignNotice } from '@rollbook/client/sync/fixes';
import type { Fix, Review } from '@rollbook/client/sync/set-aside';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useProblemText } from '../../i18n/use-problem-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { useToast } from '../../ui/feedback/toast';
import { Input } from '../../ui/forms/input';
import { Select } from '../../ui/forms/select-field';
import { useOnce } from '../../ui/forms/use-once';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useClub, useClubQuery } from '../club';
import { useStudentName } from '../namesakes';
import { useRowWords } from '../sync';
import { useReviewWords } from './use-review-words';

export function FixDialog({ review, onClose }: { review: Review; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const router = useRouter();
  const toast = useToast();
  const problemText = useProblemText();
  const { describeRow } = useRowWords();
  const { title, reason, labelOf } = useReviewWords(review);
  const [failure, setFailure] = useState<string>();
  const { notice, row, current, fixes } = review;

  const saveAndClose = useOnce(async (save: () => Promise<void>) => {
    await save();
    onClose();
    toast(t('sync.fix.done'));
  });
  const finish = (save: () => Promise<void>): Promise<void> =>
    saveAndClose(save).catch((error: unknown) => setFailure(problemText(error)));
  const apply = (corrections?: Record<string, unknown>): Promise<void> =>
    finish(() => applyNotice(store, notice.id, corrections));

  function openRoll(): void {
    onClose();
    router.push(`/sessions/${row.id}/roll`);
  }

  function control(fix: Fix): ReactElement {
    const key = fix.kind;
    switch (fix.kind) {
      case 'apply':
        return <Button key={key} label={t('sync.fix.apply')} onPress={() => apply()} />;
      case 'openRoll':
        return <Button key={key} label={t('sync.fix.openRoll')} onPress={openRoll} />;
      case 'restoreParent':
        return (
          <Button
            key={key}
            label={t('sync.fix.restoreParent', { row: describeRow(fix.parent) })}
            onPress={() => apply()}
          />
        );
      case 'reassign':
        return <Reassign key={key} onSave={(studentId) => finish(() => reassignNotice(store, notice.id, studentId))} />;
      case 'leaveOut':
        return (
          <Button
            key={key}
            label={t('sync.fix.leaveOut', { label: labelOf(fix.field) })}
            onPress={() => apply({ [fix.field]: current?.row[fix.field] ?? null })}
          />
        );
      case 'correct':
        return (
          <Correct
            key={key}
            label={labelOf(fix.field)}
            text={String(row[fix.field] ?? '')}
            onSave={(text) => apply({ [fix.field]: text })}
          />
        );
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<Button kind="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      <Text tone="muted">{reason}</Text>
      {fixes.map(control)}
      {failure && <Banner tone="accent" message={failure} />}
    </Dialog>
  );
}

function Correct({ label, text, onSave }: { label: string; text: string; onSave(text: string): void }): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState(text);
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <Input multiline aria-label={label} value={value} onChangeText={setValue} />
      <Button label={t('sync.fix.save')} onPress={() => onSave(value)} />
    </Column>
  );
}

function Reassign({ onSave }: { onSave(studentId: string): void }): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const students = useClubQuery(listStudents, useFormat().locale) ?? [];
  const [studentId, setStudentId] = useState<string | null>(null);
  const label = t('sync.fix.reassign');
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <Select<string>
        value={studentId}
        options={students.map((student) => ({ value: student.id, label: nameOf(student) }))}
        aria={{ 'aria-label': label, 'aria-invalid': false }}
        onChange={setStudentId}
      />
      {studentId && <Button label={t('sync.fix.save')} onPress={() => onSave(studentId)} />}
    </Column>
  );
}
