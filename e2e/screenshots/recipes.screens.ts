import { fillField, getButton, getHeading, selectTab, signUp } from '@/e2e/support/app';
import { setDevControl } from '@/e2e/support/devMenu';
import { allowAi } from '@/e2e/support/scans';
import { captureScreen, test } from './capture';

test.beforeEach(async ({ page }) => {
  await signUp(page);
  await selectTab(page, 'Recipes');
});

test('recipe form', async ({ page, context }) => {
  await captureScreen(page, 'recipes-form');
  await fillField(page, 'Surface (optional)', 'Bathroom mirror');
  await fillField(page, 'Ingredients to avoid (optional)', 'Vinegar, essential oils');
  await getButton(page, 'Add ingredient').click();
  await setDevControl(page, 'AI scenario', 'unsafeRecipe');
  await getButton(page, 'Generate').click();
  await allowAi(page);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'recipes-unsafe');

  await context.setOffline(true);
  await getButton(page, 'Try again').click();
  await page.getByText('Needs a connection').waitFor();
  await captureScreen(page, 'recipes-offline');

  await context.setOffline(false);
  await page.route('**/ai/recipe', () => undefined);
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'recipes-generating');
});

test('recipe detail and Saved', async ({ page }) => {
  await fillField(page, 'Ingredients to avoid (optional)', 'citrus');
  await getButton(page, 'Generate').click();
  await allowAi(page);
  await getHeading(page, 'Ingredients').waitFor();
  await captureScreen(page, 'recipe-detail');
  for (const category of ['Kitchen', 'Laundry', 'Deodorizing']) {
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();
    await page.getByRole('radio', { name: category }).click();
    await getButton(page, 'Generate').click();
  }
  await getButton(page, 'Save').click();
  await getButton(page, 'Saved').waitFor();
  await captureScreen(page, 'recipe-detail-saved');
  await getButton(page, 'Back').click();
  await getHeading(page, 'Your last recipe').scrollIntoViewIfNeeded();
  await captureScreen(page, 'recipes-last-recipe');
  await selectTab(page, 'Saved');
  await captureScreen(page, 'recipes-saved');
});

test('Saved without recipes', async ({ page }) => {
  await setDevControl(page, 'Database', 'failing');
  await selectTab(page, 'Saved');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'recipes-saved-error');
  await setDevControl(page, 'Database', 'stalled');
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'recipes-saved-loading');
  await page.reload();
  await selectTab(page, 'Recipes');
  await selectTab(page, 'Saved');
  await getButton(page, 'Make a recipe').waitFor();
  await captureScreen(page, 'recipes-saved-empty');
});
