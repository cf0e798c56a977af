import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfExists } from './deleteIfExists';

/** The cache directories of expo-image-picker and expo-image-manipulator. */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** One account's photos, addressed by file name. */
export interface PhotoDirectory {
  /** Copies the file at `sourceUri` into the directory. */
  savePhoto(sourceUri: string, fileName: string): Promise<void>;
  getPhotoUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Returns null when the file is missing. */
  readPhotoAsBase64(fileName: string): Promise<string | null>;
  /** Does nothing when the file is missing. */
  deletePhoto(fileName: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}

export interface PhotoStore {
  getDirectory(userId: string): PhotoDirectory;
  /** Deletes a file that the picker or the resizer wrote to the cache. */
  deleteTemporaryPhoto(uri: string): Promise<void>;
  deleteAllTemporaryPhotos(): Promise<void>;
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
    listFileNames: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    async readPhotoAsBase64(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.base64() : null;
    },
    deletePhoto: async (fileName) => deleteIfExists(new File(directory, fileName)),
    deleteAllPhotos: async () => deleteIfExists(directory),
  };
}

export const photoStore: PhotoStore = {
  getDirectory,
  deleteTemporaryPhoto: async (uri) => deleteIfExists(new File(uri)),
  async deleteAllTemporaryPhotos() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
