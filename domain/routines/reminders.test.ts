import { format } from 'date-fns/format';
import { WEEKDAYS } from '@/domain/calendar/week';
import { buildRoutine } from '@/testing/routines';
import { parseLogicalTime, setTimeZone } from '@/testing/time';
import type { PlanRecords, Reminder } from '@/types/plan';
import type { RoutineContent } from '@/types/routine';
import { getReminderRange, getReminders } from './reminders';

function getRemindersAt(
  dateTime: string,
  routines: Partial<RoutineContent>[],
  records?: Partial<PlanRecords>,
) {
  const { date, timestamp } = parseLogicalTime(dateTime);
  return getReminders(
    {
      range: getReminderRange(date),
      routines: routines.map((fields, index) => ({
        ...buildRoutine(fields),
        id: `routine-${index}`,
        createdAt: 0,
      })),
      entries: [],
      skips: [],
      runs: [],
      pauses: [],
      checklists: [],
      ...records,
    },
    timestamp,
  );
}

function formatTimes(reminders: Reminder[]) {
  return reminders.map(({ timestamp }) => format(timestamp, 'yyyy-MM-dd HH:mm'));
}

describe('getReminders', () => {
  it('names the routine and its size', () => {
    const [reminder] = getRemindersAt('2027-01-11T12:00', [{ name: 'Bathroom', reminderTime: '18:00' }]);

    expect(reminder).toMatchObject({
      title: 'Bathroom',
      body: '3 tasks, about 6 minutes. Tap to start.',
      routineId: 'routine-0',
    });
  });

  it('returns none for a routine without a reminder time', () => {
    expect(getRemindersAt('2027-01-11T12:00', [{ reminderTime: null }])).toEqual([]);
  });

  it('omits a time that has passed', () => {
    const reminders = getRemindersAt('2027-01-11T18:00', [{ repeatDays: [1], reminderTime: '18:00' }]);

    expect(formatTimes(reminders)[0]).toBe('2027-01-18 18:00');
  });

  it('covers 7 days of a daily routine in advance', () => {
    const reminders = getRemindersAt('2027-01-11T12:00', [{ repeatDays: WEEKDAYS, reminderTime: '18:00' }]);

    expect(formatTimes(reminders).slice(0, 7)).toEqual(
      [11, 12, 13, 14, 15, 16, 17].map((day) => `2027-01-${day} 18:00`),
    );
  });

  it('returns the soonest 60 of ten daily routines, then a request to open the app', () => {
    const routines = Array.from({ length: 10 }, (_, index) => ({
      repeatDays: WEEKDAYS,
      reminderTime: `${19 - index}:00`,
    }));

    const reminders = getRemindersAt('2027-01-11T09:00', routines);

    expect(formatTimes(reminders).slice(59)).toEqual(['2027-01-16 19:00', '2027-01-17 10:00']);
    expect(reminders[60]).toMatchObject({
      body: 'Open Roomglint to keep your reminders coming.',
      routineId: null,
    });
  });

  it('reaches the limit with one routine every 4 weeks', () => {
    expect(getRemindersAt('2027-01-11T19:00', [{ intervalWeeks: 4, reminderTime: '18:00' }])).toHaveLength(
      61,
    );
  });

  it('merges routines at the same minute', () => {
    const reminders = getRemindersAt('2027-01-11T12:00', [
      { name: 'Bathroom', reminderTime: '18:00' },
      { name: 'Bins', reminderTime: '18:00' },
    ]);

    expect(formatTimes(reminders).slice(0, 2)).toEqual(['2027-01-11 18:00', '2027-01-18 18:00']);
    expect(reminders[0]).toMatchObject({
      body: 'Bathroom, Bins: 6 tasks, about 12 minutes.',
      routineId: null,
    });
  });

  it('uses the calendar date for a time before dayStartHour', () => {
    const reminders = getRemindersAt('2027-01-12T01:00', [{ repeatDays: [2], reminderTime: '02:00' }]);

    expect(formatTimes(reminders)[0]).toBe('2027-01-12 02:00');
  });

  it('keeps the wall-clock time across the start of DST', () => {
    setTimeZone('America/New_York');

    const reminders = getRemindersAt('2027-03-13T12:00', [{ repeatDays: WEEKDAYS, reminderTime: '18:00' }]);

    expect(formatTimes(reminders).slice(0, 2)).toEqual(['2027-03-13 18:00', '2027-03-14 18:00']);
  });

  it('fires an hour later when DST skips the time', () => {
    setTimeZone('America/New_York');

    const reminders = getRemindersAt('2027-03-13T12:00', [{ repeatDays: [0], reminderTime: '02:30' }]);

    expect(formatTimes(reminders)[0]).toBe('2027-03-14 03:30');
  });

  it('includes a plan entry of a routine that does not repeat', () => {
    const entries = [{ kind: 'routine', refId: 'routine-0', date: '2027-01-14', note: '' }];

    const reminders = getRemindersAt('2027-01-11T12:00', [{ repeatDays: [], reminderTime: '18:00' }], {
      entries,
    });

    expect(formatTimes(reminders)).toEqual(['2027-01-14 18:00']);
  });

  it('omits a run that was never planned', () => {
    const reminders = getRemindersAt('2027-01-11T12:00', [{ repeatDays: [], reminderTime: '18:00' }], {
      runs: [{ routineId: 'routine-0', date: '2027-01-11', checklistId: 'checklist' }],
      checklists: [{ id: 'checklist', completedAt: null }],
    });

    expect(reminders).toEqual([]);
  });

  it('omits a plan entry on a paused day', () => {
    const reminders = getRemindersAt('2027-01-11T12:00', [{ repeatDays: [], reminderTime: '18:00' }], {
      entries: [{ kind: 'routine', refId: 'routine-0', date: '2027-01-15', note: '' }],
      pauses: [{ startDate: '2027-01-12', endDate: '2027-01-15' }],
    });

    expect(reminders).toEqual([]);
  });
});
