import type { Page } from '@playwright/test';
import { fillField, getButton } from './app';

/** Adds a member from Profile or from an open task sheet. */
export async function addMember(page: Page, name: string) {
  await getButton(page, 'Add someone').click();
  await fillField(page, 'Their name', name);
  await getButton(page, 'Add to household').click();
}

export async function assignTaskToNewMember(page: Page, taskTitle: string, name: string) {
  await getButton(page, `Edit ${taskTitle}`).click();
  await addMember(page, name);
  await getButton(page, 'Save task').click();
  await page.getByRole('img', { name: `Assigned to ${name}` }).waitFor();
}
