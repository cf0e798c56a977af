import { desc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { LogicalTime } from '@/types/calendar';
import type { TaskContent } from '@/types/checklist';
import type { ScanWithRoom, TimeBudget } from '@/types/scan';
import { createChecklist } from './checklists';
import type { Database } from './database';
import { findOrCreateRoom } from './rooms';
import { createId, requireRow } from './rows';
import { rooms, roomScans } from './schema';

export interface NewScan {
  roomName: string;
  timeBudgetMin: TimeBudget;
  photoUri: string;
}

export interface ScanCompletion {
  scanId: string;
  tasks: TaskContent[];
}

export interface ScanFailure {
  scanId: string;
  errorText: string;
  needsNewPhoto: boolean;
}

function listScans(database: Database, condition: SQL): Promise<ScanWithRoom[]> {
  return database
    .select({ ...getTableColumns(roomScans), roomName: rooms.name })
    .from(roomScans)
    .innerJoin(rooms, eq(rooms.id, roomScans.roomId))
    .where(condition)
    .orderBy(desc(roomScans.createdAt));
}

export async function getScan(database: Database, scanId: string): Promise<ScanWithRoom | null> {
  const [scan] = await listScans(database, eq(roomScans.id, scanId));
  return scan ?? null;
}

export function listUnfinishedScans(database: Database): Promise<ScanWithRoom[]> {
  return listScans(database, inArray(roomScans.status, ['pending', 'failed']));
}

/** Returns the new scan's id. */
export async function createPendingScan(
  database: Database,
  { roomName, timeBudgetMin, photoUri }: NewScan,
  now: LogicalTime,
): Promise<string> {
  const id = createId();
  const roomId = await findOrCreateRoom(database, roomName, now);
  await database
    .insert(roomScans)
    .values({ id, roomId, timeBudgetMin, photoUri, status: 'pending', createdAt: now.timestamp });
  return id;
}

/** Marks the scan done, and returns the id of its new checklist. */
export async function completeScan(
  database: Database,
  { scanId, tasks }: ScanCompletion,
  now: LogicalTime,
): Promise<string> {
  const isScan = eq(roomScans.id, scanId);
  const { roomId, roomName } = requireRow(await listScans(database, isScan), `scan ${scanId}`);
  await database.update(roomScans).set({ status: 'done', errorText: null }).where(isScan);
  return createChecklist(database, { source: 'scan', scanId, roomId, title: roomName, tasks }, now);
}

export async function markScanFailed(database: Database, { scanId, ...fields }: ScanFailure): Promise<void> {
  await database
    .update(roomScans)
    .set({ ...fields, status: 'failed' })
    .where(eq(roomScans.id, scanId));
}
