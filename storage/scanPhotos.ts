// These functions return the names of photo files that lost their record. The caller deletes the files
// after the commit.
import { eq, type SQL } from 'drizzle-orm';
import type { Database } from './database';
import { requireRow } from './rows';
import { roomScans } from './schema';

export async function deleteScans(database: Database, condition: SQL): Promise<string[]> {
  const deletedScans = await database.delete(roomScans).where(condition).returning();
  return deletedScans.flatMap((scan) => [scan.photoUri, scan.afterPhotoUri]).filter((name) => name !== null);
}

/** Keeps the scan's checklist. */
export function deleteScan(database: Database, scanId: string): Promise<string[]> {
  return deleteScans(database, eq(roomScans.id, scanId));
}

export interface AfterPhoto {
  scanId: string;
  afterPhotoUri: string;
}

export async function setAfterPhoto(
  database: Database,
  { scanId, afterPhotoUri }: AfterPhoto,
): Promise<string[]> {
  const isScan = eq(roomScans.id, scanId);
  const previous = requireRow(await database.select().from(roomScans).where(isScan), `scan ${scanId}`);
  await database.update(roomScans).set({ afterPhotoUri }).where(isScan);
  return previous.afterPhotoUri ? [previous.afterPhotoUri] : [];
}
