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
import { space } from '../../ui/theme/tokens';
import { useDevice } from './device-context';

type Course = { progress: number } | { failure: string };

export function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const problemText = useProblemText();
  const [course, setCourse] = useState<Course>();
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
      <ListRow icon={FolderOpen} title={t('backup.restore.label')} chevron onPress={restore} />
      {course && <CourseDialog course={course} onClose={close} />}
    </>
  );
}

function CourseDialog({ course, onClose }: { course: Course; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  if ('progress' in course) {
    return (
      <Dialog title={t('backup.restore.busy')} onClose={() => {}}>
        <ProgressBar label={t('backup.restore.busy')} progress={course.progress || undefined} />
        <Text tone="muted" style={{ marginBottom: space.sm }}>
          {t('backup.restore.stay')}
        </Text>
      </Dialog>
    );
  }
  const done = <Button label={t('common.done')} onPress={onClose} />;
  return (
    <Dialog title={t('backup.restore.failed')} onClose={onClose} actions={done}>
      <Text>{course.failure}</Text>
      <Text tone="muted">{t('backup.restore.unchanged')}</Text>
    </Dialog>
  );
}
