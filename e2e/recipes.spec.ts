import { expect, test, type Page } from '@playwright/test';
import { fillField, getButton, getHeading, getVisibleText, selectTab, signUp } from './support/app';
import { readRecordedList, setDevControl } from './support/devMenu';
import { allowAi } from './support/scans';

async function generateFirstRecipe(page: Page) {
  await getButton(page, 'Generate').click();
  await allowAi(page);
}

test.beforeEach(async ({ page }) => {
  await signUp(page);
  await selectTab(page, 'Recipes');
});

test('a glass recipe that avoids vinegar lists none, and appears in Saved', async ({ page }) => {
  await page.getByRole('radio', { name: 'Glass' }).click();
  await fillField(page, 'Ingredients to avoid (optional)', 'vinegar');
  await generateFirstRecipe(page);

  const ingredients = page.getByRole('group', { name: 'Ingredients', exact: true });
  await expect(ingredients).toContainText('Distilled water');
  await expect(ingredients).not.toContainText(/vinegar/i);

  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Saved');
  await expect(getButton(page, /Gentle everyday spray/)).toBeVisible();
});

test('an unsafe recipe is regenerated twice and never shown', async ({ page }) => {
  let requestCount = 0;
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/ai/recipe')) requestCount += 1;
  });
  await setDevControl(page, 'AI scenario', 'unsafeRecipe');

  await generateFirstRecipe(page);

  await expect(getVisibleText(page, 'We couldn’t find a safe recipe')).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(page.getByText('Extra-strong spray')).toHaveCount(0);
  expect(requestCount).toBe(3);
});

test('the input survives a lost connection, and Try again uses it', async ({ page, context }) => {
  await fillField(page, 'Surface (optional)', 'Hall mirror');
  await context.setOffline(true);
  await generateFirstRecipe(page);
  await expect(getVisibleText(page, 'Needs a connection')).toBeVisible();

  await context.setOffline(false);
  await getButton(page, 'Try again').click();

  await expect(getVisibleText(page, 'Glass · Hall mirror')).toBeVisible();
});

test('a recipe is shared as text', async ({ page }) => {
  await generateFirstRecipe(page);

  await getButton(page, 'Share recipe').click();

  expect(await readRecordedList(page, 'Shared text')).toContain('White vinegar: 100 ml');
});

test('Undo restores a deleted recipe', async ({ page }) => {
  await generateFirstRecipe(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Saved');
  await getButton(page, /Streak-free mirror spray/).click();
  await getButton(page, 'Delete').click();
  await expect(getHeading(page, 'No saved recipes yet')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, /Streak-free mirror spray/)).toBeVisible();
});
