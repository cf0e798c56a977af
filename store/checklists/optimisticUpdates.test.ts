import { addListener, isFulfilled } from '@reduxjs/toolkit';
import { getTotalPoints } from '@/storage/points';
import { scoreApi } from '@/store/scoreEndpoints';
import { insertChecklist } from '@/testing/checklists';
import { createSignedInStore } from '@/testing/store';
import { checklistApi } from './checklistEndpoints';
import { setTaskDone } from './optimisticUpdates';

const toggleSequence = Array.from({ length: 40 }, (_, index) => index % 2 === 1);

describe('toggling the last task of a finished routine', () => {
  it('alternates between 10 and 45 points', async () => {
    const { store, database } = await createSignedInStore();
    const { tasks } = await insertChecklist(database, { source: 'routine', taskCount: 3, doneCount: 3 });

    const totals = [];
    for (const isDone of toggleSequence) {
      await store.dispatch(setTaskDone(tasks[2], isDone));
      totals.push(await getTotalPoints(database));
    }

    expect(totals).toEqual(toggleSequence.map((isDone) => (isDone ? 45 : 10)));
  });

  it('ends at 45 points when the toggles overlap', async () => {
    const { store, database } = await createSignedInStore();
    const { tasks } = await insertChecklist(database, { source: 'routine', taskCount: 3, doneCount: 3 });

    await Promise.all(toggleSequence.map((isDone) => store.dispatch(setTaskDone(tasks[2], isDone))));

    expect(await getTotalPoints(database)).toBe(45);
  });
});

it('refetches the score before the checklists when a task is done', async () => {
  const { store, database } = await createSignedInStore();
  const { tasks } = await insertChecklist(database);
  await store.dispatch(checklistApi.endpoints.getTodayChecklists.initiate('2027-01-11'));
  await store.dispatch(scoreApi.endpoints.getScore.initiate('2027-01-11'));
  const endpointNames = [];
  store.dispatch(
    addListener({
      matcher: isFulfilled,
      effect: ({ meta }) => void endpointNames.push(meta.arg.endpointName),
    }),
  );

  await store.dispatch(setTaskDone(tasks[0], true));
  await jest.advanceTimersByTimeAsync(100);

  expect(endpointNames).toEqual(['setTaskDone', 'getScore', 'getTodayChecklists']);
});
