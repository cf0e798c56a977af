import type { BackupFiles } from '@/services/device/backupFiles';

export const browserBackupFiles: BackupFiles = {};
