import { expect, test } from '@playwright/test';
import { getButton, getHeading, getVisibleText, signUp } from './support/app';
import { readRecordedList, setDevControl } from './support/devMenu';
import { bleach, getRating, openProductForm, submitLabel } from './support/productChecks';
import { allowAi, choosePhoto } from './support/scans';

async function submitBleachPhoto(page) {
  await openProductForm(page);
  await choosePhoto(page, 'Library');
  await expect(page.getByRole('textbox', { name: 'Label text' })).toHaveValue(/sodium hypochlorite/i);
  await getButton(page, 'Check this product').click();
  await allowAi(page);
}

for (const [aiScenario, modelAnswer] of [
  ['valid', 'Avoid'],
  ['alwaysSafe', 'Safe'],
]) {
  test(`a scanned label with sodium hypochlorite is not Safe when the model answers ${modelAnswer}`, async ({
    page,
  }) => {
    await signUp(page);
    await setDevControl(page, 'AI scenario', aiScenario);
    const response = page.waitForResponse('**/ai/product-check');

    await submitBleachPhoto(page);

    expect(await (await response).json()).toMatchObject({ petRating: modelAnswer.toLowerCase() });
    await expect(getRating(page, /^Pets: (Caution|Avoid)$/)).toBeVisible();
    await expect(getRating(page, /^Children: (Caution|Avoid)$/)).toBeVisible();
    await expect(getVisibleText(page, /^Sodium hypochlorite/)).toBeVisible();
    await expect(getVisibleText(page, /Always follow the label.*poison service/)).toBeInViewport();
  });
}

test('the request holds the label text and no photo', async ({ page }) => {
  await signUp(page);
  const request = page.waitForRequest('**/ai/product-check');

  await submitBleachPhoto(page);

  expect((await request).postDataJSON()).toEqual({ labelText: expect.stringMatching(/^Ingredients: Water/) });
});

test('an offline check shows the warnings that the phone found', async ({ page, context }) => {
  await signUp(page);
  await context.setOffline(true);

  await submitLabel(page, bleach);
  await allowAi(page);

  await expect(getVisibleText(page, 'Needs a connection')).toBeInViewport();
  await expect(getHeading(page, 'Partial check')).toBeVisible();
  await expect(getVisibleText(page, /^Sodium hypochlorite/)).toBeVisible();
});

test('a label typed offline is checked once the connection is back', async ({ page, context }) => {
  await signUp(page);
  await context.setOffline(true);
  await submitLabel(page, bleach);
  await allowAi(page);
  await getHeading(page, 'Partial check').waitFor();

  await context.setOffline(false);
  await getButton(page, 'Try again').click();

  await expect(getHeading(page, bleach.productName)).toBeVisible();
});

test('Poison help dials from a result while offline', async ({ page, context }) => {
  await signUp(page);
  await submitLabel(page, bleach);
  await allowAi(page);
  await getHeading(page, bleach.productName).waitFor();
  await context.setOffline(true);

  await getButton(page, 'Poison help').click();
  await getButton(page, /Animal PoisonLine/).click();

  expect(await readRecordedList(page, 'System calls')).toContain('Dial 01202 509000');
});
