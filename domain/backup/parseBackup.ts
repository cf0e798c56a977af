import { z } from 'zod';
import { createFailure, createSuccess } from '@/domain/result';
import type { Result } from '@/types/result';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from './backupSchema';
import { findConstraintViolation } from './findConstraintViolation';

const formatSchema = backupSchema.pick({ format: true });
const newerVersionSchema = z.object({ version: z.int().gt(BACKUP_VERSION) });

function parseJson(bytes: Uint8Array): Result<unknown> {
  let text = '';
  try {
    // `stream` tolerates a file that ends inside a character, which is then reported as truncated.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
    return createSuccess(JSON.parse(text));
  } catch {
    const isTruncated = bytes.length === 0 || text.includes(`"${BACKUP_FORMAT}"`);
    return createFailure({ kind: isTruncated ? 'backupTruncated' : 'backupForeign' });
  }
}

/** Validates the content of a backup file. A failure names the first cause. */
export function parseBackup(bytes: Uint8Array): Result<Backup> {
  const json = parseJson(bytes);
  if (!json.ok) return json;
  if (!formatSchema.safeParse(json.value).success) return createFailure({ kind: 'backupForeign' });
  if (newerVersionSchema.safeParse(json.value).success) return createFailure({ kind: 'backupTooNew' });

  const { data: backup, error } = backupSchema.safeParse(json.value);
  if (error) {
    const path = z.core.toDotPath(error.issues[0]?.path ?? []);
    return createFailure({ kind: 'backupInvalid', problem: 'invalidValue', path });
  }
  const violation = findConstraintViolation(backup.records);
  return violation ? createFailure({ kind: 'backupInvalid', ...violation }) : createSuccess(backup);
}
