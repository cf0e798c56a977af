import { expect, test } from '@playwright/test';
import { API_URL } from './support/addresses';
import { getButton, getStat, signUp } from './support/app';
import { createChecklist, dragRow, getTask, getTaskTitles } from './support/checklists';

const taskTitles = ['Dust', 'Sweep', 'Mop'];

async function completeThreeTasksOnToday(page) {
  await signUp(page);
  await createChecklist(page, 'Hallway', taskTitles);
  await getButton(page, 'Back').click();
  for (const title of taskTitles) await getTask(page, title).click();
}

test('a new account starts with no points, no streak and three prompts', async ({ page }) => {
  await signUp(page);

  await expect(getStat(page, '0 points')).toBeVisible();
  await expect(getStat(page, '0 day streak')).toBeVisible();
  await expect(getButton(page, /Scan the messiest room|Do a 10-minute reset|Start a routine/)).toHaveCount(3);
});

test('completing three tasks earns 25 points', async ({ page }) => {
  await completeThreeTasksOnToday(page);

  await expect(getStat(page, '25 points')).toBeVisible();
});

test('unchecking a task of a completed checklist removes 15 points', async ({ page }) => {
  await completeThreeTasksOnToday(page);
  await getStat(page, '25 points').waitFor();

  await getTask(page, 'Mop').click();

  await expect(getStat(page, '10 points')).toBeVisible();
});

test('tasks done yesterday and today make a streak of 2', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-11T12:00:00Z');
  await signUp(page);
  await createChecklist(page, 'Hallway', taskTitles);
  await getButton(page, 'Back').click();
  await getTask(page, 'Dust').click();
  await getStat(page, '1 day streak').waitFor();

  await page.clock.setSystemTime('2027-01-12T12:00:00Z');
  await page.reload();
  await getTask(page, 'Sweep').click();

  await expect(getStat(page, '2 day streak')).toBeVisible();
});

test('the app opens with its data while the server is unreachable', async ({ page }) => {
  await completeThreeTasksOnToday(page);
  await getStat(page, '25 points').waitFor();

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(getStat(page, '25 points')).toBeVisible();
});

test('dragging a task changes the order', async ({ page }) => {
  await signUp(page);
  await createChecklist(page, 'Hallway', ['Dust', 'Sweep', 'Mop']);

  await dragRow(page, 'Dust', 'Mop');

  await expect.poll(() => getTaskTitles(page)).toEqual(['Sweep', 'Mop', 'Dust']);
});
