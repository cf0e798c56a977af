import { buildTask, insertChecklist } from '@/testing/checklists';
import { createTestDatabase } from '@/testing/database';
import { now, parseLogicalTime } from '@/testing/time';
import { getMinutesByDate } from './activity';
import { getChecklist } from './checklistQueries';
import { deleteChecklist } from './checklists';
import type { Database } from './database';
import { members } from './schema';
import { deleteTask, moveTask, restoreCompletion, restoreTask, setTaskDone } from './tasks';

let database: Database;
beforeEach(async () => {
  database = await createTestDatabase();
  await database.insert(members).values({ id: 'sam', name: 'Sam' });
});

async function listPositions(checklistId: string) {
  const { tasks } = await getChecklist(database, checklistId);
  return tasks.map((task) => `${task.position}: ${task.title}`);
}

describe('moveTask', () => {
  it.each([
    [0, 2, ['0: Task 2', '1: Task 3', '2: Task 1']],
    [2, 1, ['0: Task 1', '1: Task 3', '2: Task 2']],
  ])('moves index %i to index %i', async (fromIndex, toIndex, expected) => {
    const { id, tasks } = await insertChecklist(database);

    await moveTask(database, { taskId: tasks[fromIndex].id, toIndex }, now);

    expect(await listPositions(id)).toEqual(expected);
  });
});

describe('deleteTask', () => {
  it('keeps positions contiguous', async () => {
    const { id, tasks } = await insertChecklist(database);

    await deleteTask(database, { taskId: tasks[0].id }, now);

    expect(await listPositions(id)).toEqual(['0: Task 2', '1: Task 3']);
  });
});

describe('restoreTask', () => {
  it('restores the position and the assignee', async () => {
    const { id, tasks } = await insertChecklist(database, {
      tasks: [buildTask(), buildTask({ memberId: 'sam' }), buildTask()],
    });

    await restoreTask(database, await deleteTask(database, { taskId: tasks[1].id }, now), now);

    expect((await getChecklist(database, id)).tasks).toEqual(tasks);
  });

  it('does nothing when the checklist was deleted', async () => {
    const { id, tasks } = await insertChecklist(database);
    const deletedTask = await deleteTask(database, { taskId: tasks[0].id }, now);
    await deleteChecklist(database, id);

    await expect(restoreTask(database, deletedTask, now)).resolves.toBeUndefined();
  });

  it('restores the task unassigned when its member was removed', async () => {
    const { id, tasks } = await insertChecklist(database, { tasks: [buildTask({ memberId: 'sam' })] });
    const deletedTask = await deleteTask(database, { taskId: tasks[0].id }, now);
    await database.delete(members);

    await restoreTask(database, deletedTask, now);

    expect((await getChecklist(database, id)).tasks).toMatchObject([{ memberId: null }]);
  });
});

describe('restoreCompletion', () => {
  const saturday = parseLogicalTime('2027-01-09T12:00');
  const sunday = parseLogicalTime('2027-01-10T12:00');

  /** Completes one task on Saturday and the other on Sunday, and reopens the first on Monday. */
  async function reopenSaturdayTask() {
    const { id, tasks } = await insertChecklist(database, { taskCount: 2, doneCount: 1, time: saturday });
    await setTaskDone(database, { taskId: tasks[1].id, isDone: true }, sunday);
    const completionTime = await setTaskDone(database, { taskId: tasks[0].id, isDone: false }, now);
    return { checklistId: id, taskId: tasks[0].id, completionTime };
  }

  it('restores the completion times of the task and its checklist', async () => {
    const completion = await reopenSaturdayTask();

    await restoreCompletion(database, completion, now);

    expect(await getChecklist(database, completion.checklistId)).toMatchObject({
      completedAt: sunday.timestamp,
      tasks: [{ doneAt: saturday.timestamp }, { doneAt: sunday.timestamp }],
    });
  });

  it('restores the streak day of a task that was ticked again', async () => {
    const completion = await reopenSaturdayTask();
    await setTaskDone(database, { taskId: completion.taskId, isDone: true }, now);

    await restoreCompletion(database, completion, now);

    expect(await getMinutesByDate(database, [saturday.date, now.date])).toEqual({ [saturday.date]: 2 });
  });

  it('does nothing when the checklist was deleted', async () => {
    const completion = await reopenSaturdayTask();
    await deleteChecklist(database, completion.checklistId);

    await expect(restoreCompletion(database, completion, now)).resolves.toBeUndefined();
  });
});
