import { fireEvent, screen } from '@testing-library/react-native';
import { deleteChecklist } from '@/storage/checklists';
import { PAGE_SIZE } from '@/storage/paging';
import { productChecks } from '@/storage/schema';
import { insertPendingScan, insertProductCheck } from '@/testing/history';
import { pressButton, renderSignedInApp, selectTab } from '@/testing/renderApp';
import { insertScannedRoom } from '@/testing/rooms';

async function openHistory() {
  await selectTab('Scan');
  await pressButton('History');
}

describe('History', () => {
  it('leads from an empty Products filter to the product form', async () => {
    await renderSignedInApp();
    await openHistory();
    await selectTab('Products');

    await pressButton('Check a product');

    expect(screen.getByLabelText('Label text')).toBeOnTheScreen();
  });

  it('hides product checks under Rooms', async () => {
    const { database } = await renderSignedInApp();
    await insertScannedRoom(database, { roomName: 'Attic' });
    await insertProductCheck(database, { productName: 'Descaler' });
    await openHistory();

    await selectTab('Rooms');

    expect(await screen.findByText('Attic')).toBeOnTheScreen();
    expect(screen.queryByText('Descaler')).not.toBeOnTheScreen();
  });

  it('opens a scan’s checklist', async () => {
    const { database } = await renderSignedInApp();
    await insertScannedRoom(database);
    await openHistory();

    await pressButton(/1 task · 2 min/);

    expect(await screen.findByRole('checkbox', { name: 'Sweep' })).toBeOnTheScreen();
  });

  it('offers a new scan of a room whose checklist was deleted', async () => {
    const { database } = await renderSignedInApp();
    const checklist = await insertScannedRoom(database, { roomName: 'Attic' });
    await deleteChecklist(database, checklist.id);
    await openHistory();

    await pressButton(/Checklist deleted/);
    await pressButton('Scan again');

    expect(await screen.findByRole('radio', { name: 'Attic' })).toBeChecked();
  });

  it.each([
    ['finished', insertScannedRoom],
    ['pending', insertPendingScan],
  ])('deletes a %s scan after confirmation', async (_status, insertScan) => {
    const { database } = await renderSignedInApp();
    await insertScan(database, { roomName: 'Attic' });
    await openHistory();

    await pressButton('Edit');
    await pressButton('Delete Attic');
    await pressButton('Delete scan');

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('restores a deleted product check on Undo', async () => {
    const { database } = await renderSignedInApp();
    const check = await insertProductCheck(database, { productName: 'Descaler' });
    await openHistory();
    await pressButton('Edit');
    await pressButton('Delete Descaler');
    await screen.findByText('Nothing here yet');

    await pressButton('Undo');

    expect(await database.select().from(productChecks)).toEqual([check]);
  });

  it('reports a later page that fails to load', async () => {
    const { database, services } = await renderSignedInApp();
    for (let index = 0; index <= PAGE_SIZE; index += 1) await insertProductCheck(database);
    await openHistory();
    const sectionHeading = await screen.findByRole('heading', { name: 'Today' });
    services.controls.database = 'failing';

    fireEvent(sectionHeading, 'endReached');

    expect(await screen.findByText('We couldn’t load this')).toBeOnTheScreen();
  });

  it('loads on Try again after a database error', async () => {
    const { database, services } = await renderSignedInApp();
    await insertProductCheck(database, { productName: 'Descaler' });
    services.controls.database = 'failing';
    await openHistory();
    services.controls.database = 'working';

    await pressButton('Try again');

    expect(await screen.findByText('Descaler')).toBeOnTheScreen();
  });
});
