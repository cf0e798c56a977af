import { createFakePhotoStore } from '@/dev/fakes/createFakePhotoStore';
import { checklists, roomScans } from '@/storage/schema';
import { createTestServices } from '@/testing/services';
import { createSignedInStore } from '@/testing/store';
import { createScan, deleteScan } from './scanRecords';
import { sendScan } from './sendScan';

const form = { roomName: 'Kitchen', timeBudgetMin: 10, photoUri: 'file:///cache/resized.jpg' };

async function deleteFinishedScan() {
  const context = await createSignedInStore();
  const { value: scanId } = await context.store.dispatch(createScan(form));
  await context.store.dispatch(sendScan(scanId));
  await context.store.dispatch(deleteScan(scanId));
  return context;
}

describe('createScan', () => {
  it('leaves no row or partial file when the disk fills during the copy', async () => {
    const photoStore = createFakePhotoStore({
      readAsBase64: async () => 'partial',
      onWrite: () => Promise.reject(new Error('ENOSPC')),
    });
    const { store, database } = await createSignedInStore({
      services: { ...createTestServices(), photoStore },
    });

    const result = await store.dispatch(createScan(form));

    expect(result.failure).toEqual({ kind: 'storage' });
    expect(await database.select().from(roomScans)).toEqual([]);
    expect(photoStore.files.size).toBe(0);
  });

  it('leaves no file when the row cannot be written', async () => {
    const { store, services } = await createSignedInStore();
    services.controls.database = 'failing';

    await store.dispatch(createScan(form));

    expect(services.photoStore.files.size).toBe(0);
  });
});

describe('deleteScan', () => {
  it('deletes the photo', async () => {
    const { services } = await deleteFinishedScan();

    expect(services.photoStore.files.size).toBe(0);
  });

  it('keeps the checklist', async () => {
    const { database } = await deleteFinishedScan();

    expect(await database.select().from(checklists)).toMatchObject([{ title: 'Kitchen', scanId: null }]);
  });
});
