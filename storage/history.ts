import { desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type {
  HistoryEntry,
  HistoryFilter,
  HistoryKey,
  ProductHistoryEntry,
  ScanHistoryEntry,
} from '@/types/history';
import { listChecklists } from './checklistQueries';
import type { Database } from './database';
import { PAGE_SIZE } from './paging';
import { checklists, productChecks, rooms, roomScans } from './schema';

/** The key of the previous page's last entry, or null for the first page. */
export type HistoryCursor = HistoryKey | null;

/** Seeks in the table's (createdAt, id) index, so that a page costs the same at any depth. */
function buildCursorCondition(
  table: typeof roomScans | typeof productChecks,
  cursor: HistoryCursor,
): SQL | undefined {
  return cursor ? sql`(${table.createdAt}, ${table.id}) < (${cursor.createdAt}, ${cursor.id})` : undefined;
}

/** Matches the ORDER BY of both queries. `localeCompare` would not: SQLite compares ids bytewise. */
function compareNewestFirst(first: HistoryKey, second: HistoryKey): number {
  return second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1);
}

async function listScanEntries(database: Database, cursor: HistoryCursor): Promise<ScanHistoryEntry[]> {
  const scans = await database
    .select({ ...getTableColumns(roomScans), roomName: rooms.name })
    .from(roomScans)
    .innerJoin(rooms, eq(rooms.id, roomScans.roomId))
    .where(buildCursorCondition(roomScans, cursor))
    .orderBy(desc(roomScans.createdAt), desc(roomScans.id))
    .limit(PAGE_SIZE);
  const scanIds = scans.map((scan) => scan.id);
  const scanChecklists = await listChecklists(database, inArray(checklists.scanId, scanIds));
  return scans.map((scan) => ({
    ...scan,
    kind: 'scan',
    checklist: scanChecklists.find((checklist) => checklist.scanId === scan.id) ?? null,
  }));
}

async function listProductEntries(database: Database, cursor: HistoryCursor): Promise<ProductHistoryEntry[]> {
  const checks = await database
    .select()
    .from(productChecks)
    .where(buildCursorCondition(productChecks, cursor))
    .orderBy(desc(productChecks.createdAt), desc(productChecks.id))
    .limit(PAGE_SIZE);
  return checks.map((check) => ({ ...check, kind: 'product' }));
}

/** Returns the page of scans and saved product checks that follows `cursor`, newest first. */
export async function listHistory(
  database: Database,
  filter: HistoryFilter,
  cursor: HistoryCursor,
): Promise<HistoryEntry[]> {
  const scanEntries = filter === 'products' ? [] : await listScanEntries(database, cursor);
  const productEntries = filter === 'rooms' ? [] : await listProductEntries(database, cursor);
  return [...scanEntries, ...productEntries].sort(compareNewestFirst).slice(0, PAGE_SIZE);
}

/** Returns undefined when `page` is the last one. */
export function getNextCursor(page: HistoryEntry[]): HistoryKey | undefined {
  const lastEntry = page[PAGE_SIZE - 1];
  return lastEntry && { createdAt: lastEntry.createdAt, id: lastEntry.id };
}
