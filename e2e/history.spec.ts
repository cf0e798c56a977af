import { expect, test } from '@playwright/test';
import { getButton, getHeading, selectTab, signUp } from './support/app';
import { setDevControl } from './support/devMenu';
import { bleach, getRating, saveAndCloseResult, submitLabel } from './support/productChecks';
import { allowAi, submitScan } from './support/scans';

test('a saved product check reopens offline after a restart', async ({ page, context }) => {
  await signUp(page);
  await submitLabel(page, bleach);
  await allowAi(page);
  await saveAndCloseResult(page);
  await page.reload();
  await selectTab(page, 'Profile');
  await context.setOffline(true);

  await getButton(page, 'History').click();
  await getButton(page, /^Thick bleach/).click();

  await expect(getRating(page, 'Pets: Avoid')).toBeVisible();
});

test('Retry in History turns a pending scan into a checklist', async ({ page, context }) => {
  await signUp(page);
  await context.setOffline(true);
  await submitScan(page, { roomName: 'Kitchen' });
  await allowAi(page);
  await getHeading(page, 'Needs a connection').waitFor();
  await getButton(page, 'Not now').click();
  await getButton(page, 'History').click();

  await context.setOffline(false);
  await getButton(page, 'Retry: Kitchen').click();

  await expect(page.getByRole('checkbox').first()).toBeVisible();
});

test('Try again in History turns a failed scan into a checklist', async ({ page }) => {
  await signUp(page);
  await setDevControl(page, 'AI scenario', 'badShape');
  await submitScan(page, { roomName: 'Kitchen' });
  await allowAi(page);
  await getHeading(page, 'That didn’t work').waitFor();
  await getButton(page, 'Not now').click();
  await getButton(page, 'History').click();

  await setDevControl(page, 'AI scenario', 'valid');
  await getButton(page, 'Try again: Kitchen').click();

  await expect(page.getByRole('checkbox').first()).toBeVisible();
});

test('deleting a scan keeps its checklist on Today', async ({ page }) => {
  await signUp(page);
  await submitScan(page, { roomName: 'Kitchen' });
  await allowAi(page);
  await getButton(page, 'More options').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'History').click();

  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete Kitchen').click();
  await getButton(page, 'Delete scan').click();
  await getHeading(page, 'Nothing here yet').waitFor();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Today');

  await expect(page.getByRole('checkbox').first()).toBeVisible();
});
