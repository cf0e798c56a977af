import type { Services } from '@/services/services';
import { replaceAllRecords } from '@/storage/backup';
import { initializeDatabase } from '@/storage/database';
import { reloadAppAsync } from 'expo';
import { Asset } from 'expo-asset';
import { DATA_SIZES } from './dataSizes';
import { generateRecords } from './generateRecords';
import bathroomPhoto from './photos/bathroom.png';
import bedroomPhoto from './photos/bedroom.png';
import kitchenPhoto from './photos/kitchen.png';
import livingRoomPhoto from './photos/living-room.png';
import { getCyclicItem } from './random';

/** Replaces the account's records with a month of sample data, and restarts the app. */
export async function loadSampleData({ databaseFiles, photoStore }: Services, userId: string): Promise<void> {
  const records = generateRecords(DATA_SIZES.month, new Date());
  // In the order of SAMPLE_ROOMS.
  const photos = await Asset.loadAsync([kitchenPhoto, bathroomPhoto, bedroomPhoto, livingRoomPhoto]);
  for (const scan of records.roomScans) {
    const roomIndex = records.rooms.findIndex((room) => room.id === scan.roomId);
    const photo = getCyclicItem(photos, roomIndex);
    await photoStore.getDirectory(userId).savePhoto(photo.localUri ?? photo.uri, scan.photoUri);
  }

  const databaseQueue = await initializeDatabase(await databaseFiles.openDatabase(userId));
  await databaseQueue.runTransaction((database) => replaceAllRecords(database, records));
  await databaseQueue.close();
  await reloadAppAsync();
}
