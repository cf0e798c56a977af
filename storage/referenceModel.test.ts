import fc from 'fast-check';
import { ChecklistModel } from '@/testing/checklistModel';
import { buildTask } from '@/testing/checklists';
import { createTestConnection } from '@/testing/database';
import { insertRoutine } from '@/testing/routines';
import { now } from '@/testing/time';
import { getChecklist } from './checklistQueries';
import { initializeDatabase } from './database';
import { getTotalPoints } from './points';
import { startRoutine } from './routines';
import { addTask, deleteTask, moveTask, restoreTask, setTaskDone } from './tasks';

const ROUTINE_BONUS_POINTS = 30;

const commandArbitrary = fc.record({
  kind: fc.constantFrom('check', 'check', 'check', 'uncheck', 'add', 'delete', 'undo', 'move', 'start'),
  routineIndex: fc.nat(1),
  firstNumber: fc.nat(100),
  secondNumber: fc.nat(100),
});

/** Applies the command to the model, and returns the database operation that should have the same effect. */
function applyCommand({ model, deletedTasks }, { kind, firstNumber, secondNumber }, newTitle) {
  if (kind === 'add') {
    model.addTask(newTitle);
    return (database, { id }) =>
      addTask(database, { checklistId: id, content: buildTask({ title: newTitle }) }, now);
  }
  if (kind === 'undo')
    return model.undoDeletion() && ((database) => restoreTask(database, deletedTasks.pop(), now));
  if (kind === 'start' || model.tasks.length === 0) return undefined;

  const index = firstNumber % model.tasks.length;
  if (kind === 'delete') {
    model.deleteTask(index);
    return async (database, { tasks }) =>
      deletedTasks.push(await deleteTask(database, { taskId: tasks[index].id }, now));
  }
  if (kind === 'move') {
    const toIndex = secondNumber % model.tasks.length;
    model.moveTask(index, toIndex);
    return (database, { tasks }) => moveTask(database, { taskId: tasks[index].id, toIndex }, now);
  }
  const isDone = kind === 'check';
  model.setTaskDone(index, isDone);
  return (database, { tasks }) => setTaskDone(database, { taskId: tasks[index].id, isDone }, now);
}

/** Starting a routine again must reopen the same run. */
async function startRun(database, routineId) {
  return getChecklist(database, await startRoutine(database, { routineId }, now));
}

async function readState(database, runs) {
  const checklists = [];
  for (const { routineId } of runs) {
    const { completedAt, tasks } = await startRun(database, routineId);
    checklists.push({
      isCompleted: completedAt !== null,
      tasks: tasks.map(({ title, done, position }) => ({ title, done, position })),
    });
  }
  return { checklists, points: await getTotalPoints(database) };
}

function getExpectedState(runs) {
  return {
    checklists: runs.map(({ model }) => ({
      isCompleted: model.isCompleted,
      tasks: model.tasks.map((task, position) => ({ ...task, position })),
    })),
    points: runs.reduce((sum, { model }) => sum + model.getPoints(), 0),
  };
}

it('matches the reference model after each batch of concurrent commands', async () => {
  const batchesArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 1, maxLength: 6 }), {
    minLength: 5,
  });

  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      const { runTransaction } = await initializeDatabase(createTestConnection());
      const routineIds = [await runTransaction(insertRoutine), await runTransaction(insertRoutine)];
      const runs = routineIds.map((routineId) => ({
        routineId,
        model: new ChecklistModel(['Task 1', 'Task 2', 'Task 3'], ROUTINE_BONUS_POINTS),
        deletedTasks: [],
      }));

      for (const [batchIndex, commands] of batches.entries()) {
        const transactions = commands.map((command, commandIndex) => {
          const run = runs[command.routineIndex];
          const operation = applyCommand(run, command, `Added ${batchIndex}.${commandIndex}`);
          return runTransaction(async (database) => {
            const checklist = await startRun(database, run.routineId);
            await operation?.(database, checklist);
          });
        });
        await Promise.all(transactions);

        expect(await runTransaction((database) => readState(database, runs))).toEqual(getExpectedState(runs));
      }
    }),
    { seed: 20270111, numRuns: 60 },
  );
});
