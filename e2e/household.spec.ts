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

test('the recipe form starts with the household’s ingredients to avoid', async ({ page }) => {
  await signUp(page);
  await selectOccupants(page, ['Cat']);

  await selectTab(page, 'Recipes');

  await expect(getButton(page, 'Remove essential oils')).toBeVisible();
});

test('a household ingredient that the user removes is not sent', async ({ page }) => {
  await signUp(page);
  await selectOccupants(page, ['Cat', 'Fish']);
  await selectTab(page, 'Recipes');
  await page.getByRole('radio', { name: 'Glass' }).click();
  const request = page.waitForRequest('**/ai/recipe');

  await getButton(page, 'Remove essential oils').click();
  await getButton(page, 'Generate').click();
  await allowAi(page);

  expect((await request).postDataJSON().avoid).toEqual(['bleach']);
});
