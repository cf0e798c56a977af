import { resolve } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { fillField, getButton, selectTab } from './app';

export async function choosePhoto(
  page: Page,
  buttonName: string | RegExp,
  fixtureName = 'kitchen-640x480.png',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(resolve('e2e/fixtures', fixtureName));
}

/** Fills in and submits the scan form. The first AI request of an account also needs `allowAi`. */
export async function submitScan(
  page: Page,
  { roomName = 'Kitchen', budget = '10 min', fixtureName = undefined } = {},
) {
  await selectTab(page, 'Scan');
  await choosePhoto(page, 'Library', fixtureName);
  await expect(page.getByRole('img', { name: 'Your room photo' })).toBeVisible();
  await getButton(page, 'New room').click();
  await fillField(page, 'Room name', roomName);
  await getButton(page, 'Use this room').click();
  await page.getByRole('radio', { name: budget }).click();
  await getButton(page, 'Make my checklist').click();
}

export async function allowAi(page: Page) {
  await getButton(page, 'Allow and continue').click();
}
