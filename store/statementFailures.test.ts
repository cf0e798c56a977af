import { readAllRecords } from '@/storage/backup';
import { createPendingScan } from '@/storage/scans';
import { buildBackup } from '@/testing/backup';
import { buildTask, insertChecklist } from '@/testing/checklists';
import { insertScannedRoom } from '@/testing/rooms';
import { buildRoutine, insertRoutine, listOccurrences } from '@/testing/routines';
import { createTestAccount } from '@/testing/services';
import { launchStore } from '@/testing/store';
import { now } from '@/testing/time';
import { restoreBackup } from './backup/restoreBackup';
import { databaseApi } from './databaseApi';
import './checklists/checklistEndpoints';
import './checklists/taskEndpoints';
import './memberEndpoints';
import './pauses/pauseEndpoints';
import './plan/planEndpoints';
import './rooms/roomEndpoints';
import './routines/routineEndpoints';
import './scans/scanEndpoints';

async function insertRecords(database) {
  const routineId = await insertRoutine(database);
  const checklist = await insertChecklist(database, { source: 'routine', taskCount: 3, doneCount: 2 });
  return {
    routineId,
    checklist,
    openTask: { checklistId: checklist.id, taskId: checklist.tasks[2].id },
    scanned: await insertScannedRoom(database),
    pendingScanId: await createPendingScan(
      database,
      { roomName: 'Hall', timeBudgetMin: 10, photoUri: 'a.jpg' },
      now,
    ),
    occurrence: (await listOccurrences(database, now.date))[0],
  };
}

/** Returns a store whose connection fails once, at the statement that `fault.countdown` reaches. */
async function createFaultyStore() {
  const { services, database } = await createTestAccount();
  const records = await insertRecords(database);
  const fault = { countdown: Infinity };
  const { openDatabase } = services.databaseFiles;
  services.databaseFiles.openDatabase = async (userId) => {
    const connection = await openDatabase(userId);
    return {
      ...connection,
      async execute(sql, parameters) {
        fault.countdown -= 1;
        if (fault.countdown === -1) throw new Error('Simulated statement failure');
        return connection.execute(sql, parameters);
      },
    };
  };
  return { store: await launchStore(services), database, records, fault };
}

function createMutation(name, buildArgument) {
  return [name, (records) => databaseApi.endpoints[name].initiate(buildArgument(records))];
}

it.each([
  createMutation('setTaskDone', ({ openTask }) => ({ ...openTask, isDone: true })),
  createMutation('restoreCompletion', ({ openTask }) => ({ ...openTask, completionTime: now })),
  createMutation('moveTask', ({ openTask }) => ({ ...openTask, toIndex: 0 })),
  createMutation('updateTask', ({ openTask }) => ({ ...openTask, content: buildTask() })),
  createMutation('deleteTask', ({ openTask }) => openTask),
  createMutation('addTask', ({ checklist }) => ({ checklistId: checklist.id, content: buildTask() })),
  createMutation('restoreTask', ({ checklist }) => ({ ...checklist.tasks[2], id: 'deleted-task' })),
  createMutation('createChecklist', () => ({ source: 'manual', title: 'Porch', tasks: [buildTask()] })),
  createMutation('startQuickReset', () => undefined),
  createMutation('createPendingScan', () => ({ roomName: 'Attic', timeBudgetMin: 10, photoUri: 'b.jpg' })),
  createMutation('completeScan', ({ pendingScanId }) => ({ scanId: pendingScanId, tasks: [buildTask()] })),
  createMutation('setAfterPhoto', ({ scanned }) => ({ scanId: scanned.scanId, afterPhotoUri: 'c.jpg' })),
  createMutation('deleteRoomRecord', ({ scanned }) => scanned.roomId),
  createMutation('findOrCreateMember', () => 'Sam'),
  createMutation('createRoutine', () => buildRoutine()),
  createMutation('updateRoutine', ({ routineId }) => ({
    routineId,
    content: buildRoutine({ name: 'Renamed' }),
  })),
  createMutation('deleteRoutine', ({ routineId }) => routineId),
  createMutation('startRoutine', ({ routineId }) => ({ routineId })),
  createMutation('addPlanEntry', ({ routineId }) => ({
    kind: 'routine',
    refId: routineId,
    date: '2027-01-13',
    note: '',
  })),
  createMutation('updateOccurrence', ({ occurrence }) => ({ occurrence, date: '2027-01-12', note: '' })),
  createMutation('deleteOccurrence', ({ occurrence }) => occurrence),
  createMutation('startPause', () => ({ startDate: '2027-01-11', endDate: '2027-01-15' })),
  ['restoreBackup', () => restoreBackup(buildBackup())],
])('%s reports an error and changes nothing when any one statement fails', async (_name, buildAction) => {
  const { store, database, records, fault } = await createFaultyStore();
  const initialRecords = await readAllRecords(database);

  for (let statementIndex = 0; ; statementIndex += 1) {
    fault.countdown = statementIndex;
    const { error, failure } = await store.dispatch(buildAction(records));
    const hasFailedStatement = fault.countdown < 0;
    if (!hasFailedStatement) break;

    expect(error ?? failure).toEqual({ kind: 'storage' });
    expect(await readAllRecords(database)).toEqual(initialRecords);
  }
  expect(await readAllRecords(database)).not.toEqual(initialRecords);
});
