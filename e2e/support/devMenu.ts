import type { Page } from '@playwright/test';
import { getButton } from './app';

export async function setDevControl(page: Page, title: string, option: string) {
  await getButton(page, 'Dev menu').click();
  await page.getByRole('group', { name: title }).getByRole('radio', { name: option, exact: true }).click();
  await getButton(page, 'Close dev menu').click();
}

/** Returns the text of a recorded list in the dev menu, such as "System calls". */
export async function readRecordedList(page: Page, title: string) {
  await getButton(page, 'Dev menu').click();
  const text = await page.getByRole('group', { name: title }).innerText();
  await getButton(page, 'Close dev menu').click();
  return text;
}
