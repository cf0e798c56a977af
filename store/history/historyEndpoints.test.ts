import { PAGE_SIZE } from '@/storage/paging';
import { insertProductCheck } from '@/testing/history';
import { createSignedInStore } from '@/testing/store';
import { historyApi } from './historyEndpoints';

describe('the listHistory endpoint', () => {
  it('loads the remaining entries as a second page', async () => {
    const { store, database } = await createSignedInStore();
    for (let index = 0; index < PAGE_SIZE + 2; index += 1) await insertProductCheck(database);
    const { listHistory } = historyApi.endpoints;
    await store.dispatch(listHistory.initiate('all'));

    const { data } = await store.dispatch(listHistory.initiate('all', { direction: 'forward' }));

    expect(data.pages.map((page) => page.length)).toEqual([PAGE_SIZE, 2]);
  });
});
