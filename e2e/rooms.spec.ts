import { expect, test } from '@playwright/test';
import { getButton, getHeading, getStat, selectTab, signUp } from './support/app';
import { allowAi, choosePhoto, submitScan } from './support/scans';

// Each test starts on Scan, with a scanned kitchen in which one of five tasks is done.
test.beforeEach(async ({ page }) => {
  await signUp(page);
  await submitScan(page, { roomName: 'Kitchen' });
  await allowAi(page);
  await page.getByRole('checkbox').first().click();
  await getButton(page, 'Back').click();
});

test('Rooms says when a room was last cleaned', async ({ page }) => {
  await getButton(page, 'Rooms').click();

  await expect(getButton(page, 'Kitchen Cleaned today')).toBeVisible();
});

test('the last checklist can be repeated offline', async ({ page, context }) => {
  await context.setOffline(true);
  await getButton(page, 'Rooms').click();
  await getButton(page, /^Kitchen/).click();

  await getButton(page, 'Repeat last list').click();

  await getButton(page, 'One task at a time').waitFor();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(5);
});

test('deleting a room keeps its checklist and points', async ({ page }) => {
  await getButton(page, 'Rooms').click();
  await getButton(page, /^Kitchen/).click();

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete room').click();
  await getButton(page, 'Delete room').click();
  await getHeading(page, 'No rooms yet').waitFor();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Today');

  await expect(getButton(page, /^Kitchen/)).toBeVisible();
  await expect(getStat(page, '5 points')).toBeVisible();
});

test('a returning user gets from Today to a new checklist in three taps', async ({ page }) => {
  await page.reload();

  await selectTab(page, 'Scan');
  await choosePhoto(page, 'Take a photo');
  await getButton(page, 'Retake').waitFor();
  await getButton(page, 'Make my checklist').click();

  await expect(getButton(page, 'One task at a time')).toBeVisible();
});
