import { readAllRecords } from '@/storage/backup';
import { getScore } from '@/storage/points';
import { createScan } from '@/store/scans/scanRecords';
import { sendScan } from '@/store/scans/sendScan';
import { scoreApi } from '@/store/scoreEndpoints';
import { buildBackup } from '@/testing/backup';
import { insertChecklist } from '@/testing/checklists';
import { createSignedInStore, launchStore } from '@/testing/store';
import { suspendMethod } from '@/testing/suspendMethod';
import { restoreBackup } from './restoreBackup';

/** Returns a backup whose last insert fails. */
function buildFailingBackup() {
  const backup = buildBackup();
  backup.records.recipes.push(backup.records.recipes[0]);
  return backup;
}

describe('restoreBackup', () => {
  it('gives the same records, points and streak when it runs twice', async () => {
    const { store, database } = await createSignedInStore();

    await store.dispatch(restoreBackup(buildBackup()));
    const result = await store.dispatch(restoreBackup(buildBackup()));

    expect(result.ok).toBe(true);
    expect(await readAllRecords(database)).toEqual(buildBackup().records);
    expect(await getScore(database, '2027-01-11')).toMatchObject({ totalPoints: 40, currentStreak: 2 });
  });

  it.each([true, false])('stores the settings, and keeps hasAiConsent %s', async (hasAiConsent) => {
    const { store, services } = await createSignedInStore({ settings: { hasAiConsent } });

    await store.dispatch(restoreBackup(buildBackup()));

    const { settings } = (await launchStore(services)).getState();
    expect(settings).toMatchObject({ ...buildBackup().settings, hasAiConsent });
  });

  it('resolves after the active queries have refreshed', async () => {
    const { store } = await createSignedInStore();
    const { initiate, select } = scoreApi.endpoints.getScore;
    await store.dispatch(initiate('2027-01-11'));

    await store.dispatch(restoreBackup(buildBackup()));

    expect(select('2027-01-11')(store.getState()).data.totalPoints).toBe(40);
  });

  it('deletes only the photos that no record refers to', async () => {
    const { store, services, session } = await createSignedInStore();
    const directory = services.photoStore.getDirectory(session.user.id);
    for (const name of ['before.jpg', 'after.jpg', 'other.jpg']) await directory.savePhoto('file:///a', name);

    await store.dispatch(restoreBackup(buildBackup()));

    expect(await directory.listFileNames()).toEqual(['before.jpg', 'after.jpg']);
  });

  it.each([
    ['10:00', 1],
    [null, 0],
  ])(
    'with reminderTime %s, requests notification permission %i times',
    async (reminderTime, expectedCount) => {
      const { store, services } = await createSignedInStore();
      const requestPermission = jest.spyOn(services.notifier, 'requestPermission');
      const backup = buildBackup();
      backup.records.routines[0].reminderTime = reminderTime;

      await store.dispatch(restoreBackup(backup));

      expect(requestPermission).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('changes nothing when a statement fails', async () => {
    const { store, services, session, database } = await createSignedInStore();
    await insertChecklist(database, { doneCount: 1 });
    await services.photoStore.getDirectory(session.user.id).savePhoto('file:///a', 'other.jpg');
    const expectedRecords = await readAllRecords(database);

    const { failure } = await store.dispatch(restoreBackup(buildFailingBackup()));

    expect(failure).toEqual({ kind: 'storage' });
    expect(await readAllRecords(database)).toEqual(expectedRecords);
    expect(store.getState().settings.dayStartHour).toBe(4);
    expect(services.photoStore.files.size).toBe(1);
  });

  it('reports settings that could not be stored', async () => {
    const { store, services } = await createSignedInStore();
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    const { failure } = await store.dispatch(restoreBackup(buildBackup()));

    expect(failure).toEqual({ kind: 'settingsNotRestored' });
  });

  it('discards a scan request that is in flight', async () => {
    const { store, services, database } = await createSignedInStore();
    const form = { roomName: 'Hall', timeBudgetMin: 10, photoUri: 'file:///cache/resized.jpg' };
    const { value: scanId } = await store.dispatch(createScan(form));
    const records = await readAllRecords(database);
    const request = suspendMethod(services.apiClient, 'scanRoom');
    const scanFinished = store.dispatch(sendScan(scanId));
    await request.called;

    await store.dispatch(restoreBackup({ ...buildBackup(), records }));
    request.resume();
    await scanFinished;

    expect(store.getState().scanRequests).toEqual({});
    expect(await readAllRecords(database)).toEqual(records);
  });
});
