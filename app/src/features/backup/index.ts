export { BackupReminder } from './backup-reminder';
export { BackupRow } from './backup-row';
export { useBackup } from './use-backup';
