import { File, Paths } from 'expo-file-system';
import { photoStore } from './photoStore';

function createCachedFile(...path) {
  const file = new File(Paths.cache, ...path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

async function createDirectoryWithPhoto(userId) {
  const directory = photoStore.getDirectory(userId);
  await directory.savePhoto(createCachedFile('source.jpg').uri, 'room.jpg');
  return directory;
}

describe('photoStore', () => {
  it('deletes the photos of one user only', async () => {
    const firstDirectory = await createDirectoryWithPhoto('first');
    const secondDirectory = await createDirectoryWithPhoto('second');

    await firstDirectory.deleteAllPhotos();

    expect(await firstDirectory.listFileNames()).toEqual([]);
    expect(await secondDirectory.listFileNames()).toEqual(['room.jpg']);
  });

  it('deletes a directory that was never created', async () => {
    await expect(photoStore.getDirectory('new').deleteAllPhotos()).resolves.toBeUndefined();
  });

  it.each(['ImagePicker', 'ImageManipulator'])('deletes the cached copies in %s', async (directoryName) => {
    const file = createCachedFile(directoryName, 'copy.jpg');

    await photoStore.deleteAllTemporaryPhotos();

    expect(file.exists).toBe(false);
  });
});
