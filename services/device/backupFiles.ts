export interface BackupFiles {
  placeholder?: never;
}

export const backupFiles: BackupFiles = {};
