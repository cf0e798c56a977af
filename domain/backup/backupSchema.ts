// A released format, written out rather than derived from the tables. See docs/backup-format.md.
import { z } from 'zod';
import { recordsSchema, timeBudgetSchema } from './recordsSchema';
import { hasNoDuplicates, textSchema, timestampSchema } from './valueSchemas';

export const BACKUP_FORMAT = 'roomglint-backup';
export const BACKUP_VERSION = 1;

/** Omits AI consent, which the user gives on each phone, and the state of an open camera. */
export const backupSettingsSchema = z.object({
  remindersOn: z.boolean(),
  dayStartHour: z.int().min(0).max(23),
  occupants: z.array(z.enum(['cat', 'dog', 'bird', 'fish', 'youngChild'])).refine(hasNoDuplicates),
  poisonHelpRegion: textSchema.nullable(),
  lastRoomName: textSchema,
  lastTimeBudgetMin: timeBudgetSchema,
});

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  settings: backupSettingsSchema,
  records: recordsSchema,
});

export type Backup = z.infer<typeof backupSchema>;
