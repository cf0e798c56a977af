import { screen } from '@testing-library/react-native';
import { createPendingScan } from '@/storage/scans';
import { members } from '@/storage/schema';
import { buildTask, insertChecklist } from '@/testing/checklists';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  returnToForeground,
} from '@/testing/renderApp';
import { createTestAccount } from '@/testing/services';
import { now, parseLogicalTime } from '@/testing/time';

async function renderTodayWithChecklist(options) {
  const { services, database } = await createTestAccount();
  await insertChecklist(database, options);
  await renderApp(services);
  return services;
}

describe('the date', () => {
  it('changes at 04:00 while the app stays open', async () => {
    jest.setSystemTime(new Date('2027-01-12T03:59:50'));
    await renderSignedInApp();
    await screen.findByText('Monday 11 January');

    await advanceTime(10_000);

    expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
  });

  it('changes when the app returns from the background the next morning', async () => {
    await renderSignedInApp();
    jest.setSystemTime(new Date('2027-01-12T08:00'));

    await returnToForeground();

    expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
  });
});

describe('checking a task', () => {
  it('keeps the row of the last open task, checked', async () => {
    await renderTodayWithChecklist({ taskCount: 3, doneCount: 2 });

    await pressControl('checkbox', 'Task 3');
    await screen.findByLabelText('25 points');

    expect(screen.getByRole('checkbox', { name: 'Task 3' })).toBeChecked();
  });

  it('does not wait for the database', async () => {
    const { controls } = await renderTodayWithChecklist();
    controls.database = 'stalled';

    await pressControl('checkbox', 'Task 1');

    expect(screen.getByRole('checkbox', { name: 'Task 1' })).toBeChecked();
  });

  it('plays a haptic', async () => {
    const { haptics } = await renderTodayWithChecklist();

    await pressControl('checkbox', 'Task 1');

    expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  it('reports a failed write', async () => {
    const { controls } = await renderTodayWithChecklist();
    controls.database = 'failing';

    await pressControl('checkbox', 'Task 1');

    expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  it('leads with the first open task', async () => {
    await renderTodayWithChecklist({ doneCount: 1 });

    expect(await screen.findByRole('button', { name: 'Start Task 2' })).toBeOnTheScreen();
  });

  it('leads with an unassigned task before an assigned one', async () => {
    const { services, database } = await createTestAccount();
    await database.insert(members).values({ id: 'sam', name: 'Sam' });
    await insertChecklist(database, { tasks: [buildTask({ memberId: 'sam' }), buildTask({ title: 'Mop' })] });

    await renderApp(services);

    expect(await screen.findByRole('button', { name: 'Start Mop' })).toBeOnTheScreen();
  });

  it('lists a pending scan with Retry', async () => {
    const { services, database } = await createTestAccount();
    await createPendingScan(database, { roomName: 'Attic', timeBudgetMin: 10, photoUri: 'attic.jpg' }, now);

    await renderApp(services);

    expect(await screen.findByRole('button', { name: 'Retry: Attic' })).toBeOnTheScreen();
  });

  it('opens the built-in 10-minute reset', async () => {
    await renderSignedInApp();

    await pressButton(/Do a 10-minute reset/);

    expect(await screen.findByText('About 10 min')).toBeOnTheScreen();
  });

  it('lists an inactive checklist under Earlier', async () => {
    await renderTodayWithChecklist({ title: 'Garage', time: parseLogicalTime('2027-01-04T12:00') });

    await pressButton(/Earlier/);

    expect(await screen.findByText('Garage')).toBeOnTheScreen();
  });
});
