import { getChecklist } from '@/storage/checklistQueries';
import type { Database } from '@/storage/database';
import { completeScan, createPendingScan } from '@/storage/scans';
import { setTaskDone } from '@/storage/tasks';
import { buildTask } from './checklists';
import { now } from './time';

/** Inserts a finished scan, and returns its checklist, which has one task named "Sweep". */
export async function insertScannedRoom(
  database: Database,
  { roomName = 'Kitchen', photoUri = 'before.jpg', isCleaned = true, time = now } = {},
) {
  const scanId = await createPendingScan(database, { roomName, timeBudgetMin: 10, photoUri }, time);
  const checklistId = await completeScan(database, { scanId, tasks: [buildTask({ title: 'Sweep' })] }, time);
  const checklist = (await getChecklist(database, checklistId))!;
  await setTaskDone(database, { taskId: checklist.tasks[0].id, isDone: isCleaned }, time);
  return checklist;
}
