import { expect, test } from '@playwright/test';
import { getButton, getHeading, getVisibleText, selectTab, signUp } from './support/app';
import {
  ammoniaSpray,
  bleach,
  saveAndCloseResult,
  selectOccupants,
  submitLabel,
} from './support/productChecks';
import { allowAi } from './support/scans';

test('the household is kept after a restart', async ({ page }) => {
  await signUp(page);
  await selectOccupants(page, ['Cat', 'Young child']);

  await page.reload();
  await selectTab(page, 'Profile');

  await expect(getButton(page, /^Pets and children/)).toContainText('Cat, young child');
});

test('a result leads with the notes for the household', async ({ page }) => {
  await signUp(page);
  await selectOccupants(page, ['Cat']);

  await submitLabel(page, { productName: 'Disinfectant', labelText: 'Water, Benzalkonium chloride' });
  await allowAi(page);

  await expect(getVisibleText(page, /^(For your|Flagged ingredients)/)).toHaveText([
    'For your cat',
    'Flagged ingredients',
  ]);
});

test('a result names a saved product that it must never be mixed with', async ({ page }) => {
  await signUp(page);
  await submitLabel(page, bleach);
  await allowAi(page);
  await saveAndCloseResult(page);

  await submitLabel(page, ammoniaSpray);

  await expect(getHeading(page, 'Never mix with')).toBeVisible();
  await expect(getVisibleText(page, bleach.productName)).toBeVisible();
});
