import { expect, type Page } from '@playwright/test';
import { fillField, getButton, selectTab } from './app';

export const bleach = {
  productName: 'Thick bleach',
  labelText: 'Ingredients: Water, Sodium hypochlorite 4.5%, Perfume.',
};

export const ammoniaSpray = {
  productName: 'Glass spray',
  labelText: 'Ingredients: Water, Ammonium hydroxide.',
};

/** Finds a rating card of the Safety result by a name such as "Pets: Avoid". */
export function getRating(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name, exact: true });
}

export async function openProductForm(page: Page) {
  await selectTab(page, 'Scan');
  await selectTab(page, 'Product');
}

/** Types and submits a label. The first AI request of an account also needs `allowAi`. */
export async function submitLabel(page: Page, { productName, labelText }: typeof bleach) {
  await openProductForm(page);
  await fillField(page, 'Label text', labelText);
  await fillField(page, 'Product name (optional)', productName);
  await getButton(page, 'Check this product').click();
}

export async function saveAndCloseResult(page: Page) {
  await getButton(page, 'Save to history').click();
  await expect(getButton(page, 'Delete from history')).toBeVisible();
  await getButton(page, 'Back').click();
}

/** Selects occupants from Profile, and returns to it. */
export async function selectOccupants(page: Page, labels: string[]) {
  await selectTab(page, 'Profile');
  await getButton(page, /^Pets and children/).click();
  for (const name of labels) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Back').click();
}
