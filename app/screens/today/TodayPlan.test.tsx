import { screen } from '@testing-library/react-native';
import { WEEKDAYS } from '@/domain/calendar/week';
import { addPlanEntry } from '@/storage/plan';
import { pointsEvents, routineRuns } from '@/storage/schema';
import { insertChecklist } from '@/testing/checklists';
import { pressButton, pressControl, renderApp, selectTab } from '@/testing/renderApp';
import { renderAppWithRoutine } from '@/testing/renderAppWithRoutine';
import { insertRoutine, insertRun } from '@/testing/routines';
import { createTestAccount } from '@/testing/services';

describe('Today’s plan', () => {
  it('is absent on a day with no occurrence', async () => {
    await renderAppWithRoutine({ repeatDays: [2] });

    expect(screen.queryByText('Today’s plan')).not.toBeOnTheScreen();
  });

  it('replaces the start prompts while it has something unfinished', async () => {
    await renderAppWithRoutine({ repeatDays: [1] });
    await screen.findByText('Today’s plan');

    expect(screen.queryByText('Not sure where to start?')).not.toBeOnTheScreen();
  });

  it('leaves no open tasks behind when an opened routine is skipped', async () => {
    await renderAppWithRoutine({ repeatDays: [1] });
    await pressButton(/^Bathroom/);
    await pressButton('Back');
    await selectTab('Plan');
    await pressButton(/^Bathroom/);

    await pressButton(/^Skip this time/);
    await selectTab('Today');

    expect(screen.queryByRole('checkbox', { name: 'Task 1' })).not.toBeOnTheScreen();
  });

  it.each([
    [['2027-01-16'], 0],
    [['2027-01-11', '2027-01-16'], 1],
  ])('gives a checklist planned for %j %d Up next tasks', async (dates, expectedCount) => {
    const { services, database } = await createTestAccount();
    const { id: refId } = await insertChecklist(database);
    for (const date of dates) await addPlanEntry(database, { kind: 'checklist', refId, date, note: '' });

    await renderApp(services);
    await screen.findByText('Open tasks');

    expect(screen.queryAllByRole('button', { name: 'Start Task 1' })).toHaveLength(expectedCount);
  });

  it('offers a daily routine once on Friday, and keeps the points of Monday’s unfinished run', async () => {
    const { services, database } = await createTestAccount();
    await insertRun(database, await insertRoutine(database, { repeatDays: WEEKDAYS }), { doneCount: 2 });
    jest.setSystemTime(new Date('2027-01-15T12:00'));

    await renderApp(services);

    expect(await screen.findAllByText('Bathroom')).toHaveLength(1);
    expect(screen.getByLabelText('10 points')).toBeOnTheScreen();
  });
});

describe('a Monday routine on Tuesday at 01:30', () => {
  async function checkFirstTask() {
    jest.setSystemTime(new Date('2027-01-12T01:30'));
    const account = await renderAppWithRoutine({ repeatDays: [1] });
    await pressButton(/^Bathroom/);
    await pressControl('checkbox', 'Task 1');
    return account;
  }

  it('starts from Today as Monday’s run', async () => {
    const { database } = await checkFirstTask();

    expect(await database.select().from(routineRuns)).toMatchObject([{ date: '2027-01-11' }]);
  });

  it('counts toward Monday’s streak day', async () => {
    const { database } = await checkFirstTask();

    expect(await database.select().from(pointsEvents)).toMatchObject([{ logicalDate: '2027-01-11' }]);
  });

  it('shows its progress on Monday in Plan', async () => {
    await checkFirstTask();
    await pressButton('Back');

    await selectTab('Plan');

    expect(screen.getByRole('radio', { name: /^Monday 11 January, today/ })).toBeChecked();
    expect(screen.getByText('4 of 6 min left')).toBeOnTheScreen();
  });
});
