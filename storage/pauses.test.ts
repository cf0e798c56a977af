import { WEEKDAYS } from '@/domain/calendar/week';
import { insertChecklist } from '@/testing/checklists';
import { createTestDatabase } from '@/testing/database';
import { insertRoutine, listOccurrences } from '@/testing/routines';
import { now, parseLogicalTime } from '@/testing/time';
import type { Database } from './database';
import { endPause, listPauses, startPause } from './pauses';
import { addPlanEntry, updateOccurrence } from './plan';
import { getScore } from './points';

describe('a pause from 12 to 15 January', () => {
  let database: Database;
  beforeEach(async () => {
    database = await createTestDatabase();
    await startPause(
      database,
      { startDate: '2027-01-12', endDate: '2027-01-15' },
      parseLogicalTime('2027-01-12T09:00'),
    );
  });

  it.each([
    ['2027-01-11', 1],
    ['2027-01-12', 0],
    ['2027-01-15', 0],
    ['2027-01-16', 1],
  ])('leaves %s with %d occurrences of a daily routine', async (date, expectedCount) => {
    await insertRoutine(database, { repeatDays: WEEKDAYS });

    expect(await listOccurrences(database, date)).toHaveLength(expectedCount);
  });

  it('keeps a stored entry on a paused day', async () => {
    const refId = await insertRoutine(database, { repeatDays: WEEKDAYS });

    await addPlanEntry(database, { kind: 'routine', refId, date: '2027-01-13', note: '' });

    expect(await listOccurrences(database, '2027-01-13')).toHaveLength(1);
  });

  it('joins the streak days on either side', async () => {
    for (const dateTime of ['2027-01-11T12:00', '2027-01-16T12:00']) {
      await insertChecklist(database, { doneCount: 1, time: parseLogicalTime(dateTime) });
    }

    expect((await getScore(database, '2027-01-16')).currentStreak).toBe(2);
  });

  it('keeps its past days when it is ended', async () => {
    await endPause(database, parseLogicalTime('2027-01-14T09:00'));

    expect(await listPauses(database)).toEqual([{ startDate: '2027-01-12', endDate: '2027-01-13' }]);
  });

  it('is deleted when it is ended on its first day', async () => {
    await endPause(database, parseLogicalTime('2027-01-12T18:00'));

    expect(await listPauses(database)).toEqual([]);
  });

  it('loses its remaining days to a new pause', async () => {
    const newPause = { startDate: '2027-01-13', endDate: '2027-01-14' };

    await startPause(database, newPause, parseLogicalTime('2027-01-13T09:00'));

    expect(await listPauses(database)).toEqual([
      { startDate: '2027-01-12', endDate: '2027-01-12' },
      newPause,
    ]);
  });
});

it('hides a repeat that has a note on a paused day', async () => {
  const database = await createTestDatabase();
  await insertRoutine(database, { repeatDays: WEEKDAYS });
  const [occurrence] = await listOccurrences(database, '2027-01-13');
  await updateOccurrence(database, { occurrence, date: occurrence.date, note: 'Buy bleach' });

  await startPause(database, { startDate: '2027-01-11', endDate: '2027-01-15' }, now);

  expect(await listOccurrences(database, '2027-01-13')).toEqual([]);
});
