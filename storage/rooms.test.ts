import { createTestDatabase } from '@/testing/database';
import { insertScannedRoom } from '@/testing/rooms';
import { now, parseLogicalTime } from '@/testing/time';
import { getChecklist } from './checklistQueries';
import { deleteChecklist } from './checklists';
import type { Database } from './database';
import { getTotalPoints } from './points';
import { deleteRoom, findOrCreateRoom, listRoomSummaries } from './rooms';
import { setAfterPhoto } from './scanPhotos';

const lastWeek = parseLogicalTime('2027-01-04T12:00');

let database: Database;
beforeEach(async () => {
  database = await createTestDatabase();
});

describe('findOrCreateRoom', () => {
  it('matches a name without regard to case or outer spaces', async () => {
    const roomId = await findOrCreateRoom(database, 'Küche', now);

    expect(await findOrCreateRoom(database, ' KÜCHE ', now)).toBe(roomId);
  });
});

describe('listRoomSummaries', () => {
  it('orders rooms by when they were last cleaned, with those never cleaned first', async () => {
    await insertScannedRoom(database, { roomName: 'Kitchen', time: lastWeek });
    await insertScannedRoom(database, { roomName: 'Kitchen', time: now });
    await insertScannedRoom(database, { roomName: 'Bathroom', time: lastWeek });
    await insertScannedRoom(database, { roomName: 'Attic', isCleaned: false });

    expect(await listRoomSummaries(database)).toMatchObject([
      { name: 'Attic', lastCleanedDate: null },
      { name: 'Bathroom', lastCleanedDate: lastWeek.date },
      { name: 'Kitchen', lastCleanedDate: now.date },
    ]);
  });

  it('keeps lastCleanedDate after the checklist is deleted', async () => {
    const { id } = await insertScannedRoom(database);

    await deleteChecklist(database, id);

    expect(await listRoomSummaries(database)).toMatchObject([{ lastCleanedDate: now.date }]);
  });

  it('returns the photo of the latest scan', async () => {
    await insertScannedRoom(database, { photoUri: 'new.jpg', time: now });
    await insertScannedRoom(database, { photoUri: 'old.jpg', time: lastWeek });

    expect(await listRoomSummaries(database)).toMatchObject([{ photoUri: 'new.jpg' }]);
  });
});

describe('deleteRoom', () => {
  it('returns the before and after photos', async () => {
    const { roomId, scanId } = await insertScannedRoom(database, { photoUri: 'before.jpg' });
    await setAfterPhoto(database, { scanId, afterPhotoUri: 'after.jpg' });

    expect(await deleteRoom(database, roomId)).toEqual(['before.jpg', 'after.jpg']);
  });

  it('keeps checklists and their points', async () => {
    const { id, roomId } = await insertScannedRoom(database);

    await deleteRoom(database, roomId);

    expect(await getChecklist(database, id)).toMatchObject({ roomId: null, scanId: null });
    expect(await getTotalPoints(database)).toBe(15);
  });
});
