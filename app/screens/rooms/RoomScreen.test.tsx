import { screen } from '@testing-library/react-native';
import { checklists } from '@/storage/schema';
import { fillField, pressButton, renderApp, selectTab } from '@/testing/renderApp';
import { insertScannedRoom } from '@/testing/rooms';
import { createTestAccount } from '@/testing/services';
import { parseLogicalTime } from '@/testing/time';

async function renderAppWithRooms() {
  const { services, database } = await createTestAccount({ settings: { lastRoomName: 'Study' } });
  await insertScannedRoom(database, { roomName: 'Attic', time: parseLogicalTime('2027-01-02T12:00') });
  await insertScannedRoom(database, { roomName: 'Study', time: parseLogicalTime('2027-01-08T12:00') });
  await renderApp(services);
  return database;
}

async function openStudy() {
  await selectTab('Scan');
  await pressButton('Rooms');
  await pressButton(/^Study/);
}

async function renameStudy(name) {
  await openStudy();
  await pressButton('More options');
  await pressButton('Rename');
  await fillField('Room name', name);
  await pressButton('Save name');
}

describe('rooms', () => {
  it('opens the scan form from Today with the room that has waited longest', async () => {
    await renderAppWithRooms();

    await pressButton(/Attic has waited longest/);

    expect(await screen.findByRole('radio', { name: 'Attic' })).toBeChecked();
  });

  it('reopens an untouched copy when the last list is repeated twice', async () => {
    const database = await renderAppWithRooms();
    const initialCount = await database.$count(checklists);
    await openStudy();

    await pressButton('Repeat last list');
    await pressButton('Back');
    await pressButton('Repeat last list');

    expect(await screen.findByRole('checkbox', { name: 'Sweep' })).not.toBeChecked();
    expect(await database.$count(checklists)).toBe(initialCount + 1);
  });

  it('refuses another room’s name', async () => {
    await renderAppWithRooms();

    await renameStudy(' attic');

    expect(screen.getByRole('alert')).toHaveTextContent('Another room already has that name.');
  });

  it('keeps a renamed room selected on the scan form', async () => {
    await renderAppWithRooms();

    await renameStudy('Office');
    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByRole('radio', { name: 'Office' })).toBeChecked();
  });
});
