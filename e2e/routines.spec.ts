import { expect, test } from '@playwright/test';
import { getButton, getHeading, getStat, getVisibleText, selectTab } from './support/app';
import { dragRow, getTask, getTaskTitles } from './support/checklists';
import { readRecordedList, setDevControl } from './support/devMenu';
import { createRoutine, getRow, openRoutines, saveRoutine, signUpOnMonday } from './support/routines';

const taskTitles = ['Dust', 'Sweep', 'Mop'];

test.beforeEach(({ page }) => signUpOnMonday(page));

test('a ready-made routine appears in today’s plan once saved', async ({ page }) => {
  await getRow(page, 'Start a routine').click();
  await getRow(page, 'Evening kitchen close').click();
  await saveRoutine(page);

  await selectTab(page, 'Today');

  await expect(getHeading(page, 'Today’s plan')).toBeVisible();
  await expect(getRow(page, 'Evening kitchen close')).toContainText('4 tasks · 12 min · 20:00');
});

test('finishing a three-task routine from Today earns 45 points', async ({ page }) => {
  await createRoutine(page, { name: 'Hallway', weekdays: ['Monday'], taskTitles });
  await selectTab(page, 'Today');

  await getRow(page, 'Hallway').click();
  await getHeading(page, 'Hallway').waitFor();
  for (const title of taskTitles) await getTask(page, title).click();
  await getButton(page, 'Back').click();

  await expect(getStat(page, '45 points')).toBeVisible();
});

test('a run has the tasks in the order set by dragging', async ({ page }) => {
  await createRoutine(page, { name: 'Hallway', taskTitles });
  await getRow(page, 'Hallway').click();

  await dragRow(page, 'Dust', 'Mop');
  await expect(getButton(page, /^Edit /).last()).toHaveAccessibleName('Edit Dust');
  await saveRoutine(page);
  await getButton(page, 'Start Hallway').click();

  await expect.poll(() => getTaskTitles(page)).toEqual(['Sweep', 'Mop', 'Dust']);
});

test('reminders are scheduled at the routine’s time on its repeat days', async ({ page }) => {
  await createRoutine(page, { name: 'Hallway', weekdays: ['Monday', 'Wednesday'], reminderTime: '19:15' });

  await expect
    .poll(() => readRecordedList(page, 'Reminders'))
    .toMatch(/^2027-01-11 19:15 Hallway\s+2027-01-13 19:15 Hallway/);
});

test('Routines offers Settings when notifications are denied', async ({ page }) => {
  await setDevControl(page, 'Notifications', 'denied');
  await openRoutines(page);
  await expect(getVisibleText(page, 'Reminders are off')).toBeVisible();

  await getButton(page, 'Open Settings').click();

  expect(await readRecordedList(page, 'System calls')).toBe('Open Settings');
});
