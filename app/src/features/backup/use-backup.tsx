import { noteBackup } from '@rollbook/client/backup/last-backup';
import { makeBackup } from '@rollbook/client/backup/make';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveFile } from '../../platform/files';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useToast } from '../../ui/feedback/toast';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useClub } from '../club';

/** `progressBar` is null except while the file is being made. */
export function useBackup(onMade?: () => void): { make(): Promise<void>; progressBar: ReactNode } {
  const { t } = useTranslation();
  const { store } = useClub();
  const attempt = useAttempt();
  const toast = useToast();
  const [progress, setProgress] = useState<number | null>(null);

  async function make(): Promise<void> {
    if (progress !== null) return;
    setProgress(0);
    await attempt(async () => {
      const { name, mimeType, bytes, mark } = await store.read((db) =>
        makeBackup(db, t('backup.fileName'), setProgress),
      );
      await saveFile(name, mimeType, bytes);
      await noteBackup(store, mark);
      toast(t('backup.made'));
      onMade?.();
    });
    setProgress(null);
  }

  const progressBar =
    progress === null ? null : <ProgressBar label={t('backup.making')} progress={progress || undefined} />;
  return { make, progressBar };
}
