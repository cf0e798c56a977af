import { expect, test } from '@playwright/test';
import { getButton, getHeading, getStat, getVisibleText, signUp } from './support/app';
import { completeFocusTask, createChecklist, getTask } from './support/checklists';
import { allowAi, choosePhoto, submitScan } from './support/scans';

test.beforeEach(({ page }) => signUp(page));

test('one tap on Today starts a running timer', async ({ page }) => {
  await createChecklist(page, 'Hallway', ['Dust']);
  await getButton(page, 'Back').click();

  await getButton(page, 'Start Dust').click();

  await expect(page.getByRole('img', { name: /^4:\d\d, of 5 min/ })).toBeVisible();
});

test('Later moves on to the next task', async ({ page }) => {
  await createChecklist(page, 'Hallway', ['Dust', 'Sweep']);
  await getButton(page, 'One task at a time').click();

  await getButton(page, 'Later').click();

  await expect(getHeading(page, 'Sweep')).toBeVisible();
  await expect(getVisibleText(page, 'Next: Dust')).toBeVisible();
});

test('finishing in focus mode shows the points and the streak', async ({ page }) => {
  await createChecklist(page, 'Hallway', ['Dust', 'Sweep']);
  await getButton(page, 'One task at a time').click();

  await completeFocusTask(page);
  await getHeading(page, 'Sweep').waitFor();
  await completeFocusTask(page);

  await expect(getStat(page, '+20 points')).toBeVisible();
  await expect(getStat(page, '1 day streak')).toBeVisible();
});

test('finishing from the list offers the summary and leaves the tasks in reach', async ({ page }) => {
  await createChecklist(page, 'Hallway', ['Dust']);

  await getTask(page, 'Dust').click();

  await expect(getButton(page, 'Summary of Hallway')).toBeVisible();
  await expect(getTask(page, 'Dust')).toBeChecked();
});

test('an after photo is shown without being uploaded', async ({ page }) => {
  await submitScan(page);
  await allowAi(page);
  await getButton(page, 'One task at a time').waitFor();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await getButton(page, 'Summary of Kitchen').click();
  const postedUrls = [];
  page.on('request', (request) => request.method() === 'POST' && postedUrls.push(request.url()));

  await getButton(page, 'Add an after photo').click();
  await choosePhoto(page, 'Library', 'clean-kitchen-640x480.png');

  await expect(getButton(page, 'Replace the after photo')).toBeVisible();
  expect(postedUrls).toEqual([]);
});
