import type { BackupFiles } from '@/services/device/backupFiles';

export function createFakeBackupFiles(): BackupFiles {
  return {};
}
