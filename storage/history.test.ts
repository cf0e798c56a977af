import { createTestConnection, createTestDatabase } from '@/testing/database';
import { insertPendingScan, insertProductCheck } from '@/testing/history';
import { insertScannedRoom } from '@/testing/rooms';
import { now } from '@/testing/time';
import { deleteChecklist } from './checklists';
import { getNextCursor, listHistory } from './history';
import { PAGE_SIZE } from './paging';

async function listAllPages(database) {
  const pages = [];
  for (let cursor = null; cursor !== undefined; cursor = getNextCursor(pages.at(-1))) {
    pages.push(await listHistory(database, 'all', cursor));
  }
  return pages;
}

describe('listHistory', () => {
  it('merges scans and product checks, newest first', async () => {
    const database = await createTestDatabase();
    await insertProductCheck(database, { id: 'older', createdAt: now.timestamp - 1 });
    await insertProductCheck(database, { id: 'newer', createdAt: now.timestamp + 1 });
    const scanId = await insertPendingScan(database, { time: now });

    const entries = await listHistory(database, 'all', null);

    expect(entries.map((entry) => entry.id)).toEqual(['newer', scanId, 'older']);
  });

  it.each([
    ['rooms', 'scan'],
    ['products', 'product'],
  ])('limits the %s filter to entries of kind %s', async (filter, kind) => {
    const database = await createTestDatabase();
    await insertProductCheck(database);
    await insertPendingScan(database);

    expect(await listHistory(database, filter, null)).toMatchObject([{ kind }]);
  });

  it('lists a scan whose checklist was deleted', async () => {
    const database = await createTestDatabase();
    const { id: checklistId, scanId } = await insertScannedRoom(database);

    await deleteChecklist(database, checklistId);

    expect(await listHistory(database, 'all', null)).toMatchObject([{ id: scanId, checklist: null }]);
  });

  it('returns each entry once when equal timestamps span several pages', async () => {
    const database = await createTestDatabase();
    const ids = [];
    for (let index = 0; index < PAGE_SIZE + 5; index += 1) {
      ids.push(await insertPendingScan(database), (await insertProductCheck(database)).id);
    }

    const entries = (await listAllPages(database)).flat();

    expect(entries.map((entry) => entry.id).sort()).toEqual(ids.sort());
  });

  it.each([
    ['rooms', 'room_scans_created_at_index'],
    ['products', 'product_checks_created_at_index'],
  ])('seeks a later page of %s in %s, without a scan or a sort', async (filter, indexName) => {
    const connection = createTestConnection();
    const database = await createTestDatabase(connection);
    const execute = jest.spyOn(connection, 'execute');

    await listHistory(database, filter, { createdAt: now.timestamp, id: 'a' });

    const [sql, parameters] = execute.mock.calls[0];
    const queryPlan = (await connection.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters)).join('\n');
    expect(queryPlan).toContain(indexName);
    expect(queryPlan).not.toMatch(/SCAN|TEMP B-TREE/);
  });
});
