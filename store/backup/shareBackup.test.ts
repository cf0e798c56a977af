import { replaceAllRecords } from '@/storage/backup';
import { buildBackup } from '@/testing/backup';
import { createSignedInStore } from '@/testing/store';
import { shareBackup } from './shareBackup';

describe('shareBackup', () => {
  it('shares the records and settings, without the token or AI consent', async () => {
    const expected = buildBackup();
    const { store, services, database } = await createSignedInStore({
      settings: { ...expected.settings, hasAiConsent: true },
    });
    await replaceAllRecords(database, expected.records);

    await store.dispatch(shareBackup());

    const json = services.backupFiles.cachedFiles.get('roomglint-backup-2027-01-11.json');
    expect(JSON.parse(json)).toEqual(expected);
  });

  it('reports a file that cannot be written', async () => {
    const { store, services } = await createSignedInStore();
    jest.spyOn(services.backupFiles, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    expect((await store.dispatch(shareBackup())).failure).toEqual({ kind: 'storage' });
  });
});
