import { expect, test, type Page } from '@playwright/test';
import { getButton, getHeading, getStat, getVisibleText, selectTab } from './support/app';
import { createChecklist, getTask } from './support/checklists';
import { readRecordedList } from './support/devMenu';
import { createRoutine, getDay, getRow, signUpOnMonday } from './support/routines';

/** Pauses from `firstDay` to `lastDay`, and ends on Today. */
async function startPause(page: Page, firstDay: 'Today' | 'Yesterday', lastDay: string) {
  await selectTab(page, 'Profile');
  await getRow(page, 'Pause').click();
  await page.getByRole('radio', { name: firstDay, exact: true }).click();
  await getDay(page, lastDay).click();
  await getButton(page, 'Start pause').click();
  await selectTab(page, 'Today');
  await expect(getVisibleText(page, `Paused until ${lastDay}`)).toBeVisible();
}

test.beforeEach(({ page }) => signUpOnMonday(page));

test('paused days have no repeating routines or reminders', async ({ page }) => {
  await createRoutine(page, { name: 'Hallway', weekdays: ['Monday', 'Friday'], reminderTime: '18:00' });

  await startPause(page, 'Today', 'Friday 15 January');

  await expect(getHeading(page, 'Today’s plan')).toBeHidden();
  await expect.poll(() => readRecordedList(page, 'Reminders')).toMatch(/^2027-01-18 18:00 Hallway/);
});

test('ending the pause on Today restores today’s plan', async ({ page }) => {
  await createRoutine(page, { name: 'Hallway', weekdays: ['Monday'] });
  await startPause(page, 'Today', 'Friday 15 January');

  await getButton(page, 'End pause').click();

  await expect(getRow(page, 'Hallway')).toBeVisible();
  await expect(getButton(page, 'End pause')).toBeHidden();
});

test('a pause from yesterday restores a streak that missed yesterday', async ({ page }) => {
  await createChecklist(page, 'Hallway', ['Dust', 'Sweep']);
  await getButton(page, 'Back').click();
  await getTask(page, 'Dust').click();
  await getStat(page, '1 day streak').waitFor();
  await page.clock.setSystemTime('2027-01-13T12:00:00Z');
  await page.reload();
  await getStat(page, '0 day streak').waitFor();

  await startPause(page, 'Yesterday', 'Friday 15 January');

  await expect(getStat(page, '1 day streak')).toBeVisible();
});
