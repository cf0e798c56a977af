import { Directory, File, Paths } from 'expo-file-system';

/** One account's photos, addressed by file name. */
export interface PhotoDirectory {
  /** Copies the file at `sourceUri` into the directory. */
  savePhoto(sourceUri: string, fileName: string): Promise<void>;
  getPhotoUri(fileName: string): string;
  /** Returns null when the file is missing. */
  readPhotoAsBase64(fileName: string): Promise<string | null>;
  /** Does nothing when the file is missing. */
  deletePhoto(fileName: string): Promise<void>;
}

export interface PhotoStore {
  getDirectory(userId: string): PhotoDirectory;
  /** Deletes a file that the picker or the resizer wrote to the cache. */
  deleteTemporaryPhoto(uri: string): Promise<void>;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function getDirectory(userId: string): PhotoDirectory {
  // The system may empty the cache directory, but not this one.
  const directory = new Directory(Paths.document, 'photos', userId);
  return {
    async savePhoto(sourceUri, fileName) {
      directory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).copy(new File(directory, fileName));
    },
    getPhotoUri: (fileName) => Paths.join(directory, fileName),
    async readPhotoAsBase64(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.base64() : null;
    },
    deletePhoto: async (fileName) => deleteIfExists(new File(directory, fileName)),
  };
}

export const photoStore: PhotoStore = {
  getDirectory,
  deleteTemporaryPhoto: async (uri) => deleteIfExists(new File(uri)),
};
