import { fillField, getButton, getHeading, getVisibleText, signUp } from '@/e2e/support/app';
import { setDevControl } from '@/e2e/support/devMenu';
import {
  ammoniaSpray,
  bleach,
  openProductForm,
  saveAndCloseResult,
  selectOccupants,
  submitLabel,
} from '@/e2e/support/productChecks';
import { allowAi, choosePhoto } from '@/e2e/support/scans';
import { captureScreen, test } from './capture';

test('product form', async ({ page, context }) => {
  await signUp(page);
  await openProductForm(page);
  await captureScreen(page, 'product-empty');
  await setDevControl(page, 'Label text', 'unreadable');
  await choosePhoto(page, 'Library');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'product-unreadable');
  await setDevControl(page, 'Label text', 'bleach');
  await choosePhoto(page, 'Library');
  await getButton(page, 'Add a photo').waitFor();
  await captureScreen(page, 'product-read');

  await context.setOffline(true);
  await getButton(page, 'Check this product').click();
  await allowAi(page);
  await getHeading(page, 'Partial check').waitFor();
  await captureScreen(page, 'product-partial');
  await fillField(page, 'Label text', 'Ingredients: Water, Glycerin.');
  await getButton(page, 'Check this product').click();
  await getVisibleText(page, 'Not rated yet').waitFor();
  await captureScreen(page, 'product-partial-unrated');
});

test('safety result', async ({ page }) => {
  await signUp(page);
  await submitLabel(page, { productName: '', labelText: 'Ingredients: Water, Glycerin.' });
  await allowAi(page);
  await getButton(page, 'Save to history').waitFor();
  await captureScreen(page, 'result-safe');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'product-checked');

  await submitLabel(page, {
    productName: 'Floor cleaner',
    labelText: 'Ingredients: Water, Perfume, Zorbexium.',
  });
  await getButton(page, 'Save to history').waitFor();
  await captureScreen(page, 'result-caution');
  await getButton(page, 'Back').click();

  await submitLabel(page, ammoniaSpray);
  await saveAndCloseResult(page);
  await selectOccupants(page, ['Cat']);
  await submitLabel(page, { ...bleach, labelText: `${bleach.labelText}\nCauses severe skin burns.` });
  await getHeading(page, 'Never mix with').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'result-avoid');
  await getButton(page, /^Label text/).click();
  await captureScreen(page, 'result-label-text');
});

test('poison help and household', async ({ page }) => {
  await signUp(page);
  await selectOccupants(page, ['Cat', 'Young child']);
  await getButton(page, /^Pets and children/).click();
  await captureScreen(page, 'household');
  await getButton(page, 'Back').click();

  await getButton(page, 'Poison help').click();
  await captureScreen(page, 'poison-help');
  await getButton(page, /Change country/).click();
  await captureScreen(page, 'poison-help-regions');
  await page.getByRole('radio', { name: 'Canada' }).click();
  await captureScreen(page, 'poison-help-canada');
  await getButton(page, /Change country/).click();
  await page.getByRole('radio', { name: 'Somewhere else' }).click();
  await captureScreen(page, 'poison-help-elsewhere');
});
