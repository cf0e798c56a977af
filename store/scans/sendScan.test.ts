import { createFailure, createSuccess } from '@/domain/result';
import { getChecklist } from '@/storage/checklistQueries';
import { getScan } from '@/storage/scans';
import { checklists } from '@/storage/schema';
import { signOut, startSession } from '@/store/session/sessionLifecycle';
import { createTestAccount } from '@/testing/services';
import { createSignedInStore } from '@/testing/store';
import { suspendMethod } from '@/testing/suspendMethod';
import { createScan } from './scanRecords';
import { sendScan } from './sendScan';

async function createStoreWithScan() {
  const context = await createSignedInStore();
  const form = { roomName: 'Kitchen', timeBudgetMin: 10, photoUri: 'file:///cache/resized.jpg' };
  const { value: scanId } = await context.store.dispatch(createScan(form));
  return { ...context, scanId, scanRoom: jest.spyOn(context.services.apiClient, 'scanRoom') };
}

describe('sendScan', () => {
  it('creates a checklist named after the room', async () => {
    const { store, database, scanId } = await createStoreWithScan();

    await store.dispatch(sendScan(scanId));

    const checklistId = store.getState().scanRequests[scanId].result.value;
    expect(await getChecklist(database, checklistId)).toMatchObject({
      title: 'Kitchen',
      source: 'scan',
      scanId,
    });
  });

  it('sends one request for two simultaneous calls', async () => {
    const { store, scanId, scanRoom } = await createStoreWithScan();

    await Promise.all([store.dispatch(sendScan(scanId)), store.dispatch(sendScan(scanId))]);

    expect(scanRoom).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a bad shape', createFailure({ kind: 'invalidOutput' })],
    ['an answer with no usable task', createSuccess({ isRoomVisible: true, tasks: [] })],
  ])('succeeds on the retry after %s', async (_description, firstResponse) => {
    const { store, database, scanId, scanRoom } = await createStoreWithScan();
    scanRoom.mockResolvedValueOnce(firstResponse);

    await store.dispatch(sendScan(scanId));

    expect((await getScan(database, scanId)).status).toBe('done');
  });

  it.each([
    ['badShape', { status: 'failed', requestCount: 2 }],
    ['noRoom', { status: 'failed', requestCount: 1 }],
    ['serverError', { status: 'pending', requestCount: 1 }],
  ])('ends scenario %s with %o', async (scenario, expected) => {
    const { store, services, database, scanId, scanRoom } = await createStoreWithScan();
    services.controls.aiScenario = scenario;

    await store.dispatch(sendScan(scanId));

    const { status } = await getScan(database, scanId);
    expect({ status, requestCount: scanRoom.mock.calls.length }).toEqual(expected);
  });

  it('asks for a new photo when the file is missing', async () => {
    const { store, services, database, scanId } = await createStoreWithScan();
    services.photoStore.files.clear();

    await store.dispatch(sendScan(scanId));

    expect(await getScan(database, scanId)).toMatchObject({
      errorText: 'That photo is no longer on this phone',
      needsNewPhoto: true,
    });
  });

  it('gives nothing to an account that signs in while the request is in flight', async () => {
    const { store, services, scanId } = await createStoreWithScan();
    const request = suspendMethod(services.apiClient, 'scanRoom');
    const scanFinished = store.dispatch(sendScan(scanId));
    await request.called;
    await store.dispatch(signOut());
    const secondAccount = await createTestAccount({ services, email: 'second@example.com' });
    await store.dispatch(startSession(secondAccount.session));

    request.resume();
    await scanFinished;

    expect(await secondAccount.database.select().from(checklists)).toEqual([]);
    expect(store.getState().scanRequests).toEqual({});
  });
});
