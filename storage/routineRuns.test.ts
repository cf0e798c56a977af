import { createTestDatabase } from '@/testing/database';
import { insertRoutine, insertRun, listOccurrences } from '@/testing/routines';
import { now, parseLogicalTime } from '@/testing/time';
import { getChecklist } from './checklistQueries';
import { deleteChecklist, renameChecklist } from './checklists';
import type { Database } from './database';
import { addPlanEntry, deleteOccurrence, restoreOccurrence, updateOccurrence } from './plan';
import { deleteRoutine, startRoutine } from './routines';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const tuesdayNoon = parseLogicalTime(`${TUESDAY}T12:00`);

let database: Database;
let routineId: string;
beforeEach(async () => {
  database = await createTestDatabase();
  routineId = await insertRoutine(database, { repeatDays: [1] });
});

async function startMondayOccurrence(doneCount: number) {
  await insertRun(database, routineId, { doneCount });
  const [occurrence] = await listOccurrences(database, MONDAY);
  return occurrence;
}

describe('updating a started occurrence', () => {
  it('moves its run to the new date', async () => {
    const occurrence = await startMondayOccurrence(1);

    await updateOccurrence(database, { occurrence, date: TUESDAY, note: '' });

    expect(await listOccurrences(database, TUESDAY)).toMatchObject([{ checklist: occurrence.checklist }]);
  });

  it('keeps a run that the new date already has', async () => {
    const occurrence = await startMondayOccurrence(1);
    const tuesdayRun = await insertRun(database, routineId, { doneCount: 2, time: tuesdayNoon });

    await updateOccurrence(database, { occurrence, date: TUESDAY, note: '' });

    expect(await listOccurrences(database, TUESDAY)).toMatchObject([{ checklist: tuesdayRun }]);
  });

  it('keeps a run with no task done when only the note changes', async () => {
    const occurrence = await startMondayOccurrence(0);

    await updateOccurrence(database, { occurrence, date: MONDAY, note: 'Early' });

    expect(await listOccurrences(database, MONDAY)).toEqual([{ ...occurrence, note: 'Early' }]);
  });
});

describe('deleting a started occurrence', () => {
  it('deletes a run with no task done', async () => {
    const occurrence = await startMondayOccurrence(0);

    await deleteOccurrence(database, occurrence);

    expect(await getChecklist(database, occurrence.checklist.id)).toBeNull();
  });

  it('keeps the checklist of a run with a task done', async () => {
    const occurrence = await startMondayOccurrence(1);

    await deleteOccurrence(database, occurrence);

    expect(await getChecklist(database, occurrence.checklist.id)).toEqual(occurrence.checklist);
  });

  it('removes a run that was never planned from the plan', async () => {
    await insertRun(database, routineId, { doneCount: 1, time: tuesdayNoon });
    const [occurrence] = await listOccurrences(database, TUESDAY);

    await deleteOccurrence(database, occurrence);

    expect(await listOccurrences(database, TUESDAY)).toEqual([]);
  });
});

describe('restoring a started occurrence', () => {
  it('recreates the deleted run with its own content', async () => {
    const { id: checklistId } = await insertRun(database, routineId, { doneCount: 0 });
    await renameChecklist(database, { checklistId, title: 'Guest bathroom' }, now);
    const [occurrence] = await listOccurrences(database, MONDAY);
    await deleteOccurrence(database, occurrence);

    await restoreOccurrence(database, occurrence, now);

    expect(await listOccurrences(database, MONDAY)).toMatchObject([
      { checklist: { title: 'Guest bathroom' } },
    ]);
  });

  it('does nothing after the routine is deleted', async () => {
    const occurrence = await startMondayOccurrence(0);
    await deleteOccurrence(database, occurrence);
    await deleteRoutine(database, routineId, now);

    await restoreOccurrence(database, occurrence, now);

    expect(await listOccurrences(database, MONDAY)).toEqual([]);
  });
});

describe('deleting the checklist of a run', () => {
  it('does not make a finished repeat due again', async () => {
    const { id } = await insertRun(database, routineId);

    await deleteChecklist(database, id);

    expect(await listOccurrences(database, MONDAY)).toEqual([]);
  });

  it('does not make a finished plan entry due again', async () => {
    await addPlanEntry(database, { kind: 'routine', refId: routineId, date: TUESDAY, note: '' });
    const { id } = await insertRun(database, routineId, { time: tuesdayNoon });

    await deleteChecklist(database, id);

    expect(await listOccurrences(database, TUESDAY)).toEqual([]);
  });

  it('leaves an unfinished repeat due', async () => {
    const { id } = await insertRun(database, routineId, { doneCount: 1 });

    await deleteChecklist(database, id);

    expect(await listOccurrences(database, MONDAY)).toMatchObject([{ checklist: null }]);
  });
});

it('opens today’s run when earliestDate has passed', async () => {
  const { id } = await insertRun(database, routineId, { doneCount: 0, time: tuesdayNoon });

  expect(await startRoutine(database, { routineId, earliestDate: MONDAY }, tuesdayNoon)).toBe(id);
});
