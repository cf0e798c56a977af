import { setTaskDone } from '@/store/checklists/optimisticUpdates';
import { insertChecklist } from '@/testing/checklists';
import { insertRoutine, insertRun } from '@/testing/routines';
import { createSignedInStore } from '@/testing/store';
import { planApi } from './planEndpoints';

const range = { startDate: '2027-01-11', endDate: '2027-01-17' };
const { initiate, select } = planApi.endpoints.getPlanRecords;

async function loadPlanWithRun() {
  const { store, database, services } = await createSignedInStore();
  const run = await insertRun(database, await insertRoutine(database), { doneCount: 0 });
  const query = store.dispatch(initiate(range));
  await query;

  async function completeTask(task) {
    await store.dispatch(setTaskDone(task, true));
    await jest.advanceTimersByTimeAsync(100);
  }

  return {
    database,
    services,
    run,
    query,
    completeTask,
    getQueryState: () => select(range)(store.getState()),
  };
}

describe('getPlanRecords', () => {
  it('refetches after a task is done in a checklist on the plan', async () => {
    const { run, completeTask, getQueryState } = await loadPlanWithRun();

    await completeTask(run.tasks[0]);

    expect(getQueryState().data.checklists[0].tasks[0].done).toBe(true);
  });

  it('does not refetch after a task is done in another checklist', async () => {
    const { database, query, completeTask, getQueryState } = await loadPlanWithRun();
    const { tasks } = await insertChecklist(database);

    await completeTask(tasks[0]);

    expect(getQueryState().requestId).toBe(query.requestId);
  });

  it('refetches after a task is done when the previous refetch failed', async () => {
    const { services, run, query, completeTask, getQueryState } = await loadPlanWithRun();
    services.controls.database = 'failing';
    await query.refetch();
    services.controls.database = 'working';

    await completeTask(run.tasks[0]);

    expect(getQueryState().data.checklists[0].tasks[0].done).toBe(true);
  });
});
