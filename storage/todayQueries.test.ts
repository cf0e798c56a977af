import { WEEKDAYS } from '@/domain/calendar/week';
import { insertChecklist } from '@/testing/checklists';
import { createTestDatabase } from '@/testing/database';
import { insertRoutine, insertRun, listOccurrences } from '@/testing/routines';
import { now, parseLogicalTime } from '@/testing/time';
import type { Database } from './database';
import { PAGE_SIZE } from './paging';
import { addPlanEntry, deleteOccurrence } from './plan';
import { setTaskDone } from './tasks';
import { getTodayChecklists, listEarlierChecklists } from './todayQueries';

const FRIDAY = '2027-01-15';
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

  it('lists an inactive checklist that is planned for today, and does not count it as earlier', async () => {
    const checklist = await insertChecklist(database, { time: lastWeek });

    await addPlanEntry(database, { kind: 'checklist', refId: checklist.id, date: now.date, note: '' });

    expect(await getTodayChecklists(database, now.date)).toEqual({
      checklists: [checklist],
      earlierCount: 0,
    });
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

describe('unfinished runs from Monday to Thursday, on Friday', () => {
  async function insertUnfinishedRuns(repeatDays) {
    const routineId = await insertRoutine(database, { repeatDays });
    const runs = [];
    for (const day of [11, 12, 13, 14]) {
      const time = parseLogicalTime(`2027-01-${day}T12:00`);
      runs.push(await insertRun(database, routineId, { doneCount: 1, time }));
    }
    return runs;
  }

  it('are left out of Today when the routine has an occurrence', async () => {
    await insertUnfinishedRuns(WEEKDAYS);

    expect(await getTodayChecklists(database, FRIDAY)).toEqual({ checklists: [], earlierCount: 0 });
  });

  it('are left out of Earlier', async () => {
    await insertUnfinishedRuns(WEEKDAYS);

    expect(await listEarlierChecklists(database, FRIDAY, 0)).toEqual([]);
  });

  it('stay out of Today when the occurrence is skipped', async () => {
    await insertUnfinishedRuns(WEEKDAYS);
    const [occurrence] = await listOccurrences(database, FRIDAY);

    await deleteOccurrence(database, occurrence);

    expect((await getTodayChecklists(database, FRIDAY)).checklists).toEqual([]);
  });

  it('leave only the latest on Today when the routine has no occurrence', async () => {
    const runs = await insertUnfinishedRuns([1, 2, 3, 4]);

    expect(await getTodayChecklists(database, FRIDAY)).toEqual({ checklists: [runs[3]], earlierCount: 0 });
  });

  it('stay on the plan even if they were never planned', async () => {
    const runs = await insertUnfinishedRuns([]);

    expect(await listOccurrences(database, '2027-01-11')).toMatchObject([{ checklist: runs[0] }]);
  });
});
