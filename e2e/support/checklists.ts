import { expect, type Page } from '@playwright/test';
import { fillField, getButton } from './app';

export function getTask(page: Page, title: string) {
  return page.getByRole('checkbox', { name: title, exact: true });
}

export function getTaskTitles(page: Page) {
  return page.getByRole('checkbox').evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

export async function addTask(page: Page, title: string) {
  await getButton(page, 'Add a task').click();
  await fillField(page, 'Task', title);
  await getButton(page, 'Add task').click();
  await expect(getButton(page, `Reorder ${title}`)).toBeVisible();
}

/** Creates a checklist from Today, and leaves it open. */
export async function createChecklist(page: Page, title: string, taskTitles: string[]) {
  await getButton(page, 'New checklist').click();
  await fillField(page, 'Checklist name', title);
  await getButton(page, 'Create checklist').click();
  for (const taskTitle of taskTitles) await addTask(page, taskTitle);
}

export async function dragRow(page: Page, title: string, targetTitle: string) {
  const target = await getButton(page, `Reorder ${targetTitle}`).boundingBox();
  await getButton(page, `Reorder ${title}`).hover();
  await page.mouse.down();
  // The row scales up when the long press has started the drag.
  await expect
    .poll(async () => (await getButton(page, `Reorder ${title}`).boundingBox()).width)
    .toBeGreaterThan(target.width);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
}

/** Holds the press for longer than the interval in which focus mode ignores a second tap. */
export async function completeFocusTask(page: Page) {
  await getButton(page, 'Done').click({ delay: 420 });
}
