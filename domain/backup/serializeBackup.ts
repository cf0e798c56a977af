import { toIsoDate } from '@/domain/calendar/isoDate';
import type { Settings } from '@/domain/settings';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSettingsSchema, type Backup } from './backupSchema';
import type { BackupRecords } from './recordsSchema';

export function getBackupFileName(now: Date): string {
  return `${BACKUP_FORMAT}-${toIsoDate(now)}.json`;
}

export function serializeBackup(records: BackupRecords, settings: Settings, now: Date): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.getTime(),
    // Parsing drops the settings that stay on the phone.
    settings: backupSettingsSchema.parse(settings),
    records,
  };
  return JSON.stringify(backup);
}
