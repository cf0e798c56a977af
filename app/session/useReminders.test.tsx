import { act, screen } from '@testing-library/react-native';
import { WEEKDAYS } from '@/domain/calendar/week';
import { deleteChecklist } from '@/storage/checklists';
import { buildTask } from '@/testing/checklists';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  returnToForeground,
  selectTab,
} from '@/testing/renderApp';
import { renderAppWithRoutine } from '@/testing/renderAppWithRoutine';
import { insertRoutine, insertRun } from '@/testing/routines';
import { createTestAccount, createTestServices, type TestServices } from '@/testing/services';
import { setTimeZone } from '@/testing/time';

async function tapNotification({ notifier }: TestServices, routineId: string | null, date?: string) {
  act(() => notifier.tapNotification(routineId, date));
  await advanceTime();
}

describe('the reminder schedule', () => {
  it('is built at launch', async () => {
    const { services } = await renderAppWithRoutine({ reminderTime: '18:00' });

    expect(services.controls.scheduledReminders[0]).toBe('2027-01-11 18:00 Bathroom');
  });

  it('drops today’s reminder when the last task is checked', async () => {
    const { services } = await renderAppWithRoutine({
      reminderTime: '18:00',
      tasks: [buildTask({ title: 'Mop' })],
    });
    await pressButton(/^Bathroom/);

    await pressControl('checkbox', 'Mop');

    expect(services.controls.scheduledReminders[0]).toBe('2027-01-18 18:00 Bathroom');
  });

  it('omits today’s reminder after the finished run’s checklist is deleted', async () => {
    const { services, database } = await createTestAccount();
    const { id } = await insertRun(database, await insertRoutine(database, { reminderTime: '18:00' }));
    await deleteChecklist(database, id);

    await renderApp(services);

    expect(services.controls.scheduledReminders[0]).toBe('2027-01-18 18:00 Bathroom');
  });

  it('has 15:00 New York time once, after travel from Amsterdam', async () => {
    setTimeZone('Europe/Amsterdam');
    const { services } = await renderAppWithRoutine({ repeatDays: [1], reminderTime: '15:00' });

    setTimeZone('America/New_York');
    await returnToForeground();

    expect((await services.notifier.listScheduledNotifications()).slice(0, 2)).toMatchObject([
      { timestamp: Date.parse('2027-01-11T15:00-05:00') },
      { timestamp: Date.parse('2027-01-18T15:00-05:00') },
    ]);
  });

  it('is built when the user returns from Settings with permission', async () => {
    const services = createTestServices();
    services.controls.notifications = 'denied';
    await renderAppWithRoutine({ reminderTime: '18:00' }, { services });
    expect(services.controls.scheduledReminders).toEqual([]);

    services.controls.notifications = 'allowed';
    await returnToForeground();

    expect(services.controls.scheduledReminders[0]).toBe('2027-01-11 18:00 Bathroom');
  });

  it('is cleared by the reminders switch', async () => {
    const { services } = await renderAppWithRoutine({ reminderTime: '18:00' });
    await selectTab('Profile');
    await pressButton(/^Reminders/);

    await pressControl('switch', 'Routine reminders');

    expect(services.controls.scheduledReminders).toEqual([]);
  });

  it('is cleared at sign-out', async () => {
    const { services } = await renderAppWithRoutine({ reminderTime: '18:00' });
    await selectTab('Profile');

    await pressButton('Sign out');

    expect(services.controls.scheduledReminders).toEqual([]);
  });
});

describe('tapping a reminder', () => {
  it('opens the routine’s run', async () => {
    const { services, routineId } = await renderAppWithRoutine({ name: 'Bathroom' });

    await tapNotification(services, routineId);

    expect(await screen.findByRole('heading', { name: 'Bathroom' })).toBeOnTheScreen();
  });

  it('opens the routine’s run when it launches the app', async () => {
    const { services, database } = await createTestAccount();
    services.notifier.tapNotification(await insertRoutine(database, { name: 'Bathroom' }));

    await renderApp(services);

    expect(await screen.findByRole('heading', { name: 'Bathroom' })).toBeOnTheScreen();
  });

  it('opens a new run, not yesterday’s finished one, before dayStartHour', async () => {
    const { services, database } = await createTestAccount({ settings: { dayStartHour: 8 } });
    await insertRun(database, await insertRoutine(database, { repeatDays: WEEKDAYS, reminderTime: '07:30' }));
    jest.setSystemTime(new Date('2027-01-12T07:29'));
    await renderApp(services);
    const [{ routineId, date }] = await services.notifier.listScheduledNotifications();

    await tapNotification(services, routineId, date);

    expect(await screen.findByRole('checkbox', { name: 'Task 1' })).not.toBeChecked();
  });

  it('returns to Today when the reminder has no routineId', async () => {
    const { services } = await renderAppWithRoutine();
    await selectTab('Profile');
    await pressButton(/^Reminders/);

    await tapNotification(services, null);

    expect(screen.getByRole('heading', { name: 'Today’s plan' })).toBeOnTheScreen();
  });

  it('reports a routine that was deleted', async () => {
    const { services } = await renderSignedInApp();

    await tapNotification(services, 'deleted-routine');

    expect(screen.getByText('That routine was deleted.')).toBeOnTheScreen();
  });
});
