import { createFailure } from '@/domain/result';
import { getTotalPoints } from '@/storage/points';
import { shareBackup } from '@/store/backup/shareBackup';
import { signInWithPassword } from '@/store/session/signIn';
import { getSettingsKey, updateSettings } from '@/store/settings';
import { insertChecklist } from '@/testing/checklists';
import { createTestDatabase } from '@/testing/database';
import { credentials, markSessionsStale } from '@/testing/services';
import { createSignedInStore, launchStore } from '@/testing/store';
import { deleteAccount, finishDeletion } from './deleteAccount';

const connectionFailure = createFailure({ kind: 'connection' });
const intactData = { totalPoints: 5, photoFileNames: ['room.jpg'], hasSettings: true };
const erasedData = { totalPoints: 0, photoFileNames: [], hasSettings: false };

async function createStoreWithData(options) {
  const account = await createSignedInStore(options);
  await insertChecklist(account.database, { doneCount: 1 });
  await account.services.photoStore.getDirectory(account.session.user.id).savePhoto('file:///a', 'room.jpg');
  return account;
}

async function readPhoneData({ services, session: { user } }) {
  const database = await createTestDatabase(await services.databaseFiles.openDatabase(user.id));
  return {
    totalPoints: await getTotalPoints(database),
    photoFileNames: await services.photoStore.getDirectory(user.id).listFileNames(),
    hasSettings: services.keyValueStore.items.has(getSettingsKey(user.id)),
  };
}

/** Erases the phone's data, and fails the request that deletes the account. */
async function createHalfDeletedAccount() {
  const account = await createStoreWithData();
  jest.spyOn(account.services.apiClient, 'deleteAccount').mockResolvedValueOnce(connectionFailure);
  await account.store.dispatch(deleteAccount());
  return account;
}

describe('deleteAccount', () => {
  it('erases the database, photos, settings and session', async () => {
    const account = await createStoreWithData();

    await account.store.dispatch(deleteAccount());

    expect(await readPhoneData(account)).toEqual(erasedData);
    expect(account.services.keyValueStore.items.size).toBe(0);
  });

  it('erases the product form text of an interrupted capture', async () => {
    const draft = { labelText: 'Water', productName: 'Oven cleaner' };
    const { store, services } = await createSignedInStore({
      settings: { activePhotoRequest: { purpose: 'label', draft } },
    });

    await store.dispatch(deleteAccount());

    expect(JSON.stringify([store.getState(), ...services.keyValueStore.items])).not.toContain('Oven cleaner');
  });

  it('erases cached photos and exported backups', async () => {
    const { store, services } = await createSignedInStore();
    const deleteAllTemporaryPhotos = jest.spyOn(services.photoStore, 'deleteAllTemporaryPhotos');
    await store.dispatch(shareBackup());

    await store.dispatch(deleteAccount());

    expect(deleteAllTemporaryPhotos).toHaveBeenCalled();
    expect(services.backupFiles.cachedFiles.size).toBe(0);
  });

  it('keeps the data of another account on the phone', async () => {
    const otherAccount = await createStoreWithData({ email: 'other@example.com' });
    const { store } = await createStoreWithData({ services: otherAccount.services });

    await store.dispatch(deleteAccount());

    expect(await readPhoneData(otherAccount)).toEqual(intactData);
  });

  it('erases nothing while offline', async () => {
    const account = await createStoreWithData();
    jest.spyOn(account.services.apiClient, 'getAccount').mockResolvedValue(connectionFailure);

    expect(await account.store.dispatch(deleteAccount())).toEqual(connectionFailure);
    expect(await readPhoneData(account)).toEqual(intactData);
  });

  it('keeps the account on the server when erasing fails', async () => {
    const { store, services } = await createStoreWithData();
    jest.spyOn(services.databaseFiles, 'deleteDatabase').mockRejectedValueOnce(new Error('EIO'));

    await store.dispatch(deleteAccount());

    expect(services.apiClient.accounts.size).toBe(1);
  });
});

describe('a half-finished deletion', () => {
  it('finishes erasing after a restart', async () => {
    const account = await createStoreWithData();
    jest.spyOn(account.services.databaseFiles, 'deleteDatabase').mockRejectedValueOnce(new Error('EIO'));
    await account.store.dispatch(deleteAccount());
    const restartedStore = await launchStore(account.services);

    await restartedStore.dispatch(finishDeletion());

    expect(await readPhoneData(account)).toEqual(erasedData);
  });

  it('does not write the settings back', async () => {
    const account = await createHalfDeletedAccount();

    await account.store.dispatch(updateSettings({ activePhotoRequest: null }));

    expect(await readPhoneData(account)).toEqual(erasedData);
  });

  it('does not create the database again at launch', async () => {
    const { services } = await createHalfDeletedAccount();
    const openDatabase = jest.spyOn(services.databaseFiles, 'openDatabase');

    await launchStore(services);

    expect(openDatabase).not.toHaveBeenCalled();
  });

  it('takes an invalid session on the retry as success', async () => {
    const { store, services, session } = await createHalfDeletedAccount();
    await services.apiClient.deleteAccount(session);

    await store.dispatch(finishDeletion());

    expect(store.getState().session.phase).toBe('signedOut');
  });

  it('continues after a sign-in when the session has become stale', async () => {
    const { store, services } = await createHalfDeletedAccount();
    markSessionsStale(services);
    const deletionFinished = store.dispatch(finishDeletion());
    await jest.advanceTimersByTimeAsync(0);

    await store.dispatch(signInWithPassword('logIn', credentials));
    await deletionFinished;

    expect(services.apiClient.accounts.size).toBe(0);
    expect(services.keyValueStore.items.size).toBe(0);
  });
});
