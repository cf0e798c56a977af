import type { Backup } from '@/domain/backup/backupSchema';
import versionOneBackup from '@/domain/backup/fixtures/version-1.json';

/** Returns a copy of the version 1 fixture, which has a row in every table, 40 points and a streak of 2. */
export function buildBackup(): Backup {
  return JSON.parse(JSON.stringify(versionOneBackup));
}
