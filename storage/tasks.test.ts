import { buildTask, insertChecklist } from '@/testing/checklists';
import { createTestDatabase } from '@/testing/database';
import { now } from '@/testing/time';
import { getChecklist } from './checklistQueries';
import type { Database } from './database';
import { members } from './schema';
import { deleteTask, moveTask, restoreTask } from './tasks';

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

  it('restores the task unassigned when its member was removed', async () => {
    const { id, tasks } = await insertChecklist(database, { tasks: [buildTask({ memberId: 'sam' })] });
    const deletedTask = await deleteTask(database, { taskId: tasks[0].id }, now);
    await database.delete(members);

    await restoreTask(database, deletedTask, now);

    expect((await getChecklist(database, id)).tasks).toMatchObject([{ memberId: null }]);
  });
});
