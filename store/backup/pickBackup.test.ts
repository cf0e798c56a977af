import { createSignedInStore } from '@/testing/store';
import { pickBackup } from './pickBackup';

async function pickFile(text, overrides) {
  const { store, services } = await createSignedInStore();
  services.backupFiles.setPickedFile(text, overrides);
  return store.dispatch(pickBackup());
}

describe('pickBackup', () => {
  it('rejects a file over 100 MB without reading it', async () => {
    const readBytes = jest.fn();

    const { failure } = await pickFile('', { byteCount: 100_000_001, readBytes });

    expect(failure).toEqual({ kind: 'backupTooLarge', maxMegabytes: 100 });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    const { failure } = await pickFile('', { readBytes: () => Promise.reject(new Error('EIO')) });

    expect(failure).toEqual({ kind: 'backupUnreadable' });
  });

  it('deletes its copy of a rejected file', async () => {
    const deleteCopy = jest.fn();

    await pickFile('Milk, eggs', { deleteCopy });

    expect(deleteCopy).toHaveBeenCalled();
  });
});
