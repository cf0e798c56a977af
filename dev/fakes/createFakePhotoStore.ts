import type { PhotoDirectory, PhotoStore } from '@/services/device/photoStore';

interface FakePhotoStoreOptions {
  readAsBase64: (temporaryUri: string) => Promise<string>;
  onWrite?: (path: string, base64: string) => Promise<unknown>;
  onDelete?: (path: string) => Promise<unknown>;
}

interface FakePhotoStore extends PhotoStore {
  /** Base64 content by path, which is /<userId>/<fileName>. */
  files: Map<string, string>;
}

export function createFakePhotoStore({
  readAsBase64,
  onWrite,
  onDelete,
}: FakePhotoStoreOptions): FakePhotoStore {
  const files = new Map<string, string>();

  function getDirectory(userId: string): PhotoDirectory {
    const prefix = `/${userId}/`;

    async function listFileNames(): Promise<string[]> {
      return [...files.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length));
    }

    async function deletePhoto(fileName: string): Promise<void> {
      files.delete(prefix + fileName);
      await onDelete?.(prefix + fileName);
    }

    return {
      async savePhoto(sourceUri, fileName) {
        const base64 = await readAsBase64(sourceUri);
        files.set(prefix + fileName, base64);
        await onWrite?.(prefix + fileName, base64);
      },
      getPhotoUri: (fileName) =>
        files.has(prefix + fileName) ? `data:image/jpeg;base64,${files.get(prefix + fileName)}` : '',
      readPhotoAsBase64: async (fileName) => files.get(prefix + fileName) ?? null,
      listFileNames,
      deletePhoto,
      async deleteAllPhotos() {
        for (const fileName of await listFileNames()) await deletePhoto(fileName);
      },
    };
  }

  return {
    files,
    getDirectory,
    deleteTemporaryPhoto: async () => undefined,
    deleteAllTemporaryPhotos: async () => undefined,
  };
}
