import { screen } from '@testing-library/react-native';
import { pointsEvents } from '@/storage/schema';
import { insertChecklist } from '@/testing/checklists';
import { pressButton, pressControl, renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/services';
import { parseLogicalTime } from '@/testing/time';

async function uncheckTaskDoneAt(dateTime: string) {
  const { services, database } = await createTestAccount();
  await insertChecklist(database, { doneCount: 1, time: parseLogicalTime(dateTime) });
  await renderApp(services);
  await pressButton(/^Hallway/);
  await pressControl('checkbox', 'Task 1');
  return database;
}

describe('unchecking a task', () => {
  it('offers an Undo that restores the date of a task done yesterday', async () => {
    const database = await uncheckTaskDoneAt('2027-01-10T12:00');

    await pressButton('Undo');

    expect(await database.select().from(pointsEvents)).toMatchObject([{ logicalDate: '2027-01-10' }]);
  });

  it('offers no Undo for a task done today', async () => {
    await uncheckTaskDoneAt('2027-01-11T09:00');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });
});
