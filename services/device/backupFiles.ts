import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteIfExists } from './deleteIfExists';

const EXPORT_DIRECTORY_NAME = 'Backups';
/** The cache directory of expo-document-picker. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** A temporary copy of the file that the user chose. */
export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  deleteCopy(): Promise<void>;
}

export interface BackupFiles {
  /** Opens the share sheet. Neither platform reports whether the user saved the file. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteCachedFiles(): Promise<void>;
}

export const backupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    // An export stays until the next one, because an Android app may read it after the sheet has closed.
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    deleteIfExists(directory);
    directory.create();
    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // No type filter: Android's providers do not agree on the MIME type of a .json file.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return {
      byteCount: file.size,
      readBytes: () => file.bytes(),
      deleteCopy: async () => deleteIfExists(file),
    };
  },

  async deleteCachedFiles() {
    deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
  },
};
