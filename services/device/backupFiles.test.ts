import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { backupFiles } from './backupFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(fileName) {
  await backupFiles.shareFile(fileName, '{}');
  return new File(shareAsync.mock.lastCall[0]);
}

function createPickerCopy() {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  file.create({ intermediates: true, overwrite: true });
  file.write('{}');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

describe('backupFiles', () => {
  it('shares a file with the given name and text', async () => {
    const file = await shareFile('backup.json');

    expect([file.name, await file.text()]).toEqual(['backup.json', '{}']);
  });

  it('keeps only the latest export', async () => {
    const firstFile = await shareFile('first.json');

    await shareFile('second.json');

    expect(firstFile.exists).toBe(false);
  });

  it('reads the picked file', async () => {
    createPickerCopy();

    const pickedFile = await backupFiles.pickFile();

    expect(pickedFile.byteCount).toBe(2);
    expect(Buffer.from(await pickedFile.readBytes()).toString()).toBe('{}');
  });

  it('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await backupFiles.pickFile()).toBeNull();
  });

  it('deletes exported and picked copies', async () => {
    const files = [await shareFile('backup.json'), createPickerCopy()];

    await backupFiles.deleteCachedFiles();

    expect(files.map((file) => file.exists)).toEqual([false, false]);
  });
});
