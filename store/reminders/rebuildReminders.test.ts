import { getReminderRange } from '@/domain/routines/reminders';
import { updateOccurrence } from '@/storage/plan';
import { getPlanRecords } from '@/storage/planQueries';
import { deleteRoutine, updateRoutine } from '@/storage/routines';
import { signOut } from '@/store/session/sessionLifecycle';
import { buildRoutine, insertRoutine, insertRun, listOccurrences } from '@/testing/routines';
import { createSignedInStore } from '@/testing/store';
import { suspendMethod } from '@/testing/suspendMethod';
import { now, parseLogicalTime, setSystemTime, setTimeZone } from '@/testing/time';
import type { RoutineContent } from '@/types/routine';
import { cancelReminders } from './cancelReminders';
import { rebuildReminders } from './rebuildReminders';

async function createStoreWithRoutine(fields: Partial<RoutineContent> = { reminderTime: '18:00' }) {
  const { store, services, database } = await createSignedInStore();
  const routineId = await insertRoutine(database, fields);
  const loadRecords = () => getPlanRecords(database, getReminderRange(now.date));

  /** Returns one line for each scheduled reminder, soonest first. */
  async function rebuildSchedule() {
    await store.dispatch(rebuildReminders(await loadRecords()));
    return services.controls.scheduledReminders;
  }

  return { store, services, database, routineId, loadRecords, rebuildSchedule };
}

describe('rebuildReminders', () => {
  it('continues on 18 January 20:30 in New York when 11 January is finished', async () => {
    setTimeZone('America/New_York');
    setSystemTime('2027-01-11T19:30');
    const { database, routineId, rebuildSchedule } = await createStoreWithRoutine({
      repeatDays: [1],
      reminderTime: '20:30',
    });

    await insertRun(database, routineId, { time: parseLogicalTime('2027-01-11T19:30') });

    expect((await rebuildSchedule())[0]).toBe('2027-01-18 20:30 Bathroom');
  });

  it('cancels only the evening’s reminder of a routine finished in the morning', async () => {
    setSystemTime('2027-01-11T09:00');
    const { database, routineId, rebuildSchedule } = await createStoreWithRoutine({
      repeatDays: [1, 3],
      reminderTime: '18:00',
    });
    await rebuildSchedule();

    await insertRun(database, routineId, { time: parseLogicalTime('2027-01-11T09:00') });

    expect((await rebuildSchedule()).slice(0, 2)).toEqual([
      '2027-01-13 18:00 Bathroom',
      '2027-01-18 18:00 Bathroom',
    ]);
  });

  it('keeps only 19:00 when the time changes from 18:00', async () => {
    const { database, routineId, rebuildSchedule } = await createStoreWithRoutine({ reminderTime: '18:00' });
    await rebuildSchedule();

    await updateRoutine(database, { routineId, content: buildRoutine({ reminderTime: '19:00' }) });

    const times = (await rebuildSchedule()).map((line) => line.split(' ')[1]);
    expect(new Set(times)).toEqual(new Set(['19:00']));
  });

  it('replaces the text when the routine is renamed', async () => {
    const { database, routineId, rebuildSchedule } = await createStoreWithRoutine({ reminderTime: '18:00' });
    await rebuildSchedule();

    await updateRoutine(database, {
      routineId,
      content: buildRoutine({ name: 'Shower', reminderTime: '18:00' }),
    });

    expect((await rebuildSchedule())[0]).toBe('2027-01-11 18:00 Shower');
  });

  it('cancels all reminders of a deleted routine', async () => {
    const { database, routineId, rebuildSchedule } = await createStoreWithRoutine();
    await rebuildSchedule();

    await deleteRoutine(database, routineId, now);

    expect(await rebuildSchedule()).toEqual([]);
  });

  it('moves the reminder with Monday’s occurrence, and keeps the next Monday', async () => {
    const { database, rebuildSchedule } = await createStoreWithRoutine({
      repeatDays: [1],
      reminderTime: '18:00',
    });
    await rebuildSchedule();
    const [occurrence] = await listOccurrences(database, '2027-01-11');

    await updateOccurrence(database, { occurrence, date: '2027-01-12', note: '' });

    expect((await rebuildSchedule()).slice(0, 2)).toEqual([
      '2027-01-12 18:00 Bathroom',
      '2027-01-18 18:00 Bathroom',
    ]);
  });

  it.each([
    ['nothing for a task of an unfinished run', 1, 0],
    ['only the last two reminders when a run is finished', 3, 2],
  ])('schedules %s', async (_description, doneCount, expectedCallCount) => {
    const { services, database, routineId, rebuildSchedule } = await createStoreWithRoutine();
    await rebuildSchedule();
    const scheduleNotification = jest.spyOn(services.notifier, 'scheduleNotification');

    await insertRun(database, routineId, { doneCount });
    await rebuildSchedule();

    expect(scheduleNotification).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('schedules the later reminders when the first is rejected', async () => {
    const { services, rebuildSchedule } = await createStoreWithRoutine();
    jest
      .spyOn(services.notifier, 'scheduleNotification')
      .mockRejectedValueOnce(new Error('Trigger date has passed'));

    expect((await rebuildSchedule())[0]).toBe('2027-01-18 18:00 Bathroom');
  });

  it('schedules nothing after sign-out', async () => {
    const { store, services, loadRecords } = await createStoreWithRoutine();
    const records = await loadRecords();
    await store.dispatch(signOut());

    await store.dispatch(rebuildReminders(records));

    expect(services.controls.scheduledReminders).toEqual([]);
  });
});

describe('cancelReminders', () => {
  it.each(['listScheduledNotifications', 'scheduleNotification'])(
    'leaves no reminder of a rebuild that is waiting for %s',
    async (methodName) => {
      const { store, services, rebuildSchedule } = await createStoreWithRoutine();
      const suspension = suspendMethod(services.notifier, methodName);
      const rebuild = rebuildSchedule();
      await suspension.called;

      const cancellation = store.dispatch(cancelReminders());
      suspension.resume();
      await Promise.all([rebuild, cancellation]);

      expect(services.controls.scheduledReminders).toEqual([]);
    },
  );

  it('logs a failure instead of rejecting', async () => {
    const { store, services } = await createSignedInStore();
    const error = new Error('Native module unavailable');
    jest.spyOn(services.notifier, 'clearNotifications').mockRejectedValue(error);

    await store.dispatch(cancelReminders());

    expect(services.logError).toHaveBeenCalledWith(error);
  });
});
