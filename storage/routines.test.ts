import { buildTask } from '@/testing/checklists';
import { createTestDatabase } from '@/testing/database';
import { buildRoutine, insertRoutine, insertRun, listOccurrences } from '@/testing/routines';
import { now, parseLogicalTime } from '@/testing/time';
import { getChecklist } from './checklistQueries';
import { deleteChecklist } from './checklists';
import type { Database } from './database';
import { addPlanEntry } from './plan';
import { getTotalPoints } from './points';
import { deleteRoutine, getRoutine, startRoutine, updateRoutine } from './routines';
import { members, planEntries, routineRuns } from './schema';

let database: Database;
beforeEach(async () => {
  database = await createTestDatabase();
});

describe('startRoutine', () => {
  it('copies the detail, minutes and assignee of each task', async () => {
    await database.insert(members).values({ id: 'sam', name: 'Sam' });
    const task = { title: 'Mop', detail: 'Warm water', estMinutes: 7, memberId: 'sam' };
    const routineId = await insertRoutine(database, { tasks: [task] });

    const checklistId = await startRoutine(database, { routineId }, now);

    expect(await getChecklist(database, checklistId)).toMatchObject({ source: 'routine', tasks: [task] });
  });

  it('reopens the run of the same logical date', async () => {
    const routineId = await insertRoutine(database);
    const checklistId = await startRoutine(database, { routineId }, parseLogicalTime('2027-01-11T12:00'));

    expect(await startRoutine(database, { routineId }, parseLogicalTime('2027-01-12T01:30'))).toBe(
      checklistId,
    );
  });

  it('creates another run on the next logical date', async () => {
    const routineId = await insertRoutine(database);
    await startRoutine(database, { routineId }, parseLogicalTime('2027-01-11T12:00'));

    await startRoutine(database, { routineId }, parseLogicalTime('2027-01-12T04:00'));

    expect(await database.select().from(routineRuns)).toMatchObject([
      { date: '2027-01-11' },
      { date: '2027-01-12' },
    ]);
  });

  it('returns null for an unknown routineId', async () => {
    expect(await startRoutine(database, { routineId: 'unknown' }, now)).toBeNull();
  });
});

describe('updateRoutine', () => {
  const content = buildRoutine({
    name: 'Floors',
    tasks: [buildTask({ title: 'Sweep' }), buildTask({ title: 'Mop' })],
  });

  it('replaces the fields and tasks', async () => {
    const routineId = await insertRoutine(database);

    await updateRoutine(database, { routineId, content });

    expect(await getRoutine(database, routineId)).toMatchObject(content);
  });

  it('leaves an existing run unchanged', async () => {
    const routineId = await insertRoutine(database);
    const checklist = await insertRun(database, routineId, { doneCount: 1 });

    await updateRoutine(database, { routineId, content });

    expect(await getChecklist(database, checklist.id)).toEqual(checklist);
  });
});

describe('deleteRoutine', () => {
  it('keeps the checklists and points of its runs', async () => {
    const routineId = await insertRoutine(database);
    const checklist = await insertRun(database, routineId);

    await deleteRoutine(database, routineId, now);

    expect(await getChecklist(database, checklist.id)).toEqual(checklist);
    expect(await getTotalPoints(database)).toBe(45);
  });

  it('removes its future plan entries', async () => {
    const routineId = await insertRoutine(database);
    await addPlanEntry(database, { kind: 'routine', refId: routineId, date: '2027-01-18', note: '' });

    await deleteRoutine(database, routineId, now);

    expect(await database.select().from(planEntries)).toEqual([]);
  });

  it('keeps a past run on the plan, with its note', async () => {
    const routineId = await insertRoutine(database);
    await addPlanEntry(database, { kind: 'routine', refId: routineId, date: '2027-01-11', note: 'Early' });
    const checklist = await insertRun(database, routineId);

    await deleteRoutine(database, routineId, parseLogicalTime('2027-01-13T12:00'));

    expect(await listOccurrences(database, '2027-01-11')).toMatchObject([
      { kind: 'checklist', checklist, note: 'Early' },
    ]);
  });
});

describe('foreign keys', () => {
  it('clear the assignee of a routine task when the member is deleted', async () => {
    await database.insert(members).values({ id: 'sam', name: 'Sam' });
    const routineId = await insertRoutine(database, { tasks: [buildTask({ memberId: 'sam' })] });

    await database.delete(members);

    expect((await getRoutine(database, routineId)).tasks).toMatchObject([{ memberId: null }]);
  });

  it('delete a run with its checklist', async () => {
    const checklist = await insertRun(database, await insertRoutine(database));

    await deleteChecklist(database, checklist.id);

    expect(await database.select().from(routineRuns)).toEqual([]);
  });
});
