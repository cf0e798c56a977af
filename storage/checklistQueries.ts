import { desc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { ChecklistWithTasks } from '@/types/checklist';
import type { Database } from './database';
import { PAGE_SIZE } from './paging';
import { checklists, roomScans, tasks } from './schema';

/** Returns the checklists that match `condition`, newest first; one page of them with a `pageIndex`. */
export async function listChecklists(
  database: Database,
  condition: SQL | undefined,
  pageIndex?: number,
): Promise<ChecklistWithTasks[]> {
  const query = database
    .select({ ...getTableColumns(checklists), photoUri: roomScans.photoUri })
    .from(checklists)
    .leftJoin(roomScans, eq(roomScans.id, checklists.scanId))
    .where(condition)
    .orderBy(desc(checklists.createdAt));
  const checklistRows = await (pageIndex === undefined
    ? query
    : query.limit(PAGE_SIZE).offset(pageIndex * PAGE_SIZE));
  const checklistIds = checklistRows.map((row) => row.id);
  const taskRows = await database
    .select()
    .from(tasks)
    .where(inArray(tasks.checklistId, checklistIds))
    .orderBy(tasks.position);
  return checklistRows.map((row) => ({
    ...row,
    tasks: taskRows.filter((task) => task.checklistId === row.id),
  }));
}

export async function getChecklist(
  database: Database,
  checklistId: string,
): Promise<ChecklistWithTasks | null> {
  const [checklist] = await listChecklists(database, eq(checklists.id, checklistId));
  return checklist ?? null;
}

export function listRoomChecklists(
  database: Database,
  roomId: string,
  pageIndex: number,
): Promise<ChecklistWithTasks[]> {
  return listChecklists(database, eq(checklists.roomId, roomId), pageIndex);
}
