import type { BackupFiles, PickedFile } from '@/services/device/backupFiles';

interface FakeBackupFiles extends BackupFiles {
  /** The text of each shared file that is still in the cache, by file name. */
  cachedFiles: Map<string, string>;
  /** Sets the file that the picker returns. Until then, the picker is cancelled. */
  setPickedFile(text: string, overrides?: Partial<PickedFile>): void;
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const cachedFiles = new Map<string, string>();
  let pickedFile: PickedFile | null = null;

  return {
    cachedFiles,
    setPickedFile(text, overrides) {
      const bytes = new TextEncoder().encode(text);
      pickedFile = {
        byteCount: bytes.length,
        readBytes: async () => bytes,
        deleteCopy: async () => undefined,
        ...overrides,
      };
    },
    shareFile: async (fileName, text) => void cachedFiles.set(fileName, text),
    pickFile: async () => pickedFile,
    deleteCachedFiles: async () => cachedFiles.clear(),
  };
}
