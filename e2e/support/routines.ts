import { expect, type Page } from '@playwright/test';
import { fillField, getButton, selectTab, signUp } from './app';
import { addTask } from './checklists';

/** Creates an account at noon on Monday 11 January 2027. */
export async function signUpOnMonday(page: Page) {
  await page.clock.setSystemTime('2027-01-11T12:00:00Z');
  await signUp(page);
}

/** Finds the rows whose text starts with `title`. */
export function getRow(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title}`));
}

/** Finds a day of the week strip by its date, such as "Monday 11 January". */
export function getDay(page: Page, date: string) {
  return page.getByRole('radio', { name: date });
}

export async function openRoutines(page: Page) {
  await selectTab(page, 'Plan');
  await selectTab(page, 'Routines');
}

export async function saveRoutine(page: Page) {
  await getButton(page, 'Save routine').click();
  await expect(getButton(page, 'Save routine')).toBeHidden();
}

async function setReminderTime(page: Page, time: string) {
  await getButton(page, /^Reminder time/).click();
  await fillField(page, 'Time', time);
  await getButton(page, 'Set time').click();
}

interface RoutineOptions {
  name: string;
  weekdays?: string[];
  reminderTime?: string;
  taskTitles?: string[];
}

/** Creates a routine in the editor, and ends on Routines. */
export async function createRoutine(
  page: Page,
  { name, weekdays = [], reminderTime, taskTitles = ['Dust'] }: RoutineOptions,
) {
  await openRoutines(page);
  await getButton(page, 'New routine').click();
  await fillField(page, 'Name', name);
  for (const weekday of weekdays) await page.getByRole('checkbox', { name: weekday }).click();
  if (reminderTime) {
    await getButton(page, 'Add a reminder').click();
    await setReminderTime(page, reminderTime);
  }
  for (const title of taskTitles) await addTask(page, title);
  await saveRoutine(page);
}
