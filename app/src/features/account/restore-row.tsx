import { restoreOnDevice } from '@rollbook/client/backup/restore-on-device';
import { requireBackupSize } from '@rollbook/core/backup/read';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../i18n/use-problem-text';
import { pickFile } from '../../platform/files';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useToast } from '../../ui/feedback/toast';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { useDevice } from './device-context';

type Course = { progress: number } | { failure: string };

export function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const problemText = useProblemText();
  const [course, setCourse] = useState<Course>();
  const isBusy = !!course && 'progress' in course;
  const close = (): void => setCourse(undefined);

  async function restore(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      requireBackupSize(file.size);
      setCourse({ progress: 0 });
      await restoreOnDevice(device, await file.bytes(), {
        copyName: (name) => t('backup.restore.copyName', { name }),
        onProgress: (progress) => setCourse({ progress }),
      });
      close();
      toast(t('backup.restore.done'));
    } catch (error) {
      setCourse({ failure: problemText(error) });
    }
  }

  return (
    <>
      <ListRow
        icon={FolderOpen}
        title={t(isBusy ? 'backup.restore.busy' : 'backup.restore.label')}
        chevron
        onPress={() => isBusy || restore()}
      />
      {isBusy && <ProgressBar label={t('backup.restore.busy')} progress={course.progress || undefined} />}
      {course && 'failure' in course && (
        <Dialog
          title={t('backup.restore.failed')}
          onClose={close}
          actions={<Button label={t('common.done')} onPress={close} />}
        >
          <Text>{course.failure}</Text>
          <Text tone="muted">{t('backup.restore.unchanged')}</Text>
        </Dialog>
      )}
    </>
  );
}
