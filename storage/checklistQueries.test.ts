import { insertChecklist } from '@/testing/checklists';
import { createTestDatabase } from '@/testing/database';
import { now, parseLogicalTime } from '@/testing/time';
import { getTodayChecklists, listEarlierChecklists } from './checklistQueries';
import type { Database } from './database';
import { PAGE_SIZE } from './paging';
import { setTaskDone } from './tasks';

const lastWeek = parseLogicalTime('2027-01-04T12:00');

let database: Database;
beforeEach(async () => {
  database = await createTestDatabase();
});

describe('getTodayChecklists', () => {
  it('lists an open checklist that was active two days ago', async () => {
    await insertChecklist(database, { time: parseLogicalTime('2027-01-09T12:00') });

    expect((await getTodayChecklists(database, '2027-01-11')).checklists).toHaveLength(1);
  });

  it('counts a checklist that was inactive for three days as earlier', async () => {
    await insertChecklist(database, { time: parseLogicalTime('2027-01-08T12:00') });

    expect(await getTodayChecklists(database, '2027-01-11')).toEqual({ checklists: [], earlierCount: 1 });
  });

  it('lists an earlier checklist again after a task is done', async () => {
    const { tasks } = await insertChecklist(database, { time: lastWeek });

    await setTaskDone(database, { taskId: tasks[0].id, isDone: true }, now);

    expect((await getTodayChecklists(database, now.date)).checklists).toHaveLength(1);
  });

  it.each([
    ['2027-01-11', 1],
    ['2027-01-12', 0],
  ])('on %s lists %i checklists completed on 11 January', async (today, expectedCount) => {
    await insertChecklist(database, {
      taskCount: 1,
      doneCount: 1,
      time: parseLogicalTime('2027-01-11T12:00'),
    });

    expect((await getTodayChecklists(database, today)).checklists).toHaveLength(expectedCount);
  });
});

describe('listEarlierChecklists', () => {
  it('returns the remainder on the second page', async () => {
    for (let index = 0; index <= PAGE_SIZE; index += 1) await insertChecklist(database, { time: lastWeek });

    expect(await listEarlierChecklists(database, now.date, 1)).toHaveLength(1);
  });
});
