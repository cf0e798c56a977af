import { insertChecklist } from '@/testing/checklists';
import { createTestDatabase } from '@/testing/database';
import { insertRoutine, insertRun, listOccurrences } from '@/testing/routines';
import { now } from '@/testing/time';
import { deleteChecklist } from './checklists';
import type { Database } from './database';
import { addPlanEntry, deleteOccurrence, restoreOccurrence, updateOccurrence } from './plan';
import { getPlanTargets } from './planQueries';
import { planEntries } from './schema';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const NEXT_MONDAY = '2027-01-18';

let database: Database;
beforeEach(async () => {
  database = await createTestDatabase();
});

async function insertMondayOccurrence(repeatDays = [1]) {
  await insertRoutine(database, { repeatDays });
  const [occurrence] = await listOccurrences(database, MONDAY);
  return occurrence;
}

describe('occurrences', () => {
  it('follow from repeat days without a stored entry', async () => {
    const routineId = await insertRoutine(database, { repeatDays: [1] });

    expect(await listOccurrences(database, NEXT_MONDAY)).toMatchObject([
      { refId: routineId, hasEntry: false },
    ]);
  });

  it('do not carry over to the next day when missed', async () => {
    await insertRoutine(database, { repeatDays: [1] });

    expect(await listOccurrences(database, TUESDAY)).toEqual([]);
  });

  it('are ordered by reminder time, with untimed ones last', async () => {
    for (const reminderTime of [null, '18:00', '07:30']) await insertRoutine(database, { reminderTime });

    const occurrences = await listOccurrences(database, MONDAY);

    expect(occurrences.map(({ routine }) => routine.reminderTime)).toEqual(['07:30', '18:00', null]);
  });

  it('include a routine that was finished without being planned', async () => {
    const checklist = await insertRun(database, await insertRoutine(database, { repeatDays: [] }));

    expect(await listOccurrences(database, MONDAY)).toMatchObject([{ checklist }]);
  });
});

describe('addPlanEntry', () => {
  it('merges with the repeat of the same routine and date', async () => {
    const refId = await insertRoutine(database, { repeatDays: [1] });

    await addPlanEntry(database, { kind: 'routine', refId, date: MONDAY, note: 'Early' });

    expect(await listOccurrences(database, MONDAY)).toMatchObject([{ isRepeat: true, note: 'Early' }]);
  });

  it('keeps one entry and its note when a checklist is added twice', async () => {
    const { id: refId } = await insertChecklist(database);
    await addPlanEntry(database, { kind: 'checklist', refId, date: TUESDAY, note: 'Early' });

    await addPlanEntry(database, { kind: 'checklist', refId, date: TUESDAY, note: '' });

    expect(await database.select().from(planEntries)).toMatchObject([{ checklistId: refId, note: 'Early' }]);
  });

  it('stores an entry that is deleted with its checklist', async () => {
    const { id: refId } = await insertChecklist(database);
    await addPlanEntry(database, { kind: 'checklist', refId, date: TUESDAY, note: '' });

    await deleteChecklist(database, refId);

    expect(await database.select().from(planEntries)).toEqual([]);
  });
});

describe('deleteOccurrence', () => {
  it('skips a repeat on its date only', async () => {
    await deleteOccurrence(database, await insertMondayOccurrence());

    expect(await listOccurrences(database, MONDAY)).toHaveLength(0);
    expect(await listOccurrences(database, NEXT_MONDAY)).toHaveLength(1);
  });

  it('removes an entry together with the repeat that it merged with', async () => {
    await addPlanEntry(database, await insertMondayOccurrence());
    const [mergedOccurrence] = await listOccurrences(database, MONDAY);

    await deleteOccurrence(database, mergedOccurrence);

    expect(await listOccurrences(database, MONDAY)).toEqual([]);
  });
});

describe('restoreOccurrence', () => {
  it('restores a repeat without storing an entry', async () => {
    const occurrence = await insertMondayOccurrence();
    await deleteOccurrence(database, occurrence);

    await restoreOccurrence(database, occurrence, now);

    expect(await listOccurrences(database, MONDAY)).toMatchObject([{ isRepeat: true, hasEntry: false }]);
  });

  it('restores the note of an entry', async () => {
    const refId = await insertRoutine(database, { repeatDays: [] });
    await addPlanEntry(database, { kind: 'routine', refId, date: TUESDAY, note: 'Early' });
    const [occurrence] = await listOccurrences(database, TUESDAY);
    await deleteOccurrence(database, occurrence);

    await restoreOccurrence(database, occurrence, now);

    expect(await listOccurrences(database, TUESDAY)).toMatchObject([{ note: 'Early' }]);
  });
});

describe('updateOccurrence', () => {
  it('moves a repeat to another date', async () => {
    await updateOccurrence(database, { occurrence: await insertMondayOccurrence(), date: TUESDAY, note: '' });

    expect(await listOccurrences(database, MONDAY)).toHaveLength(0);
    expect(await listOccurrences(database, TUESDAY)).toHaveLength(1);
  });

  it('merges with a repeat on the new date', async () => {
    const occurrence = await insertMondayOccurrence([1, 2]);

    await updateOccurrence(database, { occurrence, date: TUESDAY, note: '' });

    expect(await listOccurrences(database, TUESDAY)).toHaveLength(1);
  });

  it('clears a note', async () => {
    await addPlanEntry(database, { ...(await insertMondayOccurrence()), note: 'Early' });
    const [occurrence] = await listOccurrences(database, MONDAY);

    await updateOccurrence(database, { occurrence, date: MONDAY, note: '' });

    expect(await listOccurrences(database, MONDAY)).toMatchObject([{ note: '' }]);
  });
});

describe('getPlanTargets', () => {
  it('omits completed checklists', async () => {
    await insertChecklist(database, { title: 'Completed', taskCount: 1, doneCount: 1 });
    await insertChecklist(database, { title: 'Open' });

    expect((await getPlanTargets(database)).checklists).toMatchObject([{ title: 'Open' }]);
  });
});
