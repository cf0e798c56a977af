import type { BackupFiles } from '@/services/device/backupFiles';
import { getDocumentAsync } from 'expo-document-picker';

/** Downloads a backup in place of the share sheet. */
export const browserBackupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: async () => undefined,
    };
  },

  deleteCachedFiles: async () => undefined,
};
